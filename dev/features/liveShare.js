import { Linking } from 'react-native';
import AppText from '../../common/components/AppText';
import SegmentedControl from '../../common/components/SegmentedControl';
import { MINUTE_MS } from '../../common/format/dates';
import { getServerTime, liveShares } from '../../walks/liveShare/services/collections';
import { useDevSetting } from '../devSetting';
import {
  batteryLevel,
  lastPhoneEvent,
  notificationPermission,
  simulatedPhoneDrivers,
} from '../drivers/simulatedPhone';
import { IS_BROWSER } from '../host';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';

const BATTERY_OPTIONS = [80, 30, 5].map((value) => ({ value, label: `${value}%` }));
const OVERDUE_DELAY_MS = 5000;

function requireShare({ services }) {
  const share = services.liveShare.getCurrentShare();
  if (!share) {
    throw new Error('Sign in, then switch on Walks, Live share.');
  }
  return share;
}

async function openWatcherPage(runtime) {
  await Linking.openURL(`${runtime.config.webUrl}/live/${requireShare(runtime).token}`);
}

const makeOverdue = (runtime) =>
  runtime.services.liveShare.setDueBackAt(getServerTime(requireShare(runtime)) + OVERDUE_DELAY_MS);

/** Stands in for 24 hours passing. */
async function expireShare(runtime) {
  const share = requireShare(runtime);
  await runtime.database.update(liveShares, share.id, {
    expiresAt: getServerTime(share) - MINUTE_MS,
    dueBackAt: null,
    revision: share.revision + 1,
  });
  await runtime.services.liveShare.sendNow();
}

function PanelSection({ runtime }) {
  const batteryPercent = useDevSetting({ setting: batteryLevel });
  const phoneEvent = useDevSetting({ setting: lastPhoneEvent });
  return (
    <PanelCard title="Watcher, battery and calls">
      <PanelButton label="Open the watcher’s page" action={() => openWatcherPage(runtime)} />
      <PanelButton label="Become overdue in 5 s" action={() => makeOverdue(runtime)} />
      <PanelButton label="Expire the link" action={() => expireShare(runtime)} />
      {IS_BROWSER && (
        <>
          <PanelButton
            label="Run the background task"
            action={simulatedPhoneDrivers.backgroundTask.runTask}
          />
          <SegmentedControl
            label="Simulated battery"
            options={BATTERY_OPTIONS}
            value={batteryPercent}
            onChange={batteryLevel.set}
          />
          <AppText variant="caption">
            {phoneEvent ?? 'Simulated calls, texts and notifications appear here.'}
          </AppText>
        </>
      )}
    </PanelCard>
  );
}

// Required on demand, because their libraries expect native modules.
const createPhoneDrivers = () => ({
  backgroundTask: require('../../drivers/backgroundTask').default(),
  battery: require('../../drivers/battery').default,
  notifications: require('../../drivers/notifications').default(),
  telephony: require('../../drivers/telephony').default,
});

export default {
  PanelSection,
  createDrivers: () => (IS_BROWSER ? simulatedPhoneDrivers : createPhoneDrivers()),
  createTestApi: (runtime) => ({
    expireLiveShare: () => expireShare(runtime),
    getLastPhoneEvent: lastPhoneEvent.get,
    sendLiveShare: runtime.services.liveShare.sendNow,
    setNotificationPermission: notificationPermission.set,
  }),
};
