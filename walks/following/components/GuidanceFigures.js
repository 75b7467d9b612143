import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import ProgressBar from '../../../common/components/ProgressBar';
import Row from '../../../common/components/Row';
import { formatClockTime } from '../../../common/format/dates';
import useFormatters from '../../../common/hooks/useFormatters';
import LiveGap from '../../ghosts/components/LiveGap';
import useSetBackTracking from '../hooks/useSetBackTracking';
import useFollowing from '../hooks/useFollowing';

function Figure({ value, caption, captionColor = 'muted', align }) {
  return (
    <Column accessible gap={0} style={styles.figure}>
      <AppText variant="strong" align={align}>
        {value}
      </AppText>
      <AppText variant="caption" color={captionColor} align={align}>
        {caption}
      </AppText>
    </Column>
  );
}

function RouteRemainder({ progress: { alongM, end, schedule } }) {
  const { formatDistance, formatHeight } = useFormatters();
  return (
    <Column gap={6}>
      <ProgressBar label="Progress along the route" fraction={alongM / Math.max(end.alongM, 1)} />
      <Row spread style={styles.figures}>
        <Figure
          value={`${formatDistance(end.distanceM)} left`}
          caption={
            end.ascentM === null ? 'Ascent unknown' : `${formatHeight(end.ascentM)} to climb`
          }
        />
        <Figure
          align="right"
          value={`Finish at ${formatClockTime(schedule.finishAt)}`}
          caption={schedule.marginText}
          captionColor={schedule.tone}
        />
      </Row>
    </Column>
  );
}

function BackTrackRemainder({ remainingM }) {
  const { formatDistance } = useFormatters();
  const setBackTracking = useSetBackTracking();
  return (
    <Row spread>
      <Figure value={`${formatDistance(remainingM)} left`} caption="Back to the start" />
      <Button variant="link" label="Stop back-track" onPress={() => setBackTracking(false)} />
    </Row>
  );
}

export default function GuidanceFigures() {
  const { progress, race, ghost, backTrack } = useFollowing();
  if (backTrack) {
    return <BackTrackRemainder remainingM={backTrack.remainingM} />;
  }
  if (!progress) {
    return null;
  }
  const isHeadingForFinish = progress.status !== 'finished' && progress.status !== 'wrongWay';
  return (
    <>
      {isHeadingForFinish && <RouteRemainder progress={progress} />}
      {ghost && <LiveGap ghost={ghost} race={race} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexShrink: 1 },
});
