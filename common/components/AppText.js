import { Text } from 'react-native';
import { colors, typography } from '../theme';

const HEADING_VARIANTS = ['section', 'title'];
// The 200% that WCAG asks for. iOS goes on to 357%, at which footers would cover the screen.
export const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
