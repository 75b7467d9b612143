import { createSerialQueue } from '../../../common/async';
import { formatClockTime, toDeviceDay } from '../../../common/format/dates';
import { createUnitFormatters } from '../../../common/format/units';
import { getPreference, unitsPreference } from '../../../common/storage/preferences';
import { describeGap } from '../../ghosts/services/gapText';
import { spokenAlertsPreference } from '../../services/collections';
import { describeDirection, expandUnits } from './spokenText';

const createWarning = (text) => ({ text, isWarning: true });
const createCue = (text) => ({ text, isWarning: false });

/** Back-track leaves the route on purpose, so it takes the place of the route's status. */
function getGuidanceStatus({ backTrack, progress }) {
  if (!backTrack) {
    return progress?.status;
  }
  if (backTrack.hasArrived) {
    return 'atStart';
  }
  return backTrack.isOffPath ? 'offPath' : 'onPath';
}

const ANNOUNCEMENTS_BY_STATUS = {
  offRoute: ({ progress: { rejoin }, formatDistance }) =>
    createWarning(
      `You have left the route. It is ${formatDistance(rejoin.distanceM)} to the ${describeDirection(rejoin.bearingDeg)}.`,
    ),
  onRoute: ({ previousStatus }) => previousStatus === 'offRoute' && createCue('Back on the route.'),
  wrongWay: () => createWarning('You are walking the route the other way.'),
  finished: () => createCue('Route complete.'),
  offPath: ({ backTrack }) =>
    createWarning(
      `You have left your outward path. Head ${describeDirection(backTrack.bearingDeg)}.`,
    ),
  onPath: ({ previousStatus }) => previousStatus === 'offPath' && createCue('Back on your path.'),
  atStart: () => createCue('You are back at the start.'),
};

/** The date of `schedule.duskAt` if the estimated finish is after dusk, otherwise null. */
function getMissedDuskDay(status, progress) {
  const isWalkingRoute = status === 'onRoute' || status === 'offRoute';
  return isWalkingRoute && progress.schedule.isAfterDusk
    ? toDeviceDay(progress.schedule.duskAt)
    : null;
}

const createDuskWarning = ({ finishAt, duskAt }) =>
  createWarning(
    `At this pace you will finish at ${formatClockTime(finishAt)}. It will be dark by ${formatClockTime(duskAt)}.`,
  );

function createNextTargetCue({ progress, race, formatDistance }) {
  const [{ name, distanceM }] = progress.targets;
  const gap = race ? ` Against your ghost: ${describeGap(race.gapS)}.` : '';
  return createCue(`Next: ${name}, ${formatDistance(distanceM)}.${gap}`);
}

/**
 * A listener for the recorder's fixes that announces each change once. What has been announced is
 * kept in the recorder's metadata, so a restart does not repeat it.
 */
export function createGuidanceAnnouncer({ database, recorder, following, haptics, speech }) {
  const enqueue = createSerialQueue();

  async function announce({ text, isWarning }) {
    if (getPreference(database, spokenAlertsPreference)) {
      speech.speak(expandUnits(text));
    }
    if (isWarning) {
      await haptics.signalWarning();
    }
  }

  async function announceChanges({ newSummits }) {
    const state = await following.refreshState();
    const status = getGuidanceStatus(state);
    if (!status) {
      return;
    }
    const { announcedStatus, announcedLateDay } = recorder.getState().metadata;
    const { formatDistance } = createUnitFormatters(getPreference(database, unitsPreference));
    const context = { ...state, formatDistance, previousStatus: announcedStatus };

    if (status !== announcedStatus) {
      const announcement = ANNOUNCEMENTS_BY_STATUS[status]?.(context);
      if (announcement) {
        await announce(announcement);
      }
      await recorder.setOptions({ metadata: { announcedStatus: status } });
    }
    const lateDay = getMissedDuskDay(status, state.progress);
    if (lateDay && lateDay !== announcedLateDay) {
      await announce(createDuskWarning(state.progress.schedule));
      await recorder.setOptions({ metadata: { announcedLateDay: lateDay } });
    }
    if (status === 'onRoute' && newSummits.length > 0) {
      await announce(createNextTargetCue(context));
    }
  }

  return (event) => enqueue(() => announceChanges(event));
}
