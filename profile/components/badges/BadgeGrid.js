import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../common/components/Card';
import { spacing } from '../../../common/theme';
import BadgeSheet from './BadgeSheet';
import BadgeTile from './BadgeTile';

export default function BadgeGrid({ achievements, isCompact }) {
  const [selectedId, setSelectedId] = useState(null);
  const selected = achievements.find(({ rule }) => rule.id === selectedId);
  return (
    <Card style={styles.grid}>
      {achievements.map((achievement) => (
        <BadgeTile
          key={achievement.rule.id}
          achievement={achievement}
          isCompact={isCompact}
          onPress={() => setSelectedId(achievement.rule.id)}
        />
      ))}
      {selected && <BadgeSheet achievement={selected} onClose={() => setSelectedId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
