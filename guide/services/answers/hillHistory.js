import { groupBy } from '../../../common/arrays';
import { formatClockTime, formatPartialDate, isFullDate } from '../../../common/format/dates';
import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { getHillList } from '../../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../../hills/services/nextHill';
import { walks } from '../../../walks/services/collections';
import { countDays, DAYS_PER_UNIT, describeDate, toPeriod } from '../periods';
import { citeWalk, describeWhen, listAscents, selectLog } from './logSelection';
import { selectGreatest } from './ranking';
import { citeHill, createAnswer } from './replies';
import { formatOrdinal, formatSentence, joinWords } from './wording';

const MAX_DATE_COUNT = 8;

export const formatTimes = (count) =>
  ({ 1: 'once', 2: 'twice' })[count] ?? formatCount(count, 'time');

/** "on Sat 26 Dec 2026", with the days since then if the question asks how long ago. */
export function describeLoggedDate(date, query, today) {
  if (!date || !query.has('elapsed')) {
    return describeDate(date);
  }
  const dayCount = countDays({ from: toPeriod(date).to, to: today }) - 1;
  const age = isFullDate(date)
    ? formatCount(dayCount, 'day')
    : `at least ${formatCount(Math.max(dayCount, 0), 'day')}`;
  const years =
    dayCount > DAYS_PER_UNIT.year && `, or ${formatNumber(dayCount / DAYS_PER_UNIT.year, 1)} years`;
  return `${describeDate(date)} (${age} ago${years || ''})`;
}

/** Narrows the log to one hill. Lists and areas only said which hill is meant. */
export const toHillQuery = (query, hills) => ({
  ...query,
  listIds: [],
  areas: [{ label: '', contains: (hill) => hills.includes(hill) }],
});

function describeEnds(hill, ascents, query, today) {
  const dated = ascents.filter((ascent) => ascent.date);
  const describeEnd = (word, { date, reachedAt }) =>
    formatSentence(
      `You ${word} climbed ${hill.name}`,
      describeLoggedDate(date, query, today),
      query.has('clockTime') && reachedAt && `at ${formatClockTime(reachedAt)}`,
    );
  return (
    dated.length > 0 &&
    joinWords(
      query.has('first') && describeEnd('first', dated[0]),
      query.has('last', 'elapsed', 'clockTime') && describeEnd('last', dated.at(-1)),
    )
  );
}

function describeHillAscents(hill, ascents, query, { today }) {
  const when = describeWhen(query);
  if (ascents.length === 0) {
    return formatSentence(`You have not logged ${hill.name}`, when || 'yet');
  }
  const dates = ascents
    .map(({ date }) => (date ? describeDate(date).replace(/^(on|in) /, '') : 'undated'))
    .reverse();
  return (
    describeEnds(hill, ascents, query, today) ||
    formatSentence(
      `You have climbed ${hill.name}`,
      formatTimes(ascents.length),
      when,
      `: ${joinNames(dates, MAX_DATE_COUNT)}`,
    )
  );
}

export function describeHillHistory(hill, query, sources) {
  const ascents = listAscents(selectLog(toHillQuery(query, [hill]), sources).dateGroups);
  return describeHillAscents(hill, ascents, query, sources);
}

function describePosition(hill, query, { progress }) {
  const listId = [...query.listIds, ...POPULAR_LIST_IDS].find((id) => hill.listIds.includes(id));
  const index = listId
    ? progress.getFirstAscents(listId).findIndex(({ hillId }) => hillId === hill.id)
    : -1;
  return (
    index >= 0 &&
    `It was your ${formatOrdinal(index + 1)} ${getHillList(listId).memberName}, counting any undated ones first.`
  );
}

function describeNotes(ascents, ascentWalks) {
  const notes = [...ascents, ...ascentWalks]
    .filter((record) => record.notes)
    .map((record) => `${formatPartialDate(record.date)}: “${record.notes}”`);
  return notes.length > 0 ? notes.slice(-MAX_DATE_COUNT) : ['You wrote no notes.'];
}

function describeSeveralHills(ascentsByHillId, { hills, has }) {
  if (has('until', 'after', 'first') && ascentsByHillId.size > 1) {
    const [firstId] = ascentsByHillId.keys();
    return `${hills.find(({ id }) => id === firstId).name} comes first in your log.`;
  }
  if (!has('more', 'most', 'fewer', 'compare')) {
    return `You have climbed ${ascentsByHillId.size} of these ${hills.length}.`;
  }
  const countAscents = (hill) => ascentsByHillId.get(hill.id)?.length ?? 0;
  const [first, second] = selectGreatest(hills, countAscents, 2);
  return countAscents(first) === countAscents(second)
    ? `You have climbed ${first.name} and ${second.name} equally often.`
    : `You have climbed ${first.name} more often than ${second.name}.`;
}

export function answerHillHistory(parsedQuery, sources) {
  // "Was it 2024 or 2025?" is answered by every date.
  const query = parsedQuery.has('periodPair') ? { ...parsedQuery, period: null } : parsedQuery;
  const { hills } = query;
  const { dateGroups, uncertaintyNote } = selectLog(toHillQuery(query, hills), sources);
  const ascents = listAscents(dateGroups);
  const ascentWalks = ascents
    .map(({ walkId }) => walkId && sources.database.get(walks, walkId))
    .filter(Boolean);
  const ascentsByHillId = groupBy(ascents, ({ hillId }) => hillId);
  const undatedCount = ascents.filter(({ date }) => !date).length;
  return createAnswer(
    [
      hills.length > 1 && describeSeveralHills(ascentsByHillId, query),
      ...hills.flatMap((hill) => [
        describeHillAscents(hill, ascentsByHillId.get(hill.id) ?? [], query, sources),
        query.has('rank', 'ordinal', 'first', 'last') &&
          query.has('rank', 'list') &&
          describePosition(hill, query, sources),
      ]),
      ...(query.has('notes') ? describeNotes(ascents, ascentWalks) : []),
    ],
    {
      citations: [
        ...hills.map(citeHill),
        ...ascentWalks
          .slice(-MAX_DATE_COUNT)
          .reverse()
          .map((walk) => citeWalk(walk, sources)),
      ],
      notes: [
        uncertaintyNote,
        undatedCount > 0 &&
          query.has('first', 'last', 'elapsed') &&
          `You also have ${formatCount(undatedCount, 'undated ascent')} of it.`,
        ...query.areas.map(
          (area) => !hills.some(area.contains) && `I know no hill of that name ${area.label}.`,
        ),
      ],
    },
  );
}
