import fc from 'fast-check';
import { parseCsv, serializeCsv } from './csv';

test('a cell that looks like a formula is written as text', () => {
  expect(serializeCsv([['=1+1']])).toBe('\ufeff"\'=1+1"\r\n');
});

test('row numbers count the empty rows that are left out', () => {
  expect(parseCsv('a,b\n\n,\nc,d').map((row) => row.rowNumber)).toEqual([1, 4]);
});

test('a comma in the title does not hide the semicolons below it', () => {
  expect(parseCsv('Hills, 2019\nName;Metres\nTryfan;917,5')[2].cells).toEqual(['Tryfan', '917,5']);
});

test.each([
  ['a quoted word that starts a cell', 'a,"b" c\nd,e', ['"b" c', 'e']],
  ['a quotation mark that is not closed', 'a,"b\nd,e', ['"b', 'e']],
  ['an unclosed mark above a quoted cell', 'a,"b\nd,"e, f"', ['"b', 'e, f']],
  ['a space before a quoted cell', '"a", "b"\n"d", "e, f"', ['b', 'e, f']],
  ['ditto marks', 'a,"\nd,"', ['"', '"']],
])('reads %s', (description, text, expectedCells) => {
  expect(parseCsv(text).map(({ cells }) => cells[1])).toEqual(expectedCells);
});

test('any cell reads back as it was written', () => {
  const cells = fc.string({ unit: fc.constantFrom('a', '"', ',', '\n', ' ', '=', "'") });
  fc.assert(
    fc.property(fc.array(cells), (texts) => {
      const rows = [['a', 'b', 'c'], ...texts.map((text) => ['a', text, text])];
      expect(parseCsv(serializeCsv(rows)).map((row) => row.cells)).toEqual(rows);
    }),
  );
});
