import { sumBy } from '../../../common/arrays';
import { formatCount } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { getHistory } from '../../../profile/services/history';
import { getBestEffort } from '../../../walks/ghosts/services/efforts';
import { formatSeconds } from '../../../walks/ghosts/services/gapText';
import { describeDate } from '../periods';
import { citeWalk } from './logSelection';
import { describeSpeed, selectTimedWalks } from './measures';
import { createAnswer, createMissing } from './replies';
import { citeRoute, requireRoute, selectRoutes } from './routeSelection';
import { createQuickestOnHillReply } from './timeRecords';
import { formatLines, formatSentence } from './wording';

function describeAverage(walks, route, formatters) {
  const timedWalks = selectTimedWalks([{ walks }]);
  const averageS = sumBy(timedWalks, (walk) => walk.durationS) / timedWalks.length;
  return (
    timedWalks.length > 0 &&
    `You average ${formatDuration(averageS)}, or ${describeSpeed(timedWalks, formatters)}. The estimate is ${formatDuration(route.estMinutes * 60)}.`
  );
}

const describeEfforts = requireRoute((route, query, sources) => {
  const best = getBestEffort(sources.database, route);
  const walks = getHistory(sources.database)
    .walks.filter((walk) => walk.routeId === route.id)
    .reverse();
  const details = {
    citations: [citeRoute(route), ...walks.map((walk) => citeWalk(walk, sources))],
  };
  if (!best && walks.length === 0) {
    return createMissing(
      [
        `You have no recorded walk on ${route.name} yet.`,
        'Start a recording from the route to set a time.',
      ],
      details,
    );
  }
  const bestLine = best
    ? `Your best time on ${route.name} is ${formatSeconds(best.totalSeconds)}, set ${describeDate(best.date)}.`
    : `You have no time for the whole of ${route.name}.`;
  const formatWalk = (walk) =>
    formatSentence(
      describeDate(walk.date),
      walk.durationS && `: ${formatDuration(walk.durationS)}`,
    );
  const isComparison = query.has(
    'average',
    'speed',
    'compare',
    'more',
    'longer',
    'last',
    'duration',
  );
  const walkLines = [
    `You have recorded ${formatCount(walks.length, 'walk')} on ${route.name}.`,
    ...formatLines(walks, formatWalk),
  ];
  return createAnswer(
    [
      query.has('fastest', 'best', 'records') && !isComparison
        ? bestLine
        : [...walkLines, bestLine],
      isComparison && describeAverage(walks, route, sources.formatters),
    ],
    details,
  );
});

/** With no saved route over a hill, its times are those of the days on which it was climbed. */
export function answerRouteEfforts(query, sources) {
  const hasRoute = query.has('namedRoute') || selectRoutes(query, sources).length > 0;
  return hasRoute ? describeEfforts(query, sources) : createQuickestOnHillReply(query, sources);
}
