import { formatNumber } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { rateDay } from '../../../explore/whereToGo/services/rating';
import { HILL_COUNT } from '../../../hills/services/hillTable';
import { addDaysTo, countDays, toPeriod } from '../periods';
import {
  answerForecast,
  applyDefaultPeriod,
  createForecastReply,
  createNoForecastReply,
  describeEntries,
  listEntries,
} from './forecasts';
import { applyDefaultLists, describeHills, formatHillCount, selectHills } from './hillFilters';
import { findOrigin, removeOriginArea } from './origin';
import { selectGreatest } from './ranking';
import { createNoPositionReply } from './replies';
import { describeForecastDay, listAskedFields } from './weatherFields';
import { numberLines } from './wording';

const NEAR_RADIUS_M = 50_000;
const RANKED_COUNT = 3;
const RANKING_TERMS = [
  'best',
  'worst',
  'least',
  'most',
  'more',
  'fewer',
  'location',
  'good',
  'suggest',
  'aboveLimit',
  'belowLimit',
];

/** By the figure that was asked for, or else by the rating that Where to go uses. */
function rankEntries(entries, query, now) {
  const [field] = listAskedFields(query);
  const isDescending = field
    ? query.has('most', 'more', 'worst', 'aboveLimit')
    : !query.has('worst');
  const getValue = ({ day }) => (field ? day[field.figure] : (rateDay(day, now)?.score ?? null));
  const rated = entries
    .map((entry) => ({ ...entry, value: getValue(entry) }))
    .filter(({ value }) => value !== null);
  const [ascendingCriterion, descendingCriterion] = field
    ? [`lowest ${field.name}`, `highest ${field.name}`]
    : ['worst forecast', 'best forecast'];
  return {
    criterion: isDescending ? descendingCriterion : ascendingCriterion,
    ranked: selectGreatest(rated, ({ value }) => (isDescending ? value : -value), RANKED_COUNT),
  };
}

const describeLead = ([first, second]) => (first.value === second?.value ? 'ties for' : 'has');

export async function answerForecastBestDay(parsedQuery, sources) {
  if (parsedQuery.periods.length === 1 && countDays(parsedQuery.period) === 1) {
    return answerForecast(parsedQuery, sources);
  }
  const query = applyDefaultPeriod(parsedQuery, {
    from: sources.today,
    to: addDaysTo(sources.today, 6),
  });
  const { criterion, ranked } = rankEntries(
    await listEntries(query.hills, query, sources),
    query,
    sources.now,
  );
  if (ranked.length === 0) {
    return createNoForecastReply(query.hills[0].name, query, sources.today);
  }
  const lines = ranked.map(
    ({ day }) => `${day.label}: ${describeForecastDay(day, query, sources.formatters)}`,
  );
  return createForecastReply(
    [
      `${ranked[0].day.label} ${describeLead(ranked)} the ${criterion} for ${ranked[0].hill.name}, of the days I looked at.`,
      ...numberLines(lines),
    ],
    ranked,
    query,
    sources,
  );
}

async function selectCandidates(query, sources) {
  if (query.hills.length > 0) {
    return query.hills;
  }
  const isNear = query.has('near', 'here', 'distanceBound');
  const origin = isNear ? await findOrigin(query, sources) : null;
  if (isNear && !origin) {
    return null;
  }
  const radiusM = query.bounds.distance?.max ?? NEAR_RADIUS_M;
  const hills = selectHills(
    removeOriginArea(query.has('remaining') ? applyDefaultLists(query, sources) : query, origin),
  );
  const withStatus = query.has('remaining', 'done')
    ? hills.filter((hill) => sources.progress.isBagged(hill.id) === query.has('done'))
    : hills;
  return origin
    ? withStatus.filter((hill) => getDistanceM(origin.point, hill) <= radiusM)
    : withStatus;
}

export async function answerForecastBestHill(parsedQuery, sources) {
  const query = applyDefaultPeriod(parsedQuery, toPeriod(sources.today));
  const hills = await selectCandidates(query, sources);
  if (!hills) {
    return createNoPositionReply();
  }
  const entries = await listEntries(hills, query, sources);
  const { criterion, ranked } = rankEntries(entries, query, sources.now);
  const isEveryHill = hills.length === HILL_COUNT;
  const subject = query.has('remaining')
    ? `your ${formatNumber(hills.length)} remaining ${describeHills(query, hills.length)}`
    : `the ${formatHillCount(query, hills.length)}`;
  if (ranked.length === 0) {
    return createNoForecastReply(
      query.has('list', 'remaining', 'hill')
        ? `any of ${subject}`
        : `any ${describeHills(query, 1)}`,
      query,
      sources.today,
    );
  }
  const isRanking = query.has(...RANKING_TERMS) || !query.has('area');
  const shown = isRanking ? ranked : entries;
  const lines = describeEntries(shown, query, sources.formatters).filter(Boolean);
  const forecastCount = new Set(entries.map(({ hill }) => hill)).size;
  const coverage = isEveryHill
    ? formatHillCount(query, forecastCount)
    : `${forecastCount} of ${subject}`;
  return createForecastReply(
    [
      isRanking
        ? [
            `${ranked[0].hill.name} ${describeLead(ranked)} the ${criterion} of those I have saved.`,
            ...numberLines(lines),
          ]
        : lines,
      `I have a forecast for ${coverage}.`,
    ],
    shown,
    query,
    sources,
  );
}
