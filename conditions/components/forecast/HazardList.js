import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import Row from '../../../common/components/Row';
import { spacing } from '../../../common/theme';
import { listHazards } from '../../services/forecast/descriptions';
import ForecastText from './ForecastText';
import { usePalette } from './palette';

export default function HazardList({ day }) {
  const palette = usePalette();
  const hazards = listHazards(day);
  if (hazards.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={6}>
      {hazards.map(({ label, isSevere }) => {
        const tone = isSevere ? 'danger' : 'warning';
        const backgroundColor = isSevere ? palette.dangerTint : palette.warningTint;
        return (
          <Row key={label} gap={spacing.xs} style={[styles.hazard, { backgroundColor }]}>
            <Ionicons aria-hidden name="warning" size={14} color={palette[tone]} />
            <ForecastText variant="caption" tone={tone}>
              {label}
            </ForecastText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  hazard: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: 6 },
});
