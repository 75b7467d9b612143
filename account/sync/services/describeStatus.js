import { formatCount, formatNumber } from '../../../common/format/text';

const TRANSFER_TITLES = {
  upload: 'Backing up your log',
  download: 'Fetching your log',
  files: 'Fetching tracks and photos',
};

export const describeProgress = ({ transfer, doneCount, totalCount }) => ({
  title: TRANSFER_TITLES[transfer],
  message: `${formatNumber(doneCount)} of ${formatNumber(totalCount)}`,
});

const formatPendingCount = (waitingCount) => `${formatCount(waitingCount, 'change')} waiting`;

const SUMMARIES_BY_PHASE = {
  unavailable: () => ({
    icon: 'phone-portrait',
    color: 'muted',
    title: 'On this phone only',
    message:
      'This copy of Fellmark is not connected to a server. Save a backup to keep your log safe.',
  }),
  signedOut: () => ({
    icon: 'phone-portrait',
    color: 'muted',
    title: 'On this phone only',
    message: 'Everything you have logged here joins your account when you sign in.',
  }),
  paused: ({ waitingCount }) => ({
    icon: 'pause-circle',
    color: 'warning',
    title: waitingCount > 0 ? formatPendingCount(waitingCount) : 'Sync is paused',
    message: 'Your log is safe on this phone, and will sync when you sign in again.',
  }),
  offline: ({ waitingCount }) => ({
    icon: 'cloud-offline',
    color: waitingCount > 0 ? 'warning' : 'muted',
    title: waitingCount > 0 ? formatPendingCount(waitingCount) : 'No signal',
    message: 'Your log is safe on this phone, and will sync when you have signal.',
  }),
  retrying: ({ waitingCount, isDiskFull }) => ({
    icon: 'time',
    color: 'warning',
    title: waitingCount > 0 ? formatPendingCount(waitingCount) : 'Sync is paused',
    message: isDiskFull
      ? 'Your phone’s storage is full. Free some space and sync will carry on.'
      : 'The last try did not finish. Fellmark will keep trying.',
  }),
  syncing: ({ progress, waitingCount }) => ({
    icon: 'sync',
    color: 'link',
    title: 'Syncing',
    message: waitingCount > 0 ? formatPendingCount(waitingCount) : 'Checking for changes',
    ...(progress && describeProgress(progress)),
  }),
  idle: ({ failures }) => ({
    icon: 'cloud-done',
    color: 'success',
    title: failures.length > 0 ? 'Everything else is backed up' : 'Up to date',
    message: 'Sign in on another phone and your log will be there.',
  }),
};

/** A sync status in the walker's words: `{ icon, color, title, message }`. */
export const describeStatus = (status) => SUMMARIES_BY_PHASE[status.phase](status);
