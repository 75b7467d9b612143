import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import { colors, radii, spacing } from '../../../common/theme';
import { classifyGap, formatGap } from '../services/gapText';

function describeRace(race) {
  if (!race) {
    return 'Waiting at the start';
  }
  return race.isValid
    ? `You are ${classifyGap(race.gapS).word}`
    : 'You missed part of the route, so the race is off';
}

export default function LiveGap({ ghost, race }) {
  return (
    <Row accessible role="timer" style={styles.row}>
      <Column fill gap={0}>
        <AppText variant="label" numberOfLines={1}>
          {ghost.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {describeRace(race)}
        </AppText>
      </Column>
      {race?.isValid && (
        <AppText variant="figure" color={classifyGap(race.gapS).color} maxFontSizeMultiplier={1.2}>
          {formatGap(race.gapS)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
