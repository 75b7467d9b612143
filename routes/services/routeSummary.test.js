import { offsetPoint } from '../../common/geo/distance';
import { getHill } from '../../hills/services/hillTable';
import { findRouteSummits } from './routeSummary';

const FAIRFIELD_ID = '2521';
const INACCESSIBLE_PINNACLE_ID = '1240';

function listSummitsPassing(hillId, northM) {
  const points = [-300, 300].map((eastM) => offsetPoint(getHill(hillId), { eastM, northM }));
  return findRouteSummits(points).map((summit) => summit.hillId);
}

test('a summit 45 m from the middle of a step is reached', () => {
  expect(listSummitsPassing(FAIRFIELD_ID, 45)).toContain(FAIRFIELD_ID);
});

test('a summit 55 m from the line is not reached', () => {
  expect(listSummitsPassing(FAIRFIELD_ID, 55)).not.toContain(FAIRFIELD_ID);
});

test('a top that needs a rock climb is never counted', () => {
  expect(listSummitsPassing(INACCESSIBLE_PINNACLE_ID, 0)).not.toContain(INACCESSIBLE_PINNACLE_ID);
});
