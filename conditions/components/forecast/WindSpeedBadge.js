import { StyleSheet } from 'react-native';
import Row from '../../../common/components/Row';
import { getWindBand } from '../../services/forecast/descriptions';
import ForecastText from './ForecastText';
import { usePalette } from './palette';

/** `label` on the colour of the speed's wind band, after any children. */
export default function WindSpeedBadge({ speedKmh, label, children }) {
  const palette = usePalette();
  return (
    <Row gap={3} style={[styles.badge, { backgroundColor: palette[getWindBand(speedKmh)?.name] }]}>
      {children}
      <ForecastText isInChart>{label}</ForecastText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: 26,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: 5,
  },
});
