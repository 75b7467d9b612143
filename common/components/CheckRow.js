import Icon from './Icon';
import ListRow from './ListRow';

export default function CheckRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'link' : 'muted'}
        />
      }
      {...rowProps}
    />
  );
}
