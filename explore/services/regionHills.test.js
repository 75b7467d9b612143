import { REGION_DEFINITIONS } from '../../map/services/regionDefinitions';
import { createListCoverage, groupRegionsByCountry } from './regionHills';

const regions = REGION_DEFINITIONS.map((region) => ({ ...region, coverage: [region.bbox] }));

test.each([
  ['munros', 'Scotland'],
  ['wainwrights', 'England'],
  ['welsh-3000s', 'Wales'],
])('for the %s, the maps of %s come first', (listId, expectedCountry) => {
  const listCoveredLists = createListCoverage([listId]);
  const [[country]] = groupRegionsByCountry(regions, { listId, listCoveredLists });
  expect(country).toBe(expectedCountry);
});
