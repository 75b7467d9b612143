import { Text } from 'react-native';
import { colors, typography } from '../theme';

const HEADING_VARIANTS = ['section', 'title'];

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
