import { format } from 'date-fns/format';
import fc from 'fast-check';
import { toBritishDay } from './dates';
import { parsePastDate } from './parseDate';

const today = '2027-01-08';

test.each([
  ['3rd of May 2019', '2019-05-03'],
  ['Fri 3 Sept 2019', '2019-09-03'],
  ['43588', '2019-05-03'],
  ['3/5/98', '1998-05-03'],
  ['2019-05-03T23:30:00Z', '2019-05-04'],
  ['May 2019', '2019-05'],
  ['May-19', '2019-05'],
  ['05/2019', '2019-05'],
  [' 2019 ', '2019'],
  ["May '19", '2019-05'],
  ['c.1985', '1985'],
  ['Summer 1998', '1998'],
  ['1998?', '1998'],
  ['2019-05-03 b', '2019-05-03'],
  ['2001-06-00', '2001-06'],
  ['2001-00-00', '2001'],
  ['2027', '2027'],
  ['8/1/2027', today],
  ['', null],
])('"%s" is %s', (text, expectedDate) => {
  expect(parsePastDate(text, { today })).toEqual({ date: expectedDate });
});

test.each([
  '29/2/2019',
  '5/23/2019',
  '3 May',
  'May 19',
  '1345',
  'soon',
  '0/5/2019',
  '3 Mayhem 2019',
])('"%s" is not a date', (text) => {
  expect(parsePastDate(text, { today }).error).toContain('not a date');
});

test.each(['9/1/2027', 'Feb 2027', '2028', '1/6/28'])('"%s" is in the future', (text) => {
  expect(parsePastDate(text, { today }).error).toContain('future');
});

test('any past day reads back from its common spellings', () => {
  const dayArbitrary = fc.date({
    min: new Date(1950, 0),
    max: new Date(2026, 11),
    noInvalidDate: true,
  });
  const patternArbitrary = fc.constantFrom(
    'd/M/yyyy',
    'dd.MM.yy',
    'dd-MMM-yyyy',
    'EEEE, do MMMM yyyy',
    'MMMM d, yyyy',
    'yyyyMMdd',
    'yyyy/MM/dd HH:mm:ss',
    "yyyy-MM-dd'T'HH:mm",
  );
  fc.assert(
    fc.property(dayArbitrary, patternArbitrary, (day, pattern) => {
      expect(parsePastDate(format(day, pattern), { today })).toEqual({
        date: format(day, 'yyyy-MM-dd'),
      });
    }),
  );
});

test.each([
  ['2026-06-30T23:30:00Z', '2026-07-01'],
  ['2026-12-31T23:30:00Z', '2026-12-31'],
])('the British day at %s is %s', (time, expectedDay) => {
  expect(toBritishDay(Date.parse(time))).toBe(expectedDay);
});
