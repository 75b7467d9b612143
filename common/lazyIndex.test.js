import { createLazyIndex } from './lazyIndex';

function* buildNumbers() {
  const numbers = [];
  for (const number of [1, 2, 3]) {
    numbers.push(number);
    yield;
  }
  return numbers;
}

const createExpiredTimeSlicer = () => ({
  isYieldDue: () => true,
  yieldToEventLoop: jest.fn(async () => {}),
});

test('getIndex builds the index once', () => {
  const { getIndex } = createLazyIndex(buildNumbers);
  expect(getIndex()).toBe(getIndex());
});

test('prepareIndex yields to the event loop after each step that ends a time slice', async () => {
  const timeSlicer = createExpiredTimeSlicer();
  await createLazyIndex(buildNumbers).prepareIndex(timeSlicer);
  expect(timeSlicer.yieldToEventLoop).toHaveBeenCalledTimes(4);
});

test('getIndex completes an index that is partly prepared', async () => {
  const { getIndex, prepareIndex } = createLazyIndex(buildNumbers);
  const preparation = prepareIndex(createExpiredTimeSlicer());
  const index = getIndex();
  await preparation;
  expect([index, getIndex()]).toEqual([
    [1, 2, 3],
    [1, 2, 3],
  ]);
});
