import { formatClockTime, MINUTE_MS } from '../../../common/format/dates';
import { formatDuration } from '../../../common/format/units';
import { getHistory } from '../../../profile/services/history';
import { describeDate } from '../periods';
import { toHillQuery } from './hillHistory';
import { answerWalkList } from './logEntries';
import { citeWalk, describeWhen, listAscents, selectLog } from './logSelection';
import {
  describeDayFilter,
  describeSpeed,
  getMetresPerHour,
  MEASURES,
  selectTimedWalks,
} from './measures';
import { selectGreatest } from './ranking';
import { createAnswer } from './replies';
import { createNoFigureReply } from './totals';
import { formatSentence } from './wording';

function createWalkRecordReply({ title, figure, walk }, query, sources) {
  const citation = citeWalk(walk, sources);
  return createAnswer(
    formatSentence(
      title,
      describeDayFilter(query, []),
      describeWhen(query),
      `: ${figure}, ${describeDate(walk.date)} (${citation.label})`,
    ),
    { citations: [citation], focus: { date: walk.date } },
  );
}

export function answerFastestWalk(query, sources) {
  const timedWalks = selectTimedWalks(selectLog(query, sources).dateGroups);
  if (timedWalks.length === 0) {
    return createNoFigureReply(MEASURES.duration, query);
  }
  const [adjective, sign] = query.has('slowest') ? ['slowest', -1] : ['fastest', 1];
  const [walk] = selectGreatest(timedWalks, (candidate) => sign * getMetresPerHour([candidate]), 1);
  const figure = describeSpeed([walk], sources.formatters);
  return createWalkRecordReply({ title: `Your ${adjective} walk`, figure, walk }, query, sources);
}

/** Minutes on the clock, counted from the midnight before `startedAt`. */
function getClockMinutes(timestamp, startedAt) {
  const start = new Date(startedAt);
  return start.getHours() * 60 + start.getMinutes() + (timestamp - startedAt) / MINUTE_MS;
}

/** The earliest or latest start, or the latest finish. A finish after midnight is later than any before it. */
export function answerWalkTimeRecord(query, sources) {
  const walks = selectLog(query, sources)
    .dateGroups.flatMap((group) => group.walks)
    .filter(({ startedAt, endedAt }) => startedAt && endedAt);
  if (walks.length === 0) {
    return createNoFigureReply({ figureName: 'start time' }, query);
  }
  const [noun, field] = query.has('walkFinish') ? ['finish', 'endedAt'] : ['start', 'startedAt'];
  const [adjective, sign] = query.has('last') ? ['latest', 1] : ['earliest', -1];
  const [walk] = selectGreatest(
    walks,
    (candidate) => sign * getClockMinutes(candidate[field], candidate.startedAt),
    1,
  );
  return createWalkRecordReply(
    { title: `Your ${adjective} ${noun}`, figure: formatClockTime(walk[field]), walk },
    query,
    sources,
  );
}

/** The walk of least duration among those that cross the named hills. */
export function createQuickestOnHillReply(query, sources) {
  const walkIds = listAscents(selectLog(toHillQuery(query, query.hills), sources).dateGroups).map(
    ({ walkId }) => walkId,
  );
  const walks = getHistory(sources.database).walks.filter(
    ({ id, durationS }) => durationS && walkIds.includes(id),
  );
  if (walks.length === 0) {
    return answerWalkList(query, sources);
  }
  const [walk] = selectGreatest(walks, ({ durationS }) => -durationS, 1);
  const title = `Your quickest whole walk over ${query.hills[0].name}`;
  return createWalkRecordReply(
    { title, figure: formatDuration(walk.durationS), walk },
    query,
    sources,
  );
}
