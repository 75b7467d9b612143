import SegmentedControl from '../../common/components/SegmentedControl';
import SwitchRow from '../../common/components/SwitchRow';
import { getDevUrl } from '../backend/appSettings';
import { createDevSetting, useDevSetting } from '../devSetting';
import { createSimulatedRadio } from '../drivers/simulatedRadio';
import { IS_BROWSER } from '../host';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { RADIO_PORT } from '../party/radioPort';
import { startSimulatedWalker } from '../party/simulatedWalker';

const USES_REAL_BLUETOOTH = !IS_BROWSER && process.env.EXPO_PUBLIC_REAL_BLUETOOTH === '1';
const MAX_SIMULATED_WALKER_COUNT = 11;
const STATUS_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'denied', label: 'Denied' },
];

const serverUrl = getDevUrl(RADIO_PORT);
const radioStatus = createDevSetting('radio.status', 'on');
const outOfRange = createDevSetting('radio.outOfRange', false);
const walkerStopFunctions = [];

async function addSimulatedWalker({ services: { party }, drivers }) {
  if (walkerStopFunctions.length >= MAX_SIMULATED_WALKER_COUNT) {
    return 'The party has 12 walkers already.';
  }
  if (!party.getState().party) {
    await party.startParty();
  }
  const stopWalker = await startSimulatedWalker({
    code: party.getState().party.code,
    index: walkerStopFunctions.length,
    radio: createSimulatedRadio({ serverUrl }),
    getRandomBytes: drivers.random.getRandomBytes,
    getCenter: () => party.getState().party?.ownPosition,
  });
  walkerStopFunctions.push(stopWalker);
  return 'See them on the Map tab, or under Walks, Party.';
}

function stopSimulatedWalkers() {
  walkerStopFunctions.splice(0).forEach((stopWalker) => stopWalker());
  return 'Their pins fade after five minutes.';
}

function PanelSection({ runtime }) {
  const status = useDevSetting({ setting: radioStatus });
  const isOutOfRange = useDevSetting({ setting: outOfRange });
  return (
    <PanelCard title="Party and Bluetooth">
      <PanelButton label="Add a simulated walker" action={() => addSimulatedWalker(runtime)} />
      <PanelButton label="Stop the simulated walkers" action={stopSimulatedWalkers} />
      <SegmentedControl
        label="Simulated Bluetooth"
        options={STATUS_OPTIONS}
        value={status}
        onChange={radioStatus.set}
      />
      <SwitchRow title="Out of range" value={isOutOfRange} onChange={outOfRange.set} />
    </PanelCard>
  );
}

const simulatedBluetooth = {
  PanelSection,
  createDrivers: () => ({
    radio: createSimulatedRadio({
      serverUrl,
      getStatus: radioStatus.get,
      isInRange: () => !outOfRange.get(),
      onOpenSettings: () => radioStatus.set('on'),
    }),
  }),
  createTestApi: (runtime) => ({
    setRadioStatus: radioStatus.set,
    setOutOfRadioRange: outOfRange.set,
    addSimulatedWalker: () => addSimulatedWalker(runtime),
  }),
};

// Required on demand, because its libraries expect their native modules.
const realBluetooth = { createDrivers: () => ({ radio: require('../../drivers/radio').default }) };

export default USES_REAL_BLUETOOTH ? realBluetooth : simulatedBluetooth;
