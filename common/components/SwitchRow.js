import { Switch } from 'react-native';
import { colors } from '../theme';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      thumbColor={colors.text}
      activeThumbColor={colors.text}
      trackColor={{ false: colors.outline, true: colors.primary }}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}
