import { StyleSheet } from 'react-native';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Column from '../common/components/Column';
import IconButton from '../common/components/IconButton';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import { formatClockTime, formatPartialDate, toDeviceDay } from '../common/format/dates';
import { joinDetails } from '../common/format/text';
import { spacing } from '../common/theme';
import NearMissesSection from './components/NearMissesSection';
import WalkGainsSection from './components/WalkGainsSection';
import WalkPhotosSection from './components/WalkPhotosSection';
import WalkStatsCard from './components/WalkStatsCard';
import WalkSummitsSection from './components/WalkSummitsSection';
import WalkTrackSection from './components/WalkTrackSection';
import useWalk from './hooks/useWalk';
import useWalkActions from './hooks/useWalkActions';
import useWalkTrack from './hooks/useWalkTrack';
import { getWalkTitle } from './services/walkTitle';

const SOURCE_LABELS = {
  gps: 'Recorded',
  manual: 'Logged by hand',
  import: 'Imported',
  watch: 'From your watch',
};

function formatTimeRange(startedAt, endedAt) {
  const endDay = toDeviceDay(endedAt);
  const range = `${formatClockTime(startedAt)}–${formatClockTime(endedAt)}`;
  return endDay === toDeviceDay(startedAt) ? range : `${range} on ${formatPartialDate(endDay)}`;
}

function describeDateAndSource({ date, startedAt, endedAt, source, externalActivityId }) {
  const times = startedAt && endedAt && formatTimeRange(startedAt, endedAt);
  const sourceLabel = externalActivityId ? 'From Strava' : SOURCE_LABELS[source];
  return joinDetails(formatPartialDate(date), times, sourceLabel);
}

export default function WalkDetailScreen({ route, navigation }) {
  const { walk, summits, offeredHills } = useWalk({ walkId: route.params.walkId });
  const { track, errorMessage } = useWalkTrack({ walk });
  const { remove, exportGpx } = useWalkActions({ walk });
  if (!walk) {
    return <NotFoundScreen itemName="walk" />;
  }
  const editWalk = () => navigation.push('ManualLog', { walkId: walk.id });

  return (
    <Screen>
      <ScreenHeader>
        <IconButton icon="create-outline" label="Edit walk" onPress={editWalk} />
      </ScreenHeader>
      <Column gap={2}>
        <AppText variant="title">{getWalkTitle(walk, summits)}</AppText>
        <AppText color="muted">{describeDateAndSource(walk)}</AppText>
      </Column>
      {walk.trackBlobId && (
        <WalkTrackSection
          walk={walk}
          track={track}
          errorMessage={errorMessage}
          summits={summits}
          offeredHills={offeredHills}
        />
      )}
      <WalkStatsCard walk={walk} totals={track?.totals} />
      <WalkSummitsSection walk={walk} summits={summits} />
      <NearMissesSection walk={walk} hills={offeredHills} />
      <WalkGainsSection summits={summits} />
      <Slot name="walkDetail.sections" walk={walk} />
      <WalkPhotosSection walk={walk} />
      <Section
        title="Notes"
        action={{ label: walk.notes ? 'Edit notes' : 'Add notes', onPress: editWalk }}
      >
        <AppText selectable color={walk.notes ? 'text' : 'muted'}>
          {walk.notes || 'The weather, the company, the way down.'}
        </AppText>
      </Section>
      <Column gap={spacing.sm} style={styles.actions}>
        {walk.trackBlobId && (
          <Button
            variant="secondary"
            icon="share-outline"
            label="Export GPX"
            isBusy={exportGpx.isBusy}
            onPress={exportGpx.run}
          />
        )}
        <Button variant="danger" icon="trash-outline" label="Delete walk" onPress={remove.run} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.page },
});
