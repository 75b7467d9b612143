import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** Figures side by side: `stats` of `{ label, value }`. `isLarge` is for live figures. */
export default function StatRow({ stats, isLarge }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText role={undefined} variant={isLarge ? 'figure' : 'section'}>
            {value}
          </AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  stat: { flexGrow: 1 },
});
