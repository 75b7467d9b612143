import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../common/components/AppText';
import Row from '../../common/components/Row';
import { colors, floatingShadow, radii, spacing } from '../../common/theme';
import { MIN_GROUND_ZOOM } from '../layers/GroundLayer';
import { GROUND_COLORS, STEEP_COLOR } from '../routeColors';
import { GROUND_LABELS } from '../services/ground';
import LegendItem from './LegendItem';

const ITEMS = [
  ...['bog', 'heather', 'scree', 'forestry'].map((ground) => ({
    color: GROUND_COLORS[ground],
    label: GROUND_LABELS[ground],
  })),
  { color: STEEP_COLOR, label: 'Over 35°' },
];

/** The key to the map's ground layer, while that layer is on. */
export default function GroundLegend({ camera }) {
  const isShown = useSelector((state) => state.routes.isGroundShown);
  if (!isShown) {
    return null;
  }
  return (
    <Row wrap style={styles.legend}>
      {camera?.zoom >= MIN_GROUND_ZOOM ? (
        ITEMS.map((item) => <LegendItem key={item.label} textColor="overlayText" {...item} />)
      ) : (
        <AppText variant="caption" color="overlayText">
          Zoom in on a downloaded region to see its ground
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    rowGap: 2,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
});
