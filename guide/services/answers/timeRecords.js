import { formatClockTime } from '../../../common/format/dates';
import { describeDate } from '../periods';
import { citeWalk, describeWhen, selectLog } from './logSelection';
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
  const getTimeOfDayMs = (entry) => entry[field] - new Date(entry.startedAt).setHours(0, 0, 0, 0);
  const [walk] = selectGreatest(walks, (candidate) => sign * getTimeOfDayMs(candidate), 1);
  return createWalkRecordReply(
    { title: `Your ${adjective} ${noun}`, figure: formatClockTime(walk[field]), walk },
    query,
    sources,
  );
}
