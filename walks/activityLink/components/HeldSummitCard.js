import { StyleSheet } from 'react-native';
import { removeDuplicates } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Row from '../../../common/components/Row';
import { comparePartialDates, formatPartialDate } from '../../../common/format/dates';
import { joinNames } from '../../../common/format/text';
import { colors } from '../../../common/theme';
import useProgress from '../../../hills/hooks/useProgress';
import { previewListGains } from '../../../hills/services/milestones';
import useHeldSummit from '../hooks/useHeldSummit';

const MAX_NAME_COUNT = 3;

function formatQuestion(progress, hill) {
  const listNames = previewListGains(progress, [hill.id])
    .filter(({ isCompleting }) => isCompleting)
    .map(({ list }) => list.name);
  return listNames.length > 0
    ? `Finished the ${joinNames(listNames, MAX_NAME_COUNT)}?`
    : `Tick ${hill.name}?`;
}

function formatDates(summits) {
  const dates = removeDuplicates(summits.map(({ date }) => date)).sort(comparePartialDates);
  return joinNames(
    dates.map((date) => formatPartialDate(date)),
    MAX_NAME_COUNT,
  );
}

export default function HeldSummitCard({ walkId }) {
  const progress = useProgress();
  const { hill, summits, tick, decline } = useHeldSummit({ walkId });
  if (!hill) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="section">{formatQuestion(progress, hill)}</AppText>
      <AppText color="muted">
        Strava has you on {hill.name} on {formatDates(summits)}. The last hill of a list is yours to
        tick.
      </AppText>
      <Row wrap>
        <Button grow label="Tick it" isBusy={tick.isBusy} onPress={tick.run} />
        <Button grow variant="secondary" label="Not reached" onPress={decline.run} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.primary },
});
