import fc from 'fast-check';
import { findHillsByName, searchHills } from './hillSearch';
import { getHillByRank, getListHills, HILL_COUNT } from './hillTable';

test.each([
  ['helvelyn', 'Helvellyn'],
  ['Sgùrr nan Gillean', 'Sgurr nan Gillean'],
  ['Yr Wyddfa', 'Snowdon - Yr Wyddfa'],
  ['catbells', 'Cat Bells'],
  ['ben nevsi', 'Ben Nevis'],
  ['shehallion', 'Schiehallion'],
  ['scafel pike', 'Scafell Pike'],
  ['old man coniston', 'The Old Man of Coniston'],
  ['penyghent', 'Pen-y-ghent'],
  ['cobbler', 'The Cobbler'],
  ['ben', 'Ben Nevis'],
  ['Scafell', 'Scafell'],
  ['cairngorm', 'Cairn Gorm'],
  ['ben alligin', 'Beinn Alligin - Sgurr Mor'],
  ['ben macdhui', 'Ben Macdui'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchHills(query)[0].name).toBe(expectedName);
});

test('the three Munros lead the hills called Carn Dearg', () => {
  expect(
    searchHills('carn dearg')
      .slice(0, 3)
      .map((hill) => hill.listIds[0]),
  ).toEqual(['munros', 'munros', 'munros']);
});

test.each(['', '   ', '|', 'zzqqxx'])('"%s" finds nothing', (query) => {
  expect(searchHills(query)).toEqual([]);
});

test('every hill is found by its exact name', () => {
  fc.assert(
    fc.property(fc.nat(HILL_COUNT - 1).map(getHillByRank), (hill) => {
      expect(findHillsByName(hill.name.toUpperCase())).toContain(hill);
    }),
  );
});

test('a Wainwright is found with any one letter missing', () => {
  const hills = getListHills('wainwrights').filter(
    ({ name }) => name.length > 5 && !name.startsWith('The '),
  );
  fc.assert(
    fc.property(fc.constantFrom(...hills), fc.nat(), (hill, position) => {
      const index = position % hill.name.length;
      const query = hill.name.slice(0, index) + hill.name.slice(index + 1);
      expect(searchHills(query).map(({ name }) => name)).toContain(hill.name);
    }),
    { numRuns: 300 },
  );
});
