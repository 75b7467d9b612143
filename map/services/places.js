import { normalizeText } from '../../common/format/text';
import { getDistanceM } from '../../common/geo/distance';

/** In the order that search ranks them. */
export const PLACE_KIND_LABELS = {
  town: 'Town',
  village: 'Village',
  lake: 'Lake',
  hamlet: 'Hamlet',
  parking: 'Car park',
  hut: 'Hut or hostel',
  campsite: 'Campsite',
  pub: 'Pub',
  shelter: 'Shelter',
  locality: 'Place',
};
const KINDS = Object.keys(PLACE_KIND_LABELS);
const SAME_PLACE_RADIUS_M = 2000;

const roundDegrees = (degrees) => Number(degrees.toFixed(5));

/** Each row carries its search key, so that a phone does not normalise thousands of names. */
export function encodePlaces(places) {
  return JSON.stringify(
    places.map(({ name, kind, lat, lon }) => [
      name,
      normalizeText(name),
      kind,
      roundDegrees(lat),
      roundDegrees(lon),
    ]),
  );
}

export function decodePlaces(text) {
  return JSON.parse(text).map(([name, key, kind, lat, lon]) => ({ name, key, kind, lat, lon }));
}

/** Places in which every typed word starts a word, best first. Neighbouring packs repeat places. */
export function searchPlaces(places, query, { maxCount }) {
  const queryKey = normalizeText(query);
  if (queryKey.length < 2) {
    return [];
  }
  const words = queryKey.split(' ');
  const getRank = ({ key, kind }) =>
    (Number(key !== queryKey) + Number(!key.startsWith(queryKey))) * KINDS.length +
    KINDS.indexOf(kind);
  const matches = places
    .filter(({ key }) => words.every((word) => key.startsWith(word) || key.includes(` ${word}`)))
    .sort((a, b) => getRank(a) - getRank(b));

  const results = [];
  for (const place of matches) {
    const isSame = (other) =>
      other.key === place.key && getDistanceM(other, place) < SAME_PLACE_RADIUS_M;
    if (results.length < maxCount && !results.some(isSame)) {
      results.push(place);
    }
  }
  return results;
}
