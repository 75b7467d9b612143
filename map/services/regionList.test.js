import { getAllHills, getListHills } from '../../hills/services/hillTable';
import { createTestPack } from '../../test/support/regionPacks';
import { isPointInAnyBox } from './boxes';
import { REGION_DEFINITIONS } from './regionDefinitions';
import { findRegionToOffer, listRegions } from './regionList';

const FAIRFIELD = { lat: 54.497, lon: -2.9916 };

function getOfferedId(point, { installedPacks = [], cataloguePacks = [] } = {}) {
  const cataloguePacksById = new Map(cataloguePacks.map((pack) => [pack.id, pack]));
  const regions = listRegions({ installedPacks, cataloguePacksById, getTransfer: () => null });
  return findRegionToOffer(regions, point)?.id ?? null;
}

function listUncoveredNames(hills) {
  const boxes = REGION_DEFINITIONS.map(({ bbox }) => bbox);
  return hills.filter((hill) => !isPointInAnyBox(hill, boxes)).map(({ name }) => name);
}

test('the regions cover every hill of 600 m or more', () => {
  expect(listUncoveredNames(getAllHills().filter(({ heightM }) => heightM >= 600))).toEqual([]);
});

test.each(['wainwrights', 'birketts', 'ethels'])('the regions cover all the %s', (listId) => {
  expect(listUncoveredNames(getListHills(listId))).toEqual([]);
});

test.each([
  ['Snowdon', { lat: 53.0685, lon: -4.0762 }, 'snowdonia'],
  ['Ben Lomond, which is also near the edge of Argyll', { lat: 56.19, lon: -4.69 }, 'loch-lomond'],
  ['London', { lat: 51.5, lon: -0.1 }, null],
])('the offer at %s needs no catalogue', (name, point, expectedId) => {
  expect(getOfferedId(point)).toBe(expectedId);
});

test('nothing is offered where a pack is installed', () => {
  expect(getOfferedId(FAIRFIELD, { installedPacks: [createTestPack().manifest] })).toBeNull();
});

test('a real pack is offered before an invented one', () => {
  const cataloguePacks = [
    createTestPack({ id: 'practice', isInvented: true }).manifest,
    createTestPack().manifest,
  ];
  expect(getOfferedId(FAIRFIELD, { cataloguePacks })).toBe('lake-district');
});
