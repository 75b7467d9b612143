import { formatCount } from '../../common/format/text';

/** By radio status. A working radio has no entry. */
export const RADIO_PROBLEMS = {
  off: {
    title: 'Bluetooth is off',
    message: 'Turn it on to see each other with no signal. It can stay on in airplane mode.',
  },
  denied: {
    title: 'Bluetooth is not allowed',
    message:
      'Allow it for Fellmark to see each other with no signal. On Android, allow Nearby devices and precise location.',
  },
  unsupported: {
    title: 'Bluetooth is not available',
    message: 'This phone has no Bluetooth Low Energy, so a party needs signal and an account.',
  },
  locationOff: {
    title: 'Location is off',
    message: 'Turn it on in your phone’s settings. Bluetooth cannot find other phones without it.',
  },
  scanFailed: {
    title: 'Bluetooth cannot search',
    message: 'Fellmark is trying again. If this stays, turn Bluetooth off and on.',
  },
  advertisingFailed: {
    title: 'Bluetooth cannot send',
    message:
      'You can see the others, but with no signal they cannot see you. Try turning Bluetooth off and on.',
  },
};

export const CLOUD_STATUS_LABELS = {
  signedOut: 'Not signed in',
  offline: 'No connection',
  refused: 'Not sharing',
  connecting: 'Connecting',
  connected: 'Sharing',
};

export const getRadioStatusLabel = (radioStatus) =>
  ({ on: 'On', starting: 'Starting', off: 'Off' })[radioStatus] ?? 'Not working';

export function summariseParty({ members, radioStatus }) {
  const memberCountText =
    members.length > 0 ? `With ${formatCount(members.length, 'other')}` : 'Waiting for the others';
  return RADIO_PROBLEMS[radioStatus]?.title ?? memberCountText;
}
