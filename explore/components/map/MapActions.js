import { StyleSheet } from 'react-native';
import useRuntime from '../../../common/hooks/useRuntime';
import { spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import MapControls from '../../../map/components/MapControls';
import PositionButton from './PositionButton';

const FOOTER_HEIGHT = 30;
/** From the bottom of the map to the top of the lowest row of buttons. */
export const ACTION_ROW_HEIGHT = FOOTER_HEIGHT + TOUCH_TARGET_SIZE;

/** The floating buttons. An open sheet leaves room only for the first, which is Emergency. */
export default function MapActions({ camera, sheetHeight, ...positionProps }) {
  const entries = useRuntime().slots.get('map.controls') ?? [];
  const isSheetOpen = sheetHeight > 0;
  const shownEntries = isSheetOpen ? entries.slice(0, 1) : entries;
  return (
    <>
      {!isSheetOpen && <PositionButton {...positionProps} style={styles.position} />}
      <MapControls style={{ bottom: sheetHeight + FOOTER_HEIGHT }}>
        {shownEntries.map(({ component: Control }, index) => (
          <Control key={index} camera={camera} center={camera.center} />
        ))}
      </MapControls>
    </>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.gap, bottom: FOOTER_HEIGHT },
});
