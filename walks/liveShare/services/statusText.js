import { getUserMessage } from '../../../common/errors';
import { formatAge } from '../../../common/format/dates';
import { getFinishedShareEnd, hasUnsentChange, isWalking } from './collections';
import { needsKeepAlive } from './keepAlive';
import {
  DUE_BACK_WARNING_MS,
  EXPIRY_WARNING_MS,
  MAX_KEEP_ALIVE_HOURS,
  NO_SIGNAL_AFTER_MS,
} from './limits';
import { formatShareTime } from './shareTime';

const KEEP_ALIVE_NOTE = `Location stays on to send the update from your pocket, for up to ${MAX_KEEP_ALIVE_HOURS} hours if the battery allows.`;

function getEndedCode({ share, error, now }) {
  if (!hasUnsentChange(share)) {
    return 'finished';
  }
  if (!error) {
    return 'sendingEnd';
  }
  // A request whose reply was lost may have started or renewed the page, unconfirmed.
  if (share.status === 'off' && now < share.expiresAt) {
    return 'unsentOff';
  }
  return now < share.confirmed?.expiresAt ? 'unsentFinish' : 'unsentEndNotLive';
}

/** Judged by the confirmed times, which are the ones that the watcher sees. */
function getDeadlineCode({ share, error, now }) {
  const { expiresAt } = share.confirmed;
  const dueBackAt = share.confirmed.dueBackAt ?? Infinity;
  const conditions = [
    ['expired', now >= share.expiresAt],
    ['unsentChange', Boolean(error) && hasUnsentChange(share)],
    ['overdue', now >= dueBackAt],
    ['dueSoon', now >= dueBackAt - DUE_BACK_WARNING_MS],
    ['expiring', now >= expiresAt - EXPIRY_WARNING_MS],
  ];
  return conditions.find(([, isMet]) => isMet)?.[0];
}

function getDeliveryCode({ share, error, lastSentAt, now }) {
  if (share.walkId === null) {
    return 'notRecording';
  }
  return error || now - lastSentAt > NO_SIGNAL_AFTER_MS ? 'notSending' : 'live';
}

function getStatusCode(context) {
  const { share, error } = context;
  if (share.status !== 'on') {
    return getEndedCode(context);
  }
  if (!share.confirmed) {
    return error ? 'unsentStart' : 'starting';
  }
  return getDeadlineCode(context) ?? getDeliveryCode(context);
}

function describeConfirmedPage({ share, now, formatTime }) {
  const { expiresAt, dueBackAt } = share.confirmed;
  if (now >= expiresAt) {
    return 'Your link still shows “ended”.';
  }
  const state = now >= dueBackAt ? 'overdue since' : 'due back at';
  const dueBack = dueBackAt ? `you as ${state} ${formatTime(dueBackAt)}` : 'no due-back time';
  return `Your page still shows ${dueBack}, and expires at ${formatTime(expiresAt)}.`;
}

const STATUS_BUILDERS = {
  starting: () => ({
    tone: 'info',
    title: 'Starting live share…',
    message: 'Your link will work in a moment.',
  }),
  unsentStart: ({ cause }) => ({
    tone: 'warning',
    title: 'Live share has not started',
    message: `${cause} Until Fellmark gets through, your link shows nothing, not even a due-back time. Tell someone your plan another way.`,
    needsAttention: true,
  }),
  notRecording: () => ({
    tone: 'info',
    title: 'Live share is waiting for a walk',
    message: 'Your link works. It shows your position once you start recording.',
    needsAttention: true,
  }),
  live: ({ lastSentAt, now }) => ({
    tone: 'success',
    title: 'Sharing live',
    message: lastSentAt ? `Last update sent ${formatAge(now - lastSentAt)}.` : 'Sending an update…',
  }),
  notSending: ({ cause, lastSentAt, formatTime }) => ({
    tone: 'warning',
    title: lastSentAt ? `Last shared at ${formatTime(lastSentAt)}` : 'Live share is not updating',
    message: `${cause} Your page keeps the last position sent. Fellmark keeps trying, and sends your newest position first.`,
  }),
  unsentChange: (context) => ({
    tone: 'warning',
    title: 'Live share change not sent',
    message: `${context.cause} ${describeConfirmedPage(context)} Fellmark keeps trying.`,
    needsAttention: true,
  }),
  dueSoon: ({ share, formatTime }) => ({
    tone: 'warning',
    title: `You are due back at ${formatTime(share.confirmed.dueBackAt)}`,
    message: 'Running late? Choose a later time, or your page will show you as overdue.',
    needsAttention: true,
  }),
  overdue: () => ({
    tone: 'danger',
    title: 'Live share shows you as overdue',
    message:
      'Whoever is watching may call for help. If you are safe, tell them, and choose a later time or finish your walk.',
    needsAttention: true,
  }),
  expiring: ({ share, formatTime }) => ({
    tone: 'warning',
    title: `Live share expires at ${formatTime(share.confirmed.expiresAt)}`,
    message: 'Still out? Renew it and the same link keeps working.',
    needsAttention: true,
    offersRenewal: true,
  }),
  expired: () => ({
    tone: 'danger',
    title: 'Live share has expired',
    message: 'Nobody can see where you are. Renew it to bring back the same link.',
    needsAttention: true,
    offersRenewal: true,
  }),
  sendingEnd: () => ({
    tone: 'info',
    title: 'Updating your live share…',
    message: 'Keep Fellmark open for a moment.',
    needsAttention: true,
  }),
  unsentFinish: ({ cause }) => ({
    tone: 'danger',
    title: 'Live share shows you as out',
    message: `${cause} Your finish has not been sent. Check here when you have signal, or tell whoever is watching that you are safe.`,
    needsAttention: true,
  }),
  unsentOff: ({ cause }) => ({
    tone: 'warning',
    title: 'Live share is not off yet',
    message: `${cause} The link that you switched off keeps whatever it last showed, and can still turn overdue. Open Fellmark when you have signal to end it.`,
    needsAttention: true,
  }),
  unsentEndNotLive: () => ({
    tone: 'warning',
    title: 'Live share cannot say that you are back',
    message: 'Your link shows only “ended”. Tell whoever has it that you are safe.',
    needsAttention: true,
  }),
  finished: ({ share, formatTime }) => ({
    tone: 'success',
    title: 'Your page shows that you have finished',
    message: `Sharing ends at ${formatTime(getFinishedShareEnd(share))}. Start another walk before then and the same link follows it.`,
  }),
};

/**
 * What the walker is told about `share`. `delivery` is its entry in `ShareSender.deliveries`.
 * @returns {{ code, tone, title, message, needsAttention?: boolean, offersRenewal?: boolean }}
 */
export function describeShareStatus({ share, delivery = {}, now }) {
  const { error, lastSentAt } = delivery;
  const context = {
    share,
    error,
    lastSentAt,
    now,
    cause: !error || error.kind === 'offline' ? 'No signal.' : getUserMessage(error),
    formatTime: (timestamp) => formatShareTime(timestamp, now),
  };
  const code = getStatusCode(context);
  const status = { code, ...STATUS_BUILDERS[code](context) };
  return error && !isWalking(share) && needsKeepAlive(share, delivery)
    ? { ...status, message: `${status.message} ${KEEP_ALIVE_NOTE}` }
    : status;
}
