import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { spacing } from '../../../common/theme';

// The size of the square that a six-figure reference names.
const MAX_RELIABLE_ERROR_M = 100;

const formatFixAge = (ageMs) =>
  ageMs < MINUTE_MS ? `${Math.floor(ageMs / 1000)} s ago` : formatAge(ageMs);

function getWarning({ ageMs, accuracyM }) {
  if (ageMs >= MINUTE_MS) {
    return `This is where you were ${formatAge(ageMs)}. Say so if you have moved since.`;
  }
  return accuracyM > MAX_RELIABLE_ERROR_M
    ? 'This position is rough, so say so. Open sky helps, and so does Precise Location in your phone’s settings.'
    : null;
}

function PositionDetail({ label, value }) {
  return (
    Boolean(value) && (
      <Column accessible gap={0} style={styles.detail}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText selectable role={undefined} variant="section">
          {value}
        </AppText>
      </Column>
    )
  );
}

export default function PositionCard({ report, ageMs, accuracyM }) {
  const { gridReference, gridLabel, coordinates, accuracy, height, nearestHill, county } = report;
  const warning = getWarning({ ageMs, accuracyM });
  return (
    <Card>
      <Column gap={0}>
        <AppText variant="caption" color="muted">
          {joinDetails('Your position', gridLabel ?? 'latitude and longitude')}
        </AppText>
        <AppText
          selectable
          adjustsFontSizeToFit
          numberOfLines={gridReference ? 1 : 2}
          variant="figure"
          style={gridReference && styles.gridReference}
        >
          {gridReference ?? coordinates}
        </AppText>
        <AppText variant="label" color={warning ? 'warning' : 'success'}>
          {joinDetails(
            accuracy ? `Accurate to ${accuracy}` : 'Accuracy unknown',
            formatFixAge(ageMs),
          )}
        </AppText>
      </Column>
      <Notice tone="warning" message={warning} />
      <PositionDetail label={joinDetails('Nearest hill', county)} value={nearestHill} />
      <Row wrap gap={spacing.section} rowGap={spacing.gap}>
        <PositionDetail label="Latitude and longitude" value={gridReference && coordinates} />
        <PositionDetail label="GPS height" value={height} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  gridReference: { fontSize: 38, lineHeight: 50 },
  detail: { flexShrink: 1 },
});
