import { useEffect, useState } from 'react';
import Notice from '../../../common/components/Notice';
import { formatBritishTime, formatClockTime } from '../../../common/format/dates';
import useIsAppActive from '../../../common/hooks/useIsAppActive';
import useRuntime from '../../../common/hooks/useRuntime';
import { MAX_CLOCK_ERROR_MS } from '../services/limits';
import { formatTimeAndDay } from '../services/shareTime';

/** Warns of a wrong clock or time zone, and of reminders that cannot be shown. */
export default function PhoneSettingsNotices({ share, now }) {
  const { drivers, reportError } = useRuntime();
  const { notifications } = drivers;
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState('granted');

  useEffect(() => {
    notifications.getPermission().then(setPermission, reportError);
  }, [notifications, reportError, isAppActive]);

  const isClockDifferent =
    Math.abs(share.clockOffsetMs) > MAX_CLOCK_ERROR_MS ||
    formatClockTime(now) !== formatBritishTime(now);
  return (
    <>
      {isClockDifferent && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Check your phone’s clock"
          message={`In Britain and Ireland it is ${formatTimeAndDay(now)}. Live share goes by that time.`}
        />
      )}
      {permission !== 'granted' && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message="Notifications are off, so a locked phone cannot warn you before you are overdue or the link expires."
          action={{ label: 'Open settings', onPress: notifications.openSettings }}
        />
      )}
    </>
  );
}
