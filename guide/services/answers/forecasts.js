import { formatNumber, joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { rateDay } from '../../../explore/whereToGo/services/rating';
import { getHill, HILL_COUNT } from '../../../hills/services/hillTable';
import { addDaysTo, countDays, describePeriod, toPeriod } from '../periods';
import { describeHills, formatHillCount, selectHills, applyDefaultLists } from './hillFilters';
import { findOrigin, removeOriginArea } from './origin';
import { selectGreatest } from './ranking';
import {
  citeRecord,
  citeScreen,
  createAnswer,
  createClarification,
  createMissing,
  createNoPositionReply,
} from './replies';
import { createNoRouteReply } from './routeSelection';
import {
  describeForecastAge,
  describeForecastDay,
  listAskedFields,
  selectForecastDays,
  WIND_NOTE,
} from './weatherFields';
import { formatLines, formatSentence, numberLines } from './wording';

const LOCAL_FORECAST_RADIUS_M = 15_000;
const NEAR_RADIUS_M = 50_000;
const RANKED_COUNT = 3;
const WHERE_TO_GO_CITATION = citeScreen('whereToGo', 'Where to go');

const citeForecast = (hill) => citeRecord('forecast', hill);

function applyDefaultPeriod(query, period) {
  return query.period ? query : { ...query, period, periods: [period] };
}

/** One entry for each hill and day that has a saved forecast. */
async function listEntries(hills, query, sources) {
  const forecasts = await sources.loadForecasts();
  return hills
    .filter((hill) => forecasts.has(hill.id))
    .flatMap((hill) => {
      const forecast = forecasts.get(hill.id);
      return selectForecastDays(forecast, query, sources.now).map((day) => ({
        hill,
        forecast,
        day,
      }));
    });
}

function createNoForecastReply(subject, query, today) {
  const advice =
    query.period.to < today
      ? 'I keep no past weather.'
      : 'Open a hill while you have signal, and its next 14 days are saved for me.';
  return createMissing(
    [formatSentence('I have no saved forecast for', subject, describePeriod(query.period)), advice],
    {
      period: query.period,
      citations: query.hills.length > 0 ? query.hills.map(citeForecast) : [WHERE_TO_GO_CITATION],
    },
  );
}

function createForecastReply(lines, entries, query, { now }) {
  const showsWind = query.has('wind') || listAskedFields(query).length === 0;
  const forecasts = [...new Set(entries.map(({ forecast }) => forecast))];
  return createAnswer([...lines, describeForecastAge(forecasts, now)], {
    period: query.period,
    citations: entries.map(({ hill }) => citeForecast(hill)),
    notes: [
      showsWind && WIND_NOTE,
      entries.some(({ day }) => day.isOutlook) && 'More than five days ahead is only an outlook.',
    ],
    focus: { hills: query.hills.length > 0 ? query.hills : [entries[0].hill] },
  });
}

async function findLocalHills(query, sources) {
  const hills = [...(await sources.loadForecasts()).keys()].map(getHill).filter(Boolean);
  const origin = hills.length > 0 && (await findOrigin(query, sources));
  const nearby = origin
    ? hills.filter((hill) => getDistanceM(origin.point, hill) <= LOCAL_FORECAST_RADIUS_M)
    : [];
  return {
    hasForecasts: hills.length > 0,
    hills: selectGreatest(nearby, (hill) => -getDistanceM(origin.point, hill), 1),
  };
}

async function describeForecasts(hills, query, sources) {
  const entries = await listEntries(hills, query, sources);
  const lackingNames = joinNames(
    hills.filter((hill) => !entries.some((entry) => entry.hill === hill)).map((hill) => hill.name),
  );
  if (entries.length === 0) {
    return createNoForecastReply(
      lackingNames || (query.has('area', 'near', 'here') ? 'any hill there' : 'any hill'),
      query,
      sources.today,
    );
  }
  const formatEntry = ({ hill, day }) =>
    `${hill.name}, ${day.label}: ${describeForecastDay(day, query, sources.formatters)}`;
  return createForecastReply(
    [...formatLines(entries, formatEntry), lackingNames && `I have none for ${lackingNames}.`],
    entries,
    query,
    sources,
  );
}

export async function answerForecast(parsedQuery, sources) {
  const query = applyDefaultPeriod(parsedQuery, toPeriod(sources.today));
  if (query.has('namedRoute')) {
    const routeHills = query.routes
      .flatMap((route) => route.hillIds)
      .map(getHill)
      .filter(Boolean);
    return query.routes.length > 0
      ? describeForecasts(routeHills, query, sources)
      : createNoRouteReply(query);
  }
  if (query.hills.length > 0) {
    return describeForecasts(query.hills, query, sources);
  }
  const { hasForecasts, hills } = await findLocalHills(query, sources);
  return hasForecasts && hills.length === 0 && !query.has('here', 'near', 'area')
    ? createClarification('Which hill do you want the forecast for?')
    : describeForecasts(hills, query, sources);
}

/** By the figure that was asked for, or else by the rating that Where to go uses. */
function rankEntries(entries, query, now) {
  const [field] = listAskedFields(query);
  const isDescending = field ? query.has('most', 'more', 'worst') : !query.has('worst');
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
      `${ranked[0].day.label} has the ${criterion} for ${ranked[0].hill.name}, of the days I looked at.`,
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
  const lines = ranked.map(
    ({ hill, day }) =>
      `${hill.name}, ${day.label}: ${describeForecastDay(day, query, sources.formatters)}`,
  );
  const forecastCount = new Set(entries.map(({ hill }) => hill)).size;
  const coverage = isEveryHill
    ? formatHillCount(query, forecastCount)
    : `${forecastCount} of ${subject}`;
  return createForecastReply(
    [
      `${ranked[0].hill.name} has the ${criterion} of those I have saved.`,
      ...numberLines(lines),
      `I have a forecast for ${coverage}.`,
    ],
    ranked,
    query,
    sources,
  );
}
