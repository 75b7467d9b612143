import { useState } from 'react';
import SegmentedControl from '../../common/components/SegmentedControl';
import SwitchRow from '../../common/components/SwitchRow';
import TextField from '../../common/components/TextField';
import { parseGridReference } from '../../common/geo/gridReference';
import { readTrackFile } from '../../common/trackFiles/readTrackFile';
import { isValidPosition } from '../../common/trackFiles/segmentBuilder';
import createLocationDriver from '../../drivers/location';
import photos from '../../drivers/photos';
import speech from '../../drivers/speech';
import { useDevSetting } from '../devSetting';
import { createSimulatedLocation } from '../drivers/simulatedLocation';
import { IS_BROWSER } from '../host';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { getSampleWalk } from '../sampleWalk';

const USES_REAL_GPS = !IS_BROWSER && process.env.EXPO_PUBLIC_REAL_GPS === '1';
const SPEED_OPTIONS = [1, 30, 120, 600].map((value) => ({ value, label: `${value}×` }));
const MAX_REPLAY_POINT_COUNT = 10_000;
const REPLAY_HINT = 'The walk plays while you record: Walks, Record a walk, Start.';

function parsePosition(text) {
  const [lat, lon, eleM] = text.split(',').map(Number);
  const position = parseGridReference(text) ?? { lat, lon, eleM };
  if (!isValidPosition(position)) {
    throw new Error('Give a grid reference, or latitude, longitude and an optional height.');
  }
  return position;
}

function ReplayControls({ simulator, documents }) {
  const replay = useDevSetting({ setting: simulator.replay });
  const [speed, setSpeed] = useState(replay.speed ?? 120);

  function startReplay(points) {
    simulator.replayWalk({ points, speed });
    return REPLAY_HINT;
  }

  async function replayFile() {
    const [file] = await documents.pickFiles();
    if (!file) {
      return null;
    }
    const points = (await readTrackFile(file)).segments.flat();
    const stride = Math.ceil(points.length / MAX_REPLAY_POINT_COUNT);
    return startReplay(points.filter((point, index) => index % stride === 0));
  }

  function changeSpeed(newSpeed) {
    setSpeed(newSpeed);
    simulator.replay.set(replay && { ...replay, speed: newSpeed });
  }

  return (
    <>
      <SegmentedControl
        label="Replay speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={changeSpeed}
      />
      <PanelButton label="Replay the Fairfield Horseshoe" action={() => startReplay()} />
      <PanelButton label="Replay a track file" action={replayFile} />
      {replay && <PanelButton label="Stop the replay" action={simulator.stopReplay} />}
    </>
  );
}

function PanelSection({ runtime }) {
  const { simulator } = runtime.drivers.location;
  const permission = useDevSetting({ setting: simulator.permission });
  const { position } = useDevSetting({ setting: simulator.state });
  const [positionText, setPositionText] = useState('');
  return (
    <PanelCard title="GPS">
      <ReplayControls simulator={simulator} documents={runtime.drivers.documents} />
      <TextField
        label="Simulated position"
        placeholder="NY 342 151, or 54.527, -3.017"
        value={positionText}
        onChangeText={setPositionText}
      />
      <PanelButton
        label="Move there"
        action={() => simulator.setPosition(parsePosition(positionText))}
      />
      <SwitchRow
        title="No GPS signal"
        value={!position}
        onChange={(isLost) => simulator.setSignalLost(isLost)}
      />
      <SwitchRow
        title="Deny location"
        value={permission === 'denied'}
        onChange={(isDenied) => simulator.permission.set(isDenied ? 'denied' : 'granted')}
      />
    </PanelCard>
  );
}

const simulatorTools = {
  PanelSection,
  createTestApi({ drivers }) {
    const { setPosition, emitFixes, replayWalk, stopReplay, permission } =
      drivers.location.simulator;
    return {
      setPosition,
      emitFixes,
      replayWalk,
      stopReplay,
      getSampleWalk,
      setLocationPermission: permission.set,
    };
  },
};

export default {
  ...(!USES_REAL_GPS && simulatorTools),
  createDrivers: () => ({
    photos,
    speech,
    location: USES_REAL_GPS ? createLocationDriver() : createSimulatedLocation(),
  }),
};
