import { formatAge } from '../../../common/format/dates';
import { formatCount, joinNames } from '../../../common/format/text';
import { listForecastDays } from '../../../conditions/services/forecast/forecast';
import { getHill } from '../../../hills/services/hillTable';
import { findNamedOrigin } from './origin';
import { citeForecast, citeScreen, createAnswer, createMissing } from './replies';
import { formatLines } from './wording';

const joinPackNames = (packs) => joinNames(packs.map(({ name }) => name));

function describeCoverage(query, regions) {
  const [route] = query.routes;
  const place = route
    ? { point: route.waypoints[0], name: `the start of ${route.name}` }
    : findNamedOrigin(query);
  if (!place) {
    return null;
  }
  const packs = regions.findCovering(place.point);
  return packs.length > 0
    ? `Your ${joinPackNames(packs)} download covers ${place.name}.`
    : `None of your downloaded maps covers ${place.name}.`;
}

export function answerDownloadedMaps(query, { regions }) {
  const packs = regions.listInstalled();
  const details = { citations: [citeScreen('regions', 'Map regions')] };
  return packs.length > 0
    ? createAnswer(
        [
          describeCoverage(query, regions),
          `You have ${formatCount(packs.length, 'map region')}: ${joinPackNames(packs)}.`,
        ],
        details,
      )
    : createMissing('You have downloaded no map regions yet.', details);
}

export async function answerSavedForecasts(query, { loadForecasts, now }) {
  const entries = [...(await loadForecasts()).values()]
    .filter((forecast) => getHill(forecast.hillId) && listForecastDays(forecast, now).length > 0)
    .map(({ hillId, fetchedAt }) => ({ hill: getHill(hillId), ageMs: now - fetchedAt }))
    .sort((a, b) => a.ageMs - b.ageMs);
  if (entries.length === 0) {
    return createMissing([
      'I have no saved forecasts.',
      'Open a hill while you have signal to save one.',
    ]);
  }
  return createAnswer(
    [
      `I have a forecast for ${formatCount(entries.length, 'hill')}:`,
      ...formatLines(entries, ({ hill, ageMs }) => `${hill.name}, fetched ${formatAge(ageMs)}`),
    ],
    { citations: entries.map(({ hill }) => citeForecast(hill)) },
  );
}
