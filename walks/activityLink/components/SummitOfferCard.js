import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Row from '../../../common/components/Row';
import { formatCount, joinNames } from '../../../common/format/text';
import { colors } from '../../../common/theme';
import { getHill } from '../../../hills/services/hillTable';
import useSummitOffers from '../hooks/useSummitOffers';

const MAX_HILL_NAME_COUNT = 3;

function describeCause(offers) {
  if (offers.some((offer) => offer.reason === 'disconnected')) {
    return 'Strava was disconnected, so its tracks have gone.';
  }
  return offers.length === 1
    ? 'A walk is no longer available from Strava, so its track has gone.'
    : `${formatCount(offers.length, 'walk')} are no longer available from Strava, so their tracks have gone.`;
}

function describeHills(hillIds) {
  const names = hillIds
    .map(getHill)
    .sort((first, second) => first.rank - second.rank)
    .map((hill) => hill.name);
  return `${joinNames(names, MAX_HILL_NAME_COUNT)} ${names.length === 1 ? 'is' : 'are'} still ticked.`;
}

export default function SummitOfferCard({ walkId, onRemoved }) {
  const { offers, hillIds, keep, remove } = useSummitOffers({ walkId });
  if (offers.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="section">Keep {formatCount(hillIds.length, 'summit')}?</AppText>
      <AppText color="muted">
        {describeCause(offers)} {describeHills(hillIds)}
      </AppText>
      <Row wrap>
        <Button grow label="Keep as my own" isBusy={keep.isBusy} onPress={keep.run} />
        <Button grow variant="secondary" label="Remove" onPress={() => remove.run(onRemoved)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.warning },
});
