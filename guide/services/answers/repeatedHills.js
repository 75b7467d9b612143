import { groupBy } from '../../../common/arrays';
import { getHill } from '../../../hills/services/hillTable';
import { isWithinBound } from '../query/buildQuery';
import { describeHills, formatHillCount } from './hillFilters';
import { formatTimes } from './hillHistory';
import { describeWhen, listAscents, selectLog } from './logSelection';
import { getResultCount, selectGreatest } from './ranking';
import { citeHill, createAnswer } from './replies';
import { formatSentence, MAX_LINE_COUNT } from './wording';

const MAX_TIE_COUNT = 5;

function describeFrequency(bound) {
  const [min, max] = [Math.max(1, Math.ceil(bound.min)), Math.floor(bound.max)];
  if (max === Infinity) {
    return `at least ${formatTimes(min)}`;
  }
  return min === max ? `exactly ${formatTimes(min)}` : `${min} to ${max} times`;
}

export function answerRepeatedHills(query, sources) {
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const bound = query.bounds.count ?? { min: 2, max: Infinity };
  const counts = [...groupBy(listAscents(dateGroups), ({ hillId }) => hillId)]
    .filter(([hillId, ascents]) => isWithinBound(ascents.length, bound) && getHill(hillId))
    .map(([hillId, ascents]) => ({ hill: getHill(hillId), count: ascents.length }));
  const ranked = selectGreatest(counts, ({ count }) => count, MAX_LINE_COUNT);
  const formatEntry = ({ hill, count }) => `${hill.name}, ${formatTimes(count)}`;
  const createReply = (lines, entries) =>
    createAnswer(lines, {
      citations: entries.map(({ hill }) => citeHill(hill)),
      notes: [uncertaintyNote],
      focus: { hills: query.has('most') ? entries.slice(0, 1).map(({ hill }) => hill) : [] },
    });
  if (query.has('most') && ranked.length > 0) {
    const tied = ranked.filter(({ count }) => count === ranked[0].count).slice(0, MAX_TIE_COUNT);
    const resultCount = query.ordinal ?? getResultCount(query);
    const entries = resultCount > 1 ? ranked.slice(0, resultCount) : tied;
    return createReply(
      [
        formatSentence(
          'Your most climbed',
          describeHills(query, entries.length),
          describeWhen(query),
          ':',
        ),
        ...entries.map(formatEntry),
      ],
      entries,
    );
  }
  const frequency = describeFrequency(bound);
  const headline = formatSentence(
    'You have climbed',
    formatHillCount(query, counts.length),
    frequency,
    describeWhen(query),
  );
  const hiddenCount = counts.length - ranked.length;
  return createReply(
    [headline, ...ranked.map(formatEntry), hiddenCount > 0 && `And ${hiddenCount} more.`],
    ranked,
  );
}
