import { parseWeight } from './amounts';
import { parseCategory } from './categories';
import { createBlankItem } from './collections';
import { applyRowOrder, buildItemRows } from './itemRows';
import { getGearWeights, getPackingProgress } from './weights';

const createItem = (fields) => createBlankItem({ id: 'item', weightG: 100, ...fields });

test.each([
  ['a carried item is base weight', { quantity: 2 }, { totalG: 200, baseG: 200 }],
  ['quantity 0 weighs nothing', { quantity: 0, isWorn: true }, { totalG: 0, wornG: 0, baseG: 0 }],
  [
    'the spares of a worn item are carried',
    { quantity: 3, isWorn: true },
    { wornG: 100, baseG: 200, packG: 200 },
  ],
  [
    'a consumable is carried but is not base weight',
    { isConsumable: true },
    { consumableG: 100, packG: 100, baseG: 0 },
  ],
  [
    'a worn consumable is counted once',
    { isWorn: true, isConsumable: true },
    { wornG: 100, consumableG: 0, baseG: 0 },
  ],
  ['fractions of a gram add up', { quantity: 30, ...parseWeight('0.4', 'g') }, { totalG: 12 }],
])('%s', (title, fields, expected) => {
  expect(getGearWeights([createItem(fields)])).toMatchObject(expected);
});

test('imported categories join a standard one or keep their own heading', () => {
  const items = [
    'Electronics',
    'Kitchen',
    'FOOD',
    'Sleep System',
    'Food & water',
    'Waterproofs',
    '',
  ].map((text) => createItem(parseCategory(text)));
  const totals = getGearWeights(items).categories.map(
    ({ category, weightG }) => `${category.label} ${weightG}`,
  );
  expect(totals).toEqual([
    'Sleep 100',
    'Clothing 100',
    'Food 200',
    'Other 100',
    'Electronics 100',
    'Food & water 100',
  ]);
});

test('an item that is not taken does not need packing', () => {
  const items = [createItem({ isPacked: true }), createItem({ quantity: 0 })];
  expect(getPackingProgress(items)).toEqual({ packedCount: 1, itemCount: 1 });
});

describe('applyRowOrder', () => {
  const tent = createItem({ id: 'tent', category: 'shelter' });
  const mat = createItem({ id: 'mat', ...parseCategory('Sleep System') });
  const [shelterHeading, tentRow, sleepHeading, matRow] = buildItemRows([tent, mat]);

  test('files an item under the heading above it', () => {
    const rows = [shelterHeading, sleepHeading, matRow, tentRow];
    expect(applyRowOrder([tent, mat], rows)).toEqual([mat, { ...tent, category: 'sleep' }]);
  });

  test('keeps an item that was added during the drag', () => {
    expect(applyRowOrder([mat, tent], [shelterHeading, tentRow])).toEqual([tent, mat]);
  });
});
