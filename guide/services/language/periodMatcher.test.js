import { openHillLog } from '../../../test/support/hillLog';
import { tokenize } from './tokenize';

const THURSDAY = '2027-01-07';

async function readPeriod(text, tense, today = THURSDAY) {
  const { database } = await openHillLog();
  const tokens = tokenize(text, { database, today });
  expect(tokens.map(({ type }) => type)).toEqual(['period']);
  return tokens[0].value[tense];
}

test.each([
  ['4/5/19', '2019-05-04', '2019-05-04'],
  ['4-5-2019', '2019-05-04', '2019-05-04'],
  ['2019-05-04', '2019-05-04', '2019-05-04'],
  ['May 4th, 2019', '2019-05-04', '2019-05-04'],
  ['29 Feb', '2024-02-29', '2024-02-29'],
  ['Saturday', '2027-01-02', '2027-01-02'],
  ['last Thursday', '2026-12-31', '2026-12-31'],
  ['last week', '2026-12-28', '2027-01-03'],
  ['the past week', '2027-01-01', '2027-01-07'],
  ['last January', '2026-01-01', '2026-01-31'],
  ['two months ago', '2026-11-01', '2026-11-30'],
  ['November to February 2024', '2023-11-01', '2024-02-29'],
  ['1-5 June 2026', '2026-06-01', '2026-06-05'],
  ['2020-2023', '2020-01-01', '2023-12-31'],
  ['last winter', '2025-12-01', '2026-02-28'],
  ['Good Friday 2025', '2025-04-18', '2025-04-18'],
  ['since March', '2026-03-01', THURSDAY],
])('in the log, "%s" is %s to %s', async (text, from, to) => {
  expect(await readPeriod(text, 'past')).toEqual({ from, to });
});

test.each([
  ['Saturday', '2027-01-09', '2027-01-09'],
  ['the weekend', '2027-01-09', '2027-01-10'],
  ['12/1', '2027-01-12', '2027-01-12'],
  ['the next 3 days', THURSDAY, '2027-01-09'],
])('in a plan, "%s" is %s to %s', async (text, from, to) => {
  expect(await readPeriod(text, 'future')).toEqual({ from, to });
});

test('"last month" on 31 March is February', async () => {
  expect(await readPeriod('last month', 'past', '2027-03-31')).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});
