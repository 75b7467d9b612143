import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText, { MAX_FONT_SCALE } from './AppText';
import Column from './Column';

/** A labelled input with its hint or error. In a Sheet, pass BottomSheetTextInput as `Input`. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  Input = TextInput,
  style,
  ...inputProps
}) {
  const message = error || hint;
  return (
    <Column gap={6} fill={fill}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(message) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'dangerText' : 'muted'}
        >
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.gap,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
