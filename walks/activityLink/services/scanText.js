import { formatClockTime, toDeviceDay } from '../../../common/format/dates';
import { formatCount, formatNumber, joinDetails } from '../../../common/format/text';

const describeAdditions = ({ walkCount, summitCount }) =>
  walkCount + summitCount > 0 &&
  `${formatCount(walkCount, 'walk')} and ${formatCount(summitCount, 'summit')} added`;

export function describeScanProgress(scan) {
  if (scan.totalCount === null) {
    return scan.listedCount > 0
      ? `Found ${formatCount(scan.listedCount, 'activity', 'activities')} so far`
      : 'Asking Strava for your activities';
  }
  return joinDetails(
    `${formatNumber(scan.checkedCount)} of ${formatNumber(scan.totalCount)} checked`,
    describeAdditions(scan),
  );
}

/** Null unless the scan is waiting at `now`. */
export function describeScanPause({ resumesAt }, now) {
  if (resumesAt === null || resumesAt <= now) {
    return null;
  }
  const day = toDeviceDay(resumesAt) === toDeviceDay(now) ? '' : ' tomorrow';
  return `Waiting for Strava. This carries on by itself at about ${formatClockTime(resumesAt)}${day}.`;
}

export function describeScanResult(scan) {
  return [
    scan.isStopped && 'Scan stopped.',
    `${describeAdditions(scan) || 'No new walks found'}.`,
    scan.failedCount > 0 && 'Strava did not send everything. Scan again to try the rest.',
  ]
    .filter(Boolean)
    .join(' ');
}
