import fc from 'fast-check';
import { sampleEachTurn } from '../test/support/sampleEachTurn';
import { CancelledError } from './async';
import {
  filterInSteps,
  findInSteps,
  mapInSteps,
  runInSlices,
  runToCompletion,
  sortInSteps,
} from './steps';

const createItems = (length) =>
  Array.from({ length }, (_, index) => ({ index, key: (index * length * 7919) % 101 }));
const getKey = (item) => item.key;
const hasEvenKey = (item) => item.key % 2 === 0;
const compareKeys = (a, b) => a.key - b.key;

test.each([
  ['map', mapInSteps, getKey],
  ['filter', filterInSteps, hasEvenKey],
  ['find', findInSteps, (item) => item.index > 450],
  ['sort', sortInSteps, compareKeys],
])('%s in steps gives the result of the array method', (methodName, createSteps, callback) => {
  fc.assert(
    fc.property(fc.nat(1500).map(createItems), (items) => {
      const actual = runToCompletion(createSteps(items, callback));
      expect(actual).toEqual([...items][methodName](callback));
    }),
    { numRuns: 15 },
  );
});

test('long work yields to the event loop', async () => {
  const samples = await sampleEachTurn(() => runInSlices(mapInSteps(createItems(1000), getKey)));
  expect(samples).not.toHaveLength(0);
});

test('work of one step never waits for a timer', async () => {
  const samples = await sampleEachTurn(() => runInSlices(mapInSteps(createItems(200), getKey)));
  expect(samples).toHaveLength(0);
});

test('aborted work stops at its next yield', async () => {
  const mapItem = jest.fn();
  const steps = mapInSteps(createItems(1000), mapItem);
  const result = sampleEachTurn(() => runInSlices(steps, { signal: AbortSignal.abort() }));
  await expect(result).rejects.toThrow(CancelledError);
  expect(mapItem).toHaveBeenCalledTimes(200);
});
