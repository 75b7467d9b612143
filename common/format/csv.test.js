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
