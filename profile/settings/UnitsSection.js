import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Row from '../../common/components/Row';
import Section from '../../common/components/Section';
import SegmentedControl from '../../common/components/SegmentedControl';
import usePreference from '../../common/hooks/usePreference';
import { unitsPreference } from '../../common/storage/preferences';
import { spacing } from '../../common/theme';

const QUANTITIES = [
  { key: 'distance', title: 'Distance', labelsByUnit: { km: 'km', mi: 'miles' } },
  { key: 'height', title: 'Height', labelsByUnit: { m: 'metres', ft: 'feet' } },
  { key: 'weight', title: 'Weight', labelsByUnit: { g: 'g, kg', oz: 'oz, lb' } },
  { key: 'temperature', title: 'Temperature', labelsByUnit: { C: '°C', F: '°F' } },
  { key: 'windSpeed', title: 'Wind', labelsByUnit: { 'km/h': 'km/h', mph: 'mph' } },
];

export default function UnitsSection() {
  const [units, setUnits] = usePreference({ preference: unitsPreference });
  return (
    <Section title="Units">
      <Card style={styles.card}>
        {QUANTITIES.map(({ key, title, labelsByUnit }) => (
          <Row key={key} spread wrap>
            <AppText variant="strong">{title}</AppText>
            <View style={styles.control}>
              <SegmentedControl
                label={title}
                options={Object.entries(labelsByUnit).map(([value, label]) => ({ value, label }))}
                value={units[key]}
                onChange={(unit) => setUnits((current) => ({ ...current, [key]: unit }))}
              />
            </View>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  control: { minWidth: 144, marginLeft: 'auto' },
});
