import { joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { getHill, getHillList } from '../../../hills/services/hillTable';
import { suggestNextHills } from '../../../hills/services/nextHill';
import { getHistory } from '../../../profile/services/history';
import { addDaysTo } from '../periods';
import {
  applyMainLists,
  describeHills,
  hasHillFilter,
  MAX_NAMED_LIST_COUNT,
  replaceListIds,
  selectHills,
  widenListsNear,
} from './hillFilters';
import { findNamedOrigin, findOrigin, removeOriginArea } from './origin';
import { selectGreatest } from './ranking';
import { citeHill, createAnswer, createNoPositionReply, WHERE_TO_GO_CITATION } from './replies';
import { formatHillWithArea, MAX_LINE_COUNT, numberLines } from './wording';

const SUGGESTION_COUNT = 3;
const MAX_LOCAL_DISTANCE_M = 50_000;

const SUGGESTION_BASES = {
  history: () => 'nearest to the midpoint of your last ten summits',
  position: (origin) => `nearest to ${origin.name}`,
  starter: () => 'hills that walkers often start with',
};

function listSuggestions(query, origin, { database, progress }) {
  const count = Math.min(query.number ?? SUGGESTION_COUNT, MAX_LINE_COUNT);
  const isFiltered = hasHillFilter(replaceListIds(query, []));
  const { basis, suggestions } = suggestNextHills({
    database,
    progress,
    origin: origin?.point,
    listIds: query.listIds,
    maxCount: isFiltered ? 1 : count,
  });
  if (!isFiltered || suggestions.length === 0) {
    return { basis, hills: suggestions.map(({ hill }) => hill) };
  }
  const center = origin?.point ?? suggestions[0].hill;
  const remaining = selectHills(query).filter((hill) => !progress.isBagged(hill.id));
  return { basis, hills: selectGreatest(remaining, (hill) => -getDistanceM(center, hill), count) };
}

/** The midpoint of summits in two countries can be far from either, so a local hill is named too. */
function describeLocalAlternative(suggestedHill, query, sources) {
  const latestHill = getHill(getHistory(sources.database).ascents.at(-1)?.hillId);
  const [hill] = latestHill ? listSuggestions(query, { point: latestHill }, sources).hills : [];
  return (
    hill &&
    getDistanceM(hill, suggestedHill) > MAX_LOCAL_DISTANCE_M &&
    `Nearest to your latest summit: ${formatHillWithArea(hill, sources.formatters)}.`
  );
}

/** A hill for today or tomorrow has to be within reach. */
const isImminent = ({ period, has }, today) => period?.to <= addDaysTo(today, 1) || has('now');

export async function answerNextHill(parsedQuery, sources) {
  const isNear = parsedQuery.has('near', 'here');
  const origin =
    isNear || isImminent(parsedQuery, sources.today)
      ? await findOrigin(parsedQuery, sources)
      : findNamedOrigin(parsedQuery);
  if (isNear && !origin) {
    return createNoPositionReply();
  }
  const scope = applyMainLists(
    isNear ? removeOriginArea(parsedQuery, origin) : parsedQuery,
    sources,
  );
  const query = origin ? widenListsNear(origin, scope, sources) : scope;
  const { basis, hills } = listSuggestions(query, origin, sources);
  if (hills.length === 0) {
    return createAnswer([
      `You have no ${describeHills(query)} left.`,
      'Name another list and I will look there.',
    ]);
  }
  const listNames = joinNames(
    query.listIds.map((listId) => getHillList(listId).name),
    MAX_NAMED_LIST_COUNT,
  );
  const formatHill = (hill) => formatHillWithArea(hill, sources.formatters);
  return createAnswer(
    [
      `Try ${hills[0].name} next.`,
      ...numberLines(hills.map(formatHill)),
      !origin && describeLocalAlternative(hills[0], query, sources),
    ],
    {
      citations: [...hills.map(citeHill), ...(query.period ? [WHERE_TO_GO_CITATION] : [])],
      notes: [
        `From your remaining ${listNames}: ${SUGGESTION_BASES[basis](origin)}. This takes no account of weather or difficulty.`,
      ],
      focus: { hills: hills.slice(0, 1), subset: hills },
    },
  );
}
