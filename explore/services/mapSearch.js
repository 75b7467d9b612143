import { parseGridReference } from '../../common/geo/gridReference';
import { toNameKey } from '../../hills/services/hillNames';
import { searchHills } from '../../hills/services/hillSearch';
import { isPointInBox } from '../../map/services/boxes';
import { searchPlaces } from '../../map/services/places';

const MAX_RESULT_COUNT = 20;
const SEARCH_BOX = [-15, 48, 4, 62];
const DEGREES = String.raw`([-−]?\d{1,2}(?:\.\d+)?)\s*°?\s*`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^${DEGREES}N?\s*[,;\s]\s*${DEGREES}([EW])?$`,
  'i',
);

/** "54.4542, -3.2116" or "54.4542 N 3.2116 W". */
function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [lat, lon] = match.slice(1, 3).map((degrees) => Number(degrees.replace('−', '-')));
  const point = { lat, lon: match[3]?.toUpperCase() === 'W' ? -Math.abs(lon) : lon };
  return isPointInBox(point, SEARCH_BOX) ? point : null;
}

/** @returns {{ id: string, point: object, hill?: object, place?: object }[]} best first */
export function searchMap(query, places) {
  const point = parseGridReference(query) ?? parseCoordinates(query);
  if (point) {
    return [{ id: 'position', point: { lat: point.lat, lon: point.lon } }];
  }
  const hillResults = searchHills(query, { maxCount: MAX_RESULT_COUNT }).map((hill) => ({
    id: hill.id,
    point: hill,
    hill,
  }));
  const placeResults = searchPlaces(places, query, { maxCount: MAX_RESULT_COUNT }).map(
    (place, index) => ({
      id: `place-${index}`,
      point: { lat: place.lat, lon: place.lon },
      place,
    }),
  );

  // Hill search is fuzzy, so a matching place outranks a hill that matches only approximately.
  const queryKey = toNameKey(query);
  function getRank({ hill, place }) {
    const keys = (hill ? [hill.name, ...hill.alternativeNames] : [place.name]).map(toNameKey);
    if (keys.includes(queryKey) && place?.kind !== 'locality') {
      return 0;
    }
    return place || keys.some((key) => key.includes(queryKey)) ? 1 : 2;
  }
  return [...hillResults, ...placeResults].sort((a, b) => getRank(a) - getRank(b));
}
