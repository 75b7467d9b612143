import { createSerialQueue } from '../../../common/async';
import { formatBritishTime, MINUTE_MS } from '../../../common/format/dates';
import { getServerTime, isShownAsOut, liveShares } from './collections';
import { DUE_BACK_WARNING_MS, EXPIRY_WARNING_MS } from './limits';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const UNSENT_END_DELAYS_MINUTES = [10, 30, 60, 120];

/** The system may delay the background task that sends an ending, or never run it. */
const listUnsentEndReminders = ({ endedAt }) =>
  UNSENT_END_DELAYS_MINUTES.map((minutes) => ({
    name: `unsentEnd${minutes}`,
    at: endedAt && endedAt + minutes * MINUTE_MS,
    title: 'Your live share has not been updated',
    body: 'Open Fellmark when you have signal, or tell whoever is watching that you are safe.',
  }));

/** Every possible reminder of `share`, by the times that the watcher sees. A null `at` is unused. */
function listReminders(share) {
  const { expiresAt, dueBackAt } = share.confirmed ?? share;
  const isOn = share.status === 'on';
  const reminders = [
    {
      name: 'expiring',
      at: isOn ? expiresAt - EXPIRY_WARNING_MS : null,
      title: `Your live share expires at ${formatBritishTime(expiresAt)}`,
      body: 'Still out? Renew it in Fellmark and the same link keeps working.',
    },
    {
      name: 'expired',
      at: isOn && share.walkId ? expiresAt : null,
      title: 'Your live share has expired',
      body: 'Nobody can see where you are. Renew it in Fellmark to bring back the same link.',
    },
    {
      name: 'dueSoon',
      at: dueBackAt && dueBackAt - DUE_BACK_WARNING_MS,
      title: 'Your live share will soon show you as overdue',
      body: 'Open Fellmark where there is signal to send a later time, or your finish.',
    },
    {
      name: 'overdue',
      at: dueBackAt,
      title: 'Your due-back time has passed',
      body: 'Whoever is watching may call for help. If you are safe, tell them now.',
    },
    ...listUnsentEndReminders(share),
  ];
  return reminders.map(({ name, at, title, body }) => ({
    id: `liveShare.${share.id}.${name}`,
    title,
    body,
    delayMs:
      isShownAsOut(share) && at !== null && at <= expiresAt ? at - getServerTime(share) : null,
  }));
}

export function createReminders({ database, notifications, onError }) {
  const enqueue = createSerialQueue();
  let refreshedAt = 0;

  const scheduleReminders = (share) =>
    Promise.all(
      listReminders(share)
        .filter(({ delayMs }) => delayMs > 0)
        .map((reminder) => notifications.scheduleNotification(reminder)),
    );

  return {
    /** Call after each change to `share`. Never rejects. */
    replaceReminders: (share) =>
      enqueue(async () => {
        await Promise.all(
          listReminders(share).map(({ id }) => notifications.cancelNotification(id)),
        );
        await scheduleReminders(share);
      }).catch(onError),

    /** Android's alarms are inexact and follow the phone's clock, so a walk renews them regularly. */
    async refreshIfDue() {
      if (Math.abs(Date.now() - refreshedAt) >= REFRESH_INTERVAL_MS) {
        refreshedAt = Date.now();
        await enqueue(() => Promise.all(database.list(liveShares).map(scheduleReminders))).catch(
          onError,
        );
      }
    },
  };
}
