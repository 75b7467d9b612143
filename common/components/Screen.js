import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import useFocusedInputScrolling from '../hooks/useFocusedInputScrolling';
import { colors, spacing } from '../theme';

/**
 * The body of a stack screen. It scrolls and stays clear of the keyboard, and `footer` is pinned
 * below it. Pass `isScrollable={false}` when a child, such as a list or map, fills the screen.
 */
export default function Screen({ isScrollable = true, footer, children }) {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const scrollProps = useFocusedInputScrolling();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.page}
    >
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.gap, padding: spacing.page, paddingBottom: spacing.section },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
});
