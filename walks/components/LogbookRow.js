import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import ListRow from '../../common/components/ListRow';
import Row from '../../common/components/Row';
import { formatPartialDate } from '../../common/format/dates';
import { formatCount, joinDetails } from '../../common/format/text';
import useFormatters from '../../common/hooks/useFormatters';
import { colors, spacing } from '../../common/theme';
import { getHill } from '../../hills/services/hillTable';
import { describeWalk } from '../services/describeWalk';
import { getWalkTitle } from '../services/walkTitle';
import WalkThumbnail from './WalkThumbnail';

function YearHeading({ item: { label, walkCount, summitCount, distanceM } }) {
  const { formatDistance } = useFormatters();
  return (
    <Row spread wrap style={styles.heading}>
      <AppText variant="section">{label}</AppText>
      <AppText variant="caption" color="muted">
        {joinDetails(
          walkCount > 0 && formatCount(walkCount, 'walk'),
          formatCount(summitCount, 'summit'),
          distanceM > 0 && formatDistance(distanceM),
        )}
      </AppText>
    </Row>
  );
}

function WalkRow({ item: { record: walk, summits } }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  return (
    <ListRow
      title={getWalkTitle(walk, summits)}
      subtitle={joinDetails(
        describeWalk(walk, walk.name ? summits.length : 0, formatters),
        walk.externalActivityId && 'Strava',
      )}
      leading={<WalkThumbnail outline={walk.outline} />}
      onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
    />
  );
}

function AscentRow({ item: { record: ascent } }) {
  const navigation = useNavigation();
  const hill = getHill(ascent.hillId);
  return (
    <ListRow
      title={hill?.name ?? `Hill ${ascent.hillId}`}
      subtitle={joinDetails(formatPartialDate(ascent.date), hill?.area)}
      leading={<WalkThumbnail icon="flag-outline" />}
      onPress={() => navigation.navigate('EditAscent', { ascentId: ascent.id })}
    />
  );
}

const COMPONENTS_BY_KIND = { year: YearHeading, walk: WalkRow, ascent: AscentRow };

function LogbookRow({ item }) {
  const Component = COMPONENTS_BY_KIND[item.kind];
  return <Component item={item} />;
}

export default memo(LogbookRow);

const styles = StyleSheet.create({
  heading: {
    rowGap: 0,
    paddingTop: spacing.page,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
