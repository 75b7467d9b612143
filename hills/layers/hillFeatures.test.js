import { runToCompletion } from '../../common/steps';
import { HILL_COUNT } from '../services/hillTable';
import { createHillFeatures } from './hillFeatures';

const BEN_NEVIS_ID = '278';
const isBagged = (hillId) => hillId === BEN_NEVIS_ID;

const listProperties = (options) =>
  runToCompletion(createHillFeatures({ isBagged, ...options })).features.map(
    ({ properties }) => properties,
  );

test.each([
  ['all', 282],
  ['remaining', 281],
  ['bagged', 1],
])('status %s draws %i Munros', (status, expectedCount) => {
  expect(listProperties({ listIds: ['munros'], status })).toHaveLength(expectedCount);
});

test('a hill on two lists is drawn once', () => {
  expect(listProperties({ listIds: ['munros', 'county-tops'], status: 'bagged' })).toMatchObject([
    { name: 'Ben Nevis' },
  ]);
});

test('the best-known hill ranks first, whichever list it is on', () => {
  expect(listProperties({ listIds: ['donalds', 'munros'] })[0]).toMatchObject({
    name: 'Ben Nevis',
    rank: 0,
  });
});

test('listIds of null draws every hill', () => {
  expect(listProperties({ listIds: null }).length).toBe(HILL_COUNT);
});
