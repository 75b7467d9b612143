import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { getHill, getHillList, HILL_LISTS } from '../../../hills/services/hillTable';
import {
  COMPLETION_THRESHOLD,
  getNextMilestone,
  getRequiredHillCount,
} from '../../../hills/services/milestones';
import { getPercentage } from '../../../hills/services/progress';
import { listCompletionBadges } from '../../../profile/services/completions';
import { describeDate } from '../periods';
import {
  describeHills,
  formatHillCount,
  listAreaNotes,
  selectHills,
  applyDefaultLists,
  replaceListIds,
} from './hillFilters';
import { citeHill, citeList, createAnswer } from './replies';
import { formatLines } from './wording';

const MAX_NAMED_REMAINING_COUNT = 6;
const MAX_SHOWN_COUNT = 8;

export const selectLists = (query, sources) =>
  applyDefaultLists(query, sources).listIds.map(getHillList);

function describeTarget(query, baggedCount, hillCount) {
  const targetCount = query.percentage
    ? getRequiredHillCount(hillCount, query.percentage)
    : (query.number ?? query.ordinal);
  if (!targetCount || targetCount > hillCount) {
    return null;
  }
  const target = query.percentage ? `${query.percentage}%` : formatNumber(targetCount);
  return baggedCount >= targetCount
    ? `You have reached ${target}.`
    : `You need ${formatNumber(targetCount - baggedCount)} more to reach ${target}.`;
}

function describeProgress(query, { progress }) {
  const hills = selectHills(query);
  if (hills.length === 0) {
    return [`There are no ${describeHills(query)}.`];
  }
  const remaining = hills.filter((hill) => !progress.isBagged(hill.id));
  const baggedCount = hills.length - remaining.length;
  const [done, left, total] = [baggedCount, remaining.length, hills.length].map((count) =>
    formatNumber(count),
  );
  if (query.listIds.length === 0) {
    return [
      `You have climbed ${formatHillCount(query, baggedCount)}, of the ${total} in my table.`,
    ];
  }
  const percentage = getPercentage(baggedCount, hills.length);
  const isNearlyDone = remaining.length > 0 && remaining.length <= MAX_NAMED_REMAINING_COUNT;
  return [
    describeTarget(query, baggedCount, hills.length),
    query.has('remaining')
      ? `You have ${formatHillCount(query, remaining.length)} left (${100 - percentage}%), with ${done} of ${total} done.`
      : `You have climbed ${done} of the ${formatHillCount(query, hills.length)} (${percentage}%), with ${remaining.length > 0 ? left : 'none'} to go.`,
    isNearlyDone && `Still to climb: ${joinNames(remaining.map((hill) => hill.name))}.`,
  ];
}

const addAreaScopes = (query) =>
  query.has('areaPair')
    ? [query, ...query.areas.map((area) => ({ ...query, areas: [area] }))]
    : [query];

export function answerProgress(query, sources) {
  const countsAnyHill = !query.has(
    'list',
    'remaining',
    'progress',
    'percent',
    'percentage',
    'complete',
  );
  const lists = countsAnyHill && !query.has('area') ? [] : selectLists(query, sources);
  const listScopes = lists
    .map((list) => replaceListIds(query, [list.id]))
    .filter((scope) => query.has('list') || selectHills(scope).length > 0);
  // "The Eastern Fells" may mean the Wainwrights there or every hill, so both are counted.
  const scopes =
    listScopes.length > 0 && query.isListUnion
      ? [...(countsAnyHill ? [query] : []), ...listScopes]
      : [query];
  return createAnswer(
    scopes.flatMap(addAreaScopes).flatMap((scope) => describeProgress(scope, sources)),
    {
      citations: scopes
        .flatMap((scope) => scope.listIds)
        .map(getHillList)
        .map(citeList),
      notes: listAreaNotes(query, sources.formatters),
    },
  );
}

function selectListOrder(query) {
  const getShare = ({ baggedCount, hillCount }) => baggedCount / hillCount;
  const countRemaining = ({ baggedCount, hillCount }) => hillCount - baggedCount;
  if (query.has('least', 'fewer')) {
    return query.has('remaining')
      ? { label: 'Fewest left', getValue: (entry) => -countRemaining(entry) }
      : { label: 'Furthest from complete', getValue: (entry) => -getShare(entry) };
  }
  return query.has('most') && query.has('remaining')
    ? { label: 'Most left', getValue: countRemaining }
    : { label: 'Closest to complete', getValue: getShare };
}

export function answerListOverview(query, { database, progress }) {
  if (!query.has('me', 'complete', 'progress', 'done', 'remaining')) {
    return createAnswer([
      `I hold ${HILL_LISTS.length} lists.`,
      `${joinNames(HILL_LISTS.map((list) => list.name))}.`,
    ]);
  }
  const completedNames = listCompletionBadges(database).map(
    (badge) => getHillList(badge.listId).name,
  );
  const order = selectListOrder(query);
  const started = HILL_LISTS.map((list) => ({ list, ...progress.getListProgress(list.id) }))
    .filter(({ baggedCount, hillCount }) => baggedCount > 0 && baggedCount < hillCount)
    .sort((a, b) => order.getValue(b) - order.getValue(a));
  const formatEntry = ({ list, baggedCount, hillCount, percentage }) =>
    `${list.name}: ${formatNumber(baggedCount)} of ${formatNumber(hillCount)} (${percentage}%)`;
  return createAnswer(
    [
      completedNames.length > 0
        ? `You have completed the ${joinNames(completedNames)}.`
        : (query.has('complete', 'done') || started.length === 0) &&
          'You have not completed a list yet.',
      started.length > 0 &&
        `You have ${formatCount(started.length, 'list')} under way. ${order.label}:`,
      ...formatLines(started, formatEntry, MAX_SHOWN_COUNT),
    ],
    {
      citations: started.slice(0, MAX_SHOWN_COUNT).map(({ list }) => citeList(list)),
      focus: { listId: started[0]?.list.id },
    },
  );
}

export function answerListDefinition(query) {
  const lists = query.listIds.map(getHillList);
  return createAnswer(
    lists.map(
      (list) => `${list.name}: ${list.definition} There are ${formatNumber(list.hillCount)}.`,
    ),
    { citations: lists.map(citeList) },
  );
}

export function answerMilestone(query, sources) {
  const milestones = selectLists(query, sources)
    .map((list) => ({
      list,
      ...getNextMilestone(sources.database, sources.progress.getListProgress(list.id)),
    }))
    .filter(({ threshold }) => threshold)
    .sort((a, b) => a.remainingCount - b.remainingCount);
  const lines = milestones.map(
    ({ list, threshold, remainingCount }) =>
      `${formatCount(remainingCount, `more ${list.memberName}`, `more ${list.name}`)} to reach ${threshold}%.`,
  );
  return createAnswer(lines.length > 0 ? lines : 'You have reached every milestone there.', {
    citations: milestones.map(({ list }) => citeList(list)),
  });
}

export function answerMilestoneDate(query, { progress }) {
  const list = getHillList(query.listIds[0]);
  const threshold = query.percentage ?? COMPLETION_THRESHOLD;
  const firstAscents = progress.getFirstAscents(list.id);
  const ascent = firstAscents[getRequiredHillCount(list.hillCount, threshold) - 1];
  const event =
    threshold === COMPLETION_THRESHOLD
      ? `completed the ${list.name}`
      : `reached ${threshold}% of the ${list.name}`;
  if (!ascent) {
    return createAnswer(
      `You have not ${event} yet: ${formatNumber(firstAscents.length)} of ${formatNumber(list.hillCount)} are done.`,
      { citations: [citeList(list)] },
    );
  }
  const hill = getHill(ascent.hillId);
  return createAnswer(`You ${event} on ${hill.name}, ${describeDate(ascent.date)}.`, {
    citations: [citeHill(hill), citeList(list)],
    notes: [!firstAscents[0].date && 'I counted your undated ascents first.'],
    focus: { hills: [hill] },
  });
}
