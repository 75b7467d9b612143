import { formatPartialDate } from '../../../common/format/dates';
import { formatNumber, joinNames } from '../../../common/format/text';
import { getHill, getHillList } from '../../../hills/services/hillTable';
import { createHeightLimit } from '../query/buildQuery';
import { selectTokens } from '../query/conditions';
import { describeAskedFields } from './hillFacts';
import {
  describeHills,
  formatHillCount,
  listAreaNotes,
  selectHills,
  applyDefaultLists,
  replaceListIds,
} from './hillFilters';
import { answerHillHistory, describeHillHistory } from './hillHistory';
import { describeWhen, isLogEmpty, listAscentHills, listAscents, selectLog } from './logSelection';
import {
  getResultCount,
  HILL_ORDERINGS,
  listOrders,
  selectGreatest,
  selectRanked,
} from './ranking';
import { citeHill, citeList, createAnswer, createEmptyLogReply, joinReplies } from './replies';
import {
  formatLines,
  formatOrdinal,
  formatSentence,
  joinWords,
  MAX_LINE_COUNT,
  MAX_NAME_COUNT,
  numberLines,
} from './wording';

// A ranking of all hills omits subsidiary tops with less drop than this.
const MIN_RANKED_DROP_M = 30;
const INLINE_FIELDS = ['height', 'drop', 'gridRef'];

export function describeStatus(query) {
  if (query.has('remaining')) {
    return 'that you have left';
  }
  return (
    query.has('logged') &&
    joinWords(
      query.period ? 'that you climbed' : 'that you have climbed',
      query.has('new') && 'for the first time',
      describeWhen(query),
    )
  );
}

function describeRanking(hills, adjective, query, sources) {
  const formatHill = (hill) => formatHillWithFields(hill, query, sources.formatters);
  const subject = joinWords(
    query.ordinal && formatOrdinal(query.ordinal),
    adjective,
    describeHills(query, hills.length || 1),
    describeStatus(query),
  );
  if (hills.length === 0) {
    return [`There is no ${subject}.`];
  }
  if (hills.length > 1) {
    return [`The ${hills.length} ${subject}:`, ...numberLines(hills.map(formatHill))];
  }
  return [
    `The ${subject} is ${formatHill(hills[0])}.`,
    ...describeAskedFields(hills, query, sources, INLINE_FIELDS),
    query.has('when') && describeHillHistory(hills[0], query, sources),
  ];
}

function rankHills(hills, query, sources) {
  const needsSeparation =
    query.listIds.length === 0 &&
    (!query.has('logged') || query.has('rankedBeforeStatus')) &&
    (query.ordinal > 1 || getResultCount(query) > 1);
  const candidates = needsSeparation
    ? hills.filter((hill) => hill.dropM >= MIN_RANKED_DROP_M)
    : hills;
  const rankings = listOrders(query).map(({ adjective, getValue }) => ({
    adjective,
    ranked: selectRanked(query, candidates, getValue),
  }));
  const shownHills = rankings.flatMap(({ ranked }) => ranked);
  return {
    lines: rankings.flatMap(({ adjective, ranked }) =>
      describeRanking(ranked, adjective, query, sources),
    ),
    shownHills,
    subset: shownHills.length > 1 ? shownHills : null,
    note:
      needsSeparation &&
      `I counted tops with at least ${sources.formatters.formatHeight(MIN_RANKED_DROP_M)} of drop.`,
  };
}

function describeCount(query, count) {
  const hillCount = count > 0 ? formatHillCount(query, count) : `no ${describeHills(query)}`;
  if (query.has('remaining')) {
    return `You have ${hillCount} left.`;
  }
  return query.has('logged')
    ? formatSentence(
        query.period ? 'You logged' : 'You have logged',
        hillCount,
        query.has('new') && 'for the first time',
        query.has('repeat') && 'as repeats',
        describeWhen(query),
      )
    : `There ${count === 1 ? 'is' : 'are'} ${hillCount}${query.listIds.length > 0 ? '' : ' in my table'}.`;
}

/** "Munro count" may mean the size of the list or the walker's total, so both are given. */
function describeBaggedCount(hills, query, progress) {
  const isListSize = query.has('list') && query.has('count') && !query.has('logged', 'remaining');
  const baggedCount = isListSize ? hills.filter((hill) => progress.isBagged(hill.id)).length : 0;
  return baggedCount > 0 && `You have climbed ${formatNumber(baggedCount)}.`;
}

/** "What are the Corbetts?" may ask for their names or their definition. */
function defineWholeList(hills, { listIds }) {
  const list = getHillList(listIds[0]);
  return list?.hillCount === hills.length && list.definition;
}

function formatHillWithFields(hill, query, { formatHeight }) {
  const fields = [
    hill.name,
    formatHeight(hill.heightM),
    query.has('drop') && `drop ${formatHeight(hill.dropM)}`,
    query.has('gridRef') && hill.gridRef,
  ];
  return fields.filter(Boolean).join(', ');
}

function nameHills({ hills, ascents }, query, { progress, formatters }) {
  const shownHills = ascents
    ? hills.slice(0, MAX_NAME_COUNT)
    : selectGreatest(hills, HILL_ORDERINGS.highest.getValue, MAX_NAME_COUNT);
  const headline = joinWords(
    describeCount(query, hills.length),
    describeBaggedCount(hills, query, progress),
  );
  if (query.has('count') && hills.length > MAX_NAME_COUNT / 2) {
    return { lines: [headline], shownHills: [] };
  }
  if (ascents && query.has('when', 'times')) {
    const formatAscent = ({ date, hillId }) =>
      `${formatPartialDate(date)}: ${getHill(hillId)?.name}`;
    return { lines: [headline, ...formatLines(ascents, formatAscent)], shownHills };
  }
  if (query.has(...INLINE_FIELDS, 'heightUnit')) {
    const formatHill = (hill) => formatHillWithFields(hill, query, formatters);
    return {
      lines: [headline, ...formatLines(hills, formatHill)],
      shownHills: hills.slice(0, MAX_LINE_COUNT),
    };
  }
  const hiddenCount = hills.length - shownHills.length;
  const names = [
    ...shownHills.map((hill) => hill.name),
    ...(hiddenCount > 0 ? [`${formatNumber(hiddenCount)} more`] : []),
  ];
  return {
    lines: [headline, defineWholeList(hills, query), names.length > 0 && `${joinNames(names)}.`],
    shownHills,
  };
}

/** Turns "higher than Snowdon" into a bound. */
function applyReferenceHeight(query) {
  const [hill] = query.hills;
  if (!hill) {
    return query;
  }
  // In "is Snowdon higher than any Munros", the Munros are the lower hills.
  const isHillSubject = selectTokens(query.tokens, ['hill'])[0].previousWord === 'is';
  const height = createHeightLimit(hill, query.has('higher') !== isHillSubject);
  return { ...query, bounds: { ...query.bounds, height } };
}

export function selectByStatus(query, sources) {
  if (query.has('logged')) {
    const { dateGroups, uncertaintyNote } = selectLog(query, sources);
    const ascents = listAscents(dateGroups);
    return { hills: listAscentHills(ascents), ascents, uncertaintyNote };
  }
  const hills = selectHills(query);
  return {
    hills: query.has('remaining')
      ? hills.filter((hill) => !sources.progress.isBagged(hill.id))
      : hills,
  };
}

function searchHills(parsedQuery, sources) {
  if (parsedQuery.has('logged') && isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const query = applyReferenceHeight(
    parsedQuery.has('remaining') ? applyDefaultLists(parsedQuery, sources) : parsedQuery,
  );
  const selection = selectByStatus(query, sources);
  if (selection.hills.length === 0 && selectHills(query).length === 0) {
    return createAnswer(`There are no ${describeHills(query)}.`, {
      notes: listAreaNotes(query, sources.formatters),
    });
  }
  const isRanked = listOrders(query).length > 0 && selection.hills.length > 0;
  const { lines, shownHills, subset, note } = isRanked
    ? rankHills(selection.hills, query, sources)
    : nameHills(selection, query, sources);
  const lists = parsedQuery.listIds.map(getHillList);
  return createAnswer(lines, {
    citations: [...shownHills.map(citeHill), ...lists.map(citeList)],
    notes: [note, selection.uncertaintyNote, ...listAreaNotes(query, sources.formatters)],
    focus: {
      hills:
        shownHills.length === 1 || !query.has('plural', 'number', 'count', 'remaining', 'logged')
          ? shownHills.slice(0, MAX_LINE_COUNT)
          : [],
      subset,
      listedHills: shownHills,
    },
  });
}

/** "The highest Munro and Corbett" asks for one of each, as does "the highest in England and Wales". */
function splitIntoScopes(query) {
  const isForEach =
    query.has('compare', 'more') ||
    (query.has('and') && (listOrders(query).length > 0 || query.has('count')));
  if (isForEach && query.listIds.length > 1 && query.isListUnion) {
    return query.listIds.map((listId) => replaceListIds(query, [listId]));
  }
  return isForEach && query.areas.length > 1 && query.isAreaUnion
    ? query.areas.map((area) => ({ ...query, areas: [area] }))
    : [query];
}

export function answerHillSearch(query, sources) {
  const replies = splitIntoScopes(query).map((scope) => searchHills(scope, sources));
  return replies.length > 1 ? joinReplies(replies) : replies[0];
}

/** "Have I done the five highest Corbetts?" */
export function answerRankedHillHistory(query, sources) {
  const { shownHills: hills } = rankHills(selectHills(query), query, sources);
  if (hills.length === 0) {
    return createAnswer(`There are no such ${describeHills(query)}.`);
  }
  return { ...answerHillHistory({ ...query, hills }, sources), focus: { hills } };
}
