import { MINUTE_MS } from '../../../common/format/dates';
import { getDistanceM } from '../../../common/geo/distance';
import { NO_SIGNAL_AFTER_MS } from '../../../walks/liveShare/services/limits';
import { decodeLine } from '../../../walks/liveShare/services/sharedLine';

const LOW_BATTERY_PERCENT = 15;
const MIN_REPORTED_STOP_MS = 20 * MINUTE_MS;
const MAX_FINISH_OFFSET_M = 500;

/** A walker may press Finish on the hill, by mistake or to save the battery. */
function describeUnexpectedFinish({ share: { position, lines } }) {
  const trackStart = decodeLine(lines?.track ?? []).flat()[0];
  const routeEnd = decodeLine(lines?.route ?? [])
    .flat()
    .at(-1);
  const isAtExpectedEnd = [trackStart, routeEnd].some(
    (point) => point && position && getDistanceM(point, position) <= MAX_FINISH_OFFSET_M,
  );
  return (
    !isAtExpectedEnd &&
    'This page has not seen them return to their start, so check with them that they are off the hill.'
  );
}

function describeStop({ share: { position }, formatTime }) {
  const hasStopped = position && position.fixedAt - position.anchor.fixedAt >= MIN_REPORTED_STOP_MS;
  return (
    hasStopped &&
    `The phone stayed in one spot from ${formatTime(position.anchor.fixedAt)} to its latest position.`
  );
}

const describeLowBattery = ({ share: { batteryPercent } }) =>
  batteryPercent !== null &&
  batteryPercent <= LOW_BATTERY_PERCENT &&
  `The battery was down to ${batteryPercent}%, so it may have run out.`;

const describeDueBack = ({ share: { dueBackAt }, formatTime }) =>
  dueBackAt
    ? `They are due back at ${formatTime(dueBackAt)}.`
    : 'They set no due-back time, so this page cannot tell you if they are late.';

function describeContact(view) {
  const { share, now, formatTime } = view;
  return now - share.heardAt > NO_SIGNAL_AFTER_MS
    ? [
        `Their phone was last heard from at ${formatTime(share.heardAt)}.`,
        describeLowBattery(view),
        'They may be late, or down with no signal, or they may need help.',
      ]
    : ['Their phone is still in touch, so a call may get through.'];
}

const TEXT_BUILDERS = {
  notRecording: (view) => ({
    tone: 'neutral',
    label: 'Not recording',
    heading: `Waiting for ${view.name}’s walk`,
    sentences: [
      `Their phone was not recording a walk when it was last heard from, at ${view.formatTime(view.share.heardAt)}.`,
      'They may have set off since with no signal.',
      describeDueBack(view),
    ],
  }),
  walking: (view) => ({
    tone: 'live',
    label: 'Walking',
    heading: `${view.name} is out walking`,
    sentences: [
      `Their latest position is from ${view.formatTime(view.share.position.fixedAt)}.`,
      describeStop(view),
      describeDueBack(view),
    ],
  }),
  paused: (view) => ({
    tone: 'live',
    label: 'Paused',
    heading: `${view.name} has paused their walk`,
    sentences: [
      'They have not finished, and their position still updates.',
      describeStop(view),
      describeDueBack(view),
    ],
  }),
  noGps: (view) => ({
    tone: 'warning',
    label: 'No GPS',
    heading: view.share.position
      ? `No new position from ${view.name} since ${view.formatTime(view.share.position.fixedAt)}`
      : `Waiting for ${view.name}’s first position`,
    sentences: ['Their phone is in touch, but it has no good GPS fix.', describeDueBack(view)],
  }),
  noSignal: (view) => ({
    tone: 'warning',
    label: 'No signal',
    heading: `No signal from ${view.name} since ${view.formatTime(view.share.heardAt)}`,
    sentences: [
      'Hours without signal are common in the hills, so this alone does not mean trouble.',
      describeLowBattery(view),
      describeStop(view),
      describeDueBack(view),
    ],
  }),
  overdue: (view) => ({
    tone: 'danger',
    label: 'Overdue',
    heading: `${view.name} is overdue`,
    sentences: [
      `They were due back at ${view.formatTime(view.share.dueBackAt)}, and their phone has not reported a finish.`,
      ...describeContact(view),
      describeStop(view),
    ],
  }),
  finished: (view) => ({
    tone: describeUnexpectedFinish(view) ? 'neutral' : 'success',
    label: 'Finished',
    heading: `${view.name} finished at ${view.formatTime(view.share.finish.at)}`,
    sentences: [
      'They marked the walk as finished on their phone, so the position no longer updates.',
      describeUnexpectedFinish(view),
    ],
  }),
  finishedEarlier: (view) => ({
    ...TEXT_BUILDERS.finished(view),
    sentences: [
      `They marked the walk as finished on their phone, which could not report it until ${view.formatTime(view.share.finish.heardAt)}.`,
      describeUnexpectedFinish(view),
      'Sharing has ended, so no position is shown.',
    ],
  }),
};

/** @returns {{ tone: string, label: string, heading: string, message: string }} */
export function describeState(view) {
  const { sentences, ...text } = TEXT_BUILDERS[view.state](view);
  return { ...text, message: sentences.filter(Boolean).join(' ') };
}
