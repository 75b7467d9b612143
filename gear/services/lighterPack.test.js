import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { UserFacingError } from '../../common/errors';
import { parseCsv } from '../../common/format/csv';
import { createPickedFile } from '../../test/support/hillLog';
import { describeWithRealData, resolveDataPath } from '../../test/support/realData';
import { parseWeight, WEIGHT_UNIT_IDS } from './amounts';
import { parseCategory } from './categories';
import { createBlankItem, MAX_ITEM_COUNT } from './collections';
import { parseLighterPack, readLighterPackFile, serializeLighterPack } from './lighterPack';
import { getGearWeights } from './weights';

const HEADER = 'Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable';
const ROWS = 'Tent,Shelter,,1,1.25,kilogram,,,,\nSocks,Clothing,,2,60,gram,,,Worn,';
const CLEAN_FILE = `${HEADER}\n${ROWS}`;

test('reads an export', () => {
  expect(parseLighterPack(CLEAN_FILE)).toMatchObject([
    { name: 'Tent', category: 'shelter', weightG: 1250, quantity: 1, isWorn: false },
    { name: 'Socks', category: 'clothing', weightG: 60, quantity: 2, isWorn: true },
  ]);
});

test.each([
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replace('1.25', '1,250')],
  ['a title and empty rows', `Winter kit\n\n${HEADER}\n,,,\n${ROWS}\n\n`],
  ['upper-case headings', `${HEADER.toUpperCase()}\n${ROWS}`],
  ['no header', ROWS],
  ['a repeated header', CLEAN_FILE.replace('\nSocks', `\n${HEADER}\nSocks`)],
  ['a divider and a total', `${CLEAN_FILE}\n-----\nTotal,,,,1370,gram`],
  [
    'other columns, with units in the cells',
    'Weight,Item,Worn?,Quantity,Category\n1.25 kg,Tent,no,,Shelter\n60g,Socks,yes,2,Clothing',
  ],
])('a file with %s gives the same items', (title, text) => {
  expect(parseLighterPack(text)).toEqual(parseLighterPack(CLEAN_FILE));
});

test('takes the unit from the weight heading', () => {
  expect(parseLighterPack('Item,Weight (oz)\nStove,14')).toMatchObject([{ weightG: 397 }]);
});

test.each([
  [`${HEADER}\nTent,,,1,heavy,gram`, 'Row 2, “Tent”: Write the weight like'],
  [`${HEADER}\nTent,,,1,900,`, 'has no unit'],
  [`${HEADER}\nTent,,,1,2,stone`, '“stone” is not a unit'],
  [`${HEADER}\nTent,,,1,2,kg,,,maybe`, 'The worn column says “maybe”'],
  [`${HEADER}\n${'x'.repeat(301)},,,1,2,kg`, 'over 300 characters'],
  [HEADER + '\nPeg,,,1,9,g'.repeat(MAX_ITEM_COUNT + 1), 'up to 2,000 items'],
  [HEADER, 'no items'],
  ['Hill,Date\nTryfan,2020', 'no “Item Name” and “weight” columns'],
])('refusal %# names its cause', (text, expectedMessage) => {
  expect(() => parseLighterPack(text)).toThrow(expectedMessage);
});

test('refuses a large file without reading it', async () => {
  await expect(readLighterPackFile({ name: 'film.mp4', size: 1e9 })).rejects.toThrow('over 2 MB');
});

test('names the list after the file', async () => {
  const { name } = await readLighterPackFile(createPickedFile(CLEAN_FILE, 'Cape_Wrath.csv'));
  expect(name).toBe('Cape Wrath');
});

test('an exported name cannot run as a formula', () => {
  expect(serializeLighterPack([createBlankItem({ id: 'a', name: '=1+1' })])).toContain(`"'=1+1"`);
});

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZé9 ,;|\t\n"\'=-⛺') })
  .map((text) => text.trim());
const itemArbitrary = fc
  .tuple(
    fc.record({
      name: textArbitrary,
      description: textArbitrary,
      url: textArbitrary,
      price: textArbitrary,
      quantity: fc.nat(40).map((halves) => halves / 2),
      isWorn: fc.boolean(),
      isConsumable: fc.boolean(),
    }),
    textArbitrary.map(parseCategory),
    fc.nat(200_000),
    fc.constantFrom(...WEIGHT_UNIT_IDS),
  )
  .map(([fields, category, thousandths, unit]) => ({
    ...fields,
    ...category,
    ...parseWeight((thousandths / 1000).toFixed(4), unit),
  }));

test('any list survives an export and an import', () => {
  fc.assert(
    fc.property(fc.array(itemArbitrary, { minLength: 1 }), (items) => {
      expect(parseLighterPack(serializeLighterPack(items))).toMatchObject(items);
    }),
  );
});

test('any rows give storable items or a UserFacingError', () => {
  const cellArbitrary = fc.oneof(textArbitrary, fc.constantFrom('', '1', '2,5', 'g', 'oz', 'Worn'));
  fc.assert(
    fc.property(fc.array(fc.array(cellArbitrary), { maxLength: 2 }), (rows) => {
      try {
        return parseLighterPack([HEADER, ...rows].join('\n')).every(createBlankItem);
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
  );
});

describeWithRealData('a real export', () => {
  const readExport = () => readFileSync(resolveDataPath('gear/tgo-challenge.csv'), 'utf8');
  const listCells = (text) => parseCsv(text).map(({ cells }) => cells.map((cell) => cell.trim()));

  test('has 109 items that total 13,666 g', () => {
    const items = parseLighterPack(readExport());
    expect([items.length, getGearWeights(items).totalG]).toEqual([109, 13_666]);
  });

  test('is exported with the same cells', () => {
    expect(listCells(serializeLighterPack(parseLighterPack(readExport())))).toEqual(
      listCells(readExport()),
    );
  });
});
