import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import StatRow from '../../common/components/StatRow';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';
import { getGearWeights, listWeightStats } from '../services/weights';
import CategoryTotalRow from './CategoryTotalRow';
import WeightDonut from './WeightDonut';

export default function WeightSummaryCard({ items }) {
  const { formatWeight } = useFormatters();
  const weights = getGearWeights(items);
  return (
    <Card role="group" aria-label="Weights">
      <Row gap={spacing.section}>
        <WeightDonut categories={weights.categories} size={140}>
          <View accessible style={styles.total}>
            <AppText variant="section" role={undefined} maxFontSizeMultiplier={1.2}>
              {formatWeight(weights.totalG)}
            </AppText>
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              Total
            </AppText>
          </View>
        </WeightDonut>
        <Column fill gap={spacing.xs}>
          {listWeightStats(weights, formatWeight).map((stat) => (
            <StatRow key={stat.label} stats={[stat]} />
          ))}
        </Column>
      </Row>
      <Column gap={spacing.xs}>
        {weights.categories.map((group) => (
          <CategoryTotalRow key={group.category.id} group={group} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
});
