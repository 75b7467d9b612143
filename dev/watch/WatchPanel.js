import { reloadAppAsync } from 'expo';
import AppText from '../../common/components/AppText';
import SegmentedControl from '../../common/components/SegmentedControl';
import SwitchRow from '../../common/components/SwitchRow';
import { formatCompassPoint } from '../../common/format/units';
import { offsetPoint } from '../../common/geo/distance';
import { createBackTrack } from '../../walks/following/services/backTrack';
import { useDevSetting } from '../devSetting';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { buildWalk } from '../sampleWalk';
import { compassHeading, lastVibration, phoneInRange } from './watchDrivers';

const REPLAY_SPEED = 60;
const DETOUR_M = 100;
const COMPASS_OPTIONS = [
  { value: null, label: 'Off' },
  ...[0, 90, 180, 270].map((value) => ({ value, label: formatCompassPoint(value) })),
];

function GpsCard({ simulator, recorder }) {
  const replay = useDevSetting({ setting: simulator.replay });
  const permission = useDevSetting({ setting: simulator.permission });
  const { position } = useDevSetting({ setting: simulator.state });

  function getRecordedPosition() {
    if (recorder.getState().pointCount === 0) {
      throw new Error('Press Start on the watch first.');
    }
    const { lat, lon, eleM } = recorder.getState().position;
    return { lat, lon, eleM };
  }

  const walkThrough = (waypoints) =>
    simulator.replayWalk({ points: buildWalk(waypoints), speed: REPLAY_SPEED });

  async function walkBack() {
    const start = getRecordedPosition();
    const backTrack = await createBackTrack(recorder.getPoints());
    walkThrough([start, ...backTrack.updatePosition(start).path]);
  }

  function walkEast() {
    const start = getRecordedPosition();
    walkThrough([start, offsetPoint(start, { eastM: DETOUR_M })]);
  }

  function replaySample() {
    simulator.replayWalk({ speed: REPLAY_SPEED });
    return 'The walk plays while the watch records.';
  }

  return (
    <PanelCard title="GPS">
      <PanelButton label="Replay the Fairfield Horseshoe" action={replaySample} />
      <PanelButton label="Walk back along the track" action={walkBack} />
      <PanelButton label={`Walk ${DETOUR_M} m east`} action={walkEast} />
      {replay && <PanelButton label="Stop the replay" action={simulator.stopReplay} />}
      <SwitchRow
        title="GPS signal"
        value={Boolean(position)}
        onChange={(hasSignal) => simulator.setSignalLost(!hasSignal)}
      />
      <SwitchRow
        title="Location allowed"
        value={permission !== 'denied'}
        onChange={(isAllowed) => simulator.permission.set(isAllowed ? 'granted' : 'denied')}
      />
    </PanelCard>
  );
}

export default function WatchPanel({ runtime }) {
  const { files, location } = runtime.drivers;
  const isInRange = useDevSetting({ setting: phoneInRange });
  const headingDeg = useDevSetting({ setting: compassHeading });
  const vibration = useDevSetting({ setting: lastVibration });
  return (
    <>
      <PanelCard title="Watch">
        <SwitchRow title="Phone in reach" value={isInRange} onChange={phoneInRange.set} />
        <AppText variant="caption" color="muted">
          Compass
        </AppText>
        <SegmentedControl
          label="Compass"
          options={COMPASS_OPTIONS}
          value={headingDeg}
          onChange={compassHeading.set}
        />
        <AppText variant="caption">Last vibration: {vibration}</AppText>
        <PanelButton label="Kill and restart" action={reloadAppAsync} />
        <PanelButton label="Reset the watch" action={() => files.remove('').then(reloadAppAsync)} />
      </PanelCard>
      <GpsCard simulator={location.simulator} recorder={runtime.services.recorder} />
    </>
  );
}
