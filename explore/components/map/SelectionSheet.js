import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { sheetAppearance } from '../../../common/components/Sheet';
import { formatCompassPoint } from '../../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import useBackButton from '../../../common/hooks/useBackButton';
import useFormatters from '../../../common/hooks/useFormatters';
import { spacing } from '../../../common/theme';
import HillSummary from './HillSummary';
import PointSummary from './PointSummary';

const HANDLE_HEIGHT = 20;

function BackButtonListener({ onPress }) {
  useBackButton({ onPress });
  return null;
}

/** The tapped hill or point. It is not modal, so the map behind it stays usable. */
export default function SelectionSheet({ selection, position, onHeightChange, onClose }) {
  const { formatDistance } = useFormatters();
  const isFocused = useIsFocused();
  const Summary = selection.hill ? HillSummary : PointSummary;
  const direction =
    position &&
    `${formatDistance(getDistanceM(position, selection.point))} ${formatCompassPoint(getBearingDeg(position, selection.point))} of you`;
  return (
    <BottomSheet {...sheetAppearance} enablePanDownToClose onClose={onClose}>
      <BottomSheetView
        style={styles.content}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && onHeightChange(layout.height + HANDLE_HEIGHT)
        }
      >
        {isFocused && <BackButtonListener onPress={onClose} />}
        <Summary {...selection} direction={direction} onClose={onClose} />
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
