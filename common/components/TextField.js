import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText, { MAX_FONT_SCALE } from './AppText';
import Column from './Column';

function FieldMessage({ hint, error }) {
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      role={error ? 'alert' : undefined}
      color={error ? 'dangerText' : 'muted'}
    >
      {error || hint}
    </AppText>
  );
}

/**
 * A labelled input with its hint or error. `trailing` is an IconButton inside its right edge.
 * In a Sheet, pass BottomSheetTextInput as `Input`.
 */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  trailing,
  Input = TextInput,
  style,
  ...inputProps
}) {
  return (
    <Column gap={6} fill={fill}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <View>
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            Boolean(error) && styles.invalid,
            Boolean(trailing) && styles.besideTrailing,
            style,
          ]}
          {...inputProps}
        />
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage hint={hint} error={error} />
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
  besideTrailing: { paddingRight: TOUCH_TARGET_SIZE },
  trailing: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  invalid: { borderColor: colors.danger },
});
