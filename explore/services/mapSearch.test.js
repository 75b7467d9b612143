import { getDistanceM } from '../../common/geo/distance';
import { decodePlaces, encodePlaces } from '../../map/services/places';
import { searchMap } from './mapSearch';

const SCAFELL_PIKE = { lat: 54.4542, lon: -3.2116 };
const PLACES = decodePlaces(
  encodePlaces([
    { name: 'Grasmere Car Park', kind: 'parking', lat: 54.456, lon: -3.02 },
    { name: 'Grasmere', kind: 'village', lat: 54.459, lon: -3.024 },
    { name: 'Grasmere', kind: 'village', lat: 54.46, lon: -3.025 },
    { name: 'Tŷ Hyll', kind: 'locality', lat: 53.1, lon: -3.86 },
  ]),
);

const listPlaceNames = (query) =>
  searchMap(query, PLACES).flatMap(({ place }) => place?.name ?? []);

test.each([
  'NY 215 072',
  'ny215072',
  'NY 2154 0721',
  '54.4542, -3.2116',
  '54.4542 −3.2116',
  '54.4542°N 3.2116°W',
])('%s is a position', (query) => {
  expect(getDistanceM(searchMap(query, PLACES)[0].point, SCAFELL_PIKE)).toBeLessThan(100);
});

test('coordinates far from Britain and Ireland find nothing', () => {
  expect(searchMap('10.5, 20.5', PLACES)).toEqual([]);
});

test('a misspelt hill is found', () => {
  expect(searchMap('helvelyn', PLACES)[0].hill.name).toBe('Helvellyn');
});

test('a village of exactly that name comes first', () => {
  expect(searchMap('grasmere', PLACES)[0].place.kind).toBe('village');
});

test('a place that two packs hold is listed once', () => {
  expect(listPlaceNames('grasmere')).toEqual(['Grasmere', 'Grasmere Car Park']);
});

test('accents need not be typed', () => {
  expect(listPlaceNames('TY HYLL')).toEqual(['Tŷ Hyll']);
});
