import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Row from '../../common/components/Row';
import Section from '../../common/components/Section';
import { formatCoordinates } from '../../common/format/text';
import { HILL_DATA_VERSION } from '../services/hillTable';
import { listMapSheets25k, listMapSheets50k } from '../services/mapSheets';

export default function HillFactsSection({ hill }) {
  const facts = [
    ['At the top', hill.feature],
    ['Position', formatCoordinates(hill)],
    ['Accuracy', hill.isPositionCoarse && 'Known only to a 100 m square'],
    ['1:50,000 map', listMapSheets50k(hill).join(', ')],
    ['1:25,000 map', listMapSheets25k(hill).join(', ')],
    ['County', hill.counties.join(', ')],
    ['Island', hill.island],
  ].filter(([, value]) => value);

  return (
    <Section title="Facts">
      <Card>
        {facts.map(([label, value]) => (
          <Row key={label} gap={16} style={styles.row}>
            <AppText color="muted">{label}</AppText>
            <AppText selectable align="right" style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
      </Card>
      <AppText variant="caption" color="muted">
        From The Database of British and Irish Hills v{HILL_DATA_VERSION}, CC BY 4.0.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  value: { flex: 1 },
});
