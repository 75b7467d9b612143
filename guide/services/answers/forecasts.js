import { removeDuplicates } from '../../../common/arrays';
import { joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { getHill } from '../../../hills/services/hillTable';
import { describePeriod, toPeriod } from '../periods';
import { findOrigin } from './origin';
import { selectGreatest } from './ranking';
import {
  citeForecast,
  createAnswer,
  createClarification,
  createMissing,
  WHERE_TO_GO_CITATION,
} from './replies';
import { createNoRouteReply, listRouteDays } from './routeSelection';
import {
  describeForecastAge,
  describeForecastDay,
  hasThunder,
  listAskedFields,
  selectForecastDays,
  WIND_NOTE,
} from './weatherFields';
import { formatLines, formatSentence } from './wording';

const LOCAL_FORECAST_RADIUS_M = 15_000;

export function applyDefaultPeriod(query, period) {
  return query.period ? query : { ...query, period, periods: [period] };
}

/** One entry for each hill and day that has a saved forecast. */
export async function listEntries(hills, query, sources) {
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

export function createNoForecastReply(subject, query, today) {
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

export function createForecastReply(lines, entries, query, { now }) {
  const showsWind = query.has('wind') || listAskedFields(query).length === 0;
  const forecasts = removeDuplicates(entries.map(({ forecast }) => forecast));
  return createAnswer([...lines, describeForecastAge(forecasts, now)], {
    period: query.period,
    citations: entries.map(({ hill }) => citeForecast(hill)),
    notes: [
      query.has('cloudBase') && 'The forecast gives no height for the cloud base.',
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

export function describeEntries(entries, query, formatters) {
  const formatEntry = ({ hill, day }) =>
    `${hill.name}, ${day.label}: ${describeForecastDay(day, query, formatters)}`;
  const lacksThunder = query.has('thunder') && !entries.some(({ day }) => hasThunder(day));
  return [
    lacksThunder && 'No thunder is forecast for the times below.',
    ...formatLines(entries, formatEntry),
  ];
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
  return createForecastReply(
    [
      ...describeEntries(entries, query, sources.formatters),
      lackingNames && `I have none for ${lackingNames}.`,
    ],
    entries,
    query,
    sources,
  );
}

export async function answerForecast(parsedQuery, sources) {
  const query = applyDefaultPeriod(parsedQuery, toPeriod(sources.today));
  if (query.has('namedRoute')) {
    const routeHills = query.routes
      .flatMap((route) =>
        query.routeDay ? (listRouteDays(route)[query.routeDay - 1]?.hillIds ?? []) : route.hillIds,
      )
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
