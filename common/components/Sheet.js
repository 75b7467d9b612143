import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useBackButton from '../hooks/useBackButton';
import { colors, radii, spacing } from '../theme';
import SheetHeader from './SheetHeader';

const renderBackdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);
const renderBackground = ({ style }) => <View style={[style, styles.background]} />;
const renderHandle = () => <View style={styles.handle} />;

/** The look of every bottom sheet. Spread it on a BottomSheet that is not modal. */
export const sheetAppearance = {
  backgroundComponent: renderBackground,
  handleComponent: renderHandle,
  // By default the library groups the whole sheet as one slider, which hides its controls.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

/**
 * A modal bottom sheet, open while mounted. Its children render outside the navigator, so they
 * take callbacks instead of calling useNavigation.
 */
export default function Sheet({ title, onClose, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    // The keyboard of a field on the screen behind would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);
  useBackButton({ onPress: onClose });

  return (
    <BottomSheetModal
      {...sheetAppearance}
      ref={sheetRef}
      topInset={insets.top + spacing.section}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      onDismiss={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
});
