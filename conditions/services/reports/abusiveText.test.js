import { getAllHills } from '../../../hills/services/hillTable';
import { isAbusiveText } from './abusiveText';

test.each(['Fuck off', 'fuuuck', 'sh1t', 'you wanker'])('"%s" is abusive', (text) => {
  expect(isAbusiveText(text)).toBe(true);
});

test.each([
  'Follow the dyke from the A55 to the pass, then a sparse, coarse, prickly slope.',
  'Scattered snow in Cumbria, Assynt, Annalong, Sussex, Scunthorpe and Penistone.',
])('"%s" is not abusive', (text) => {
  expect(isAbusiveText(text)).toBe(false);
});

test('no hill name is abusive', () => {
  const names = getAllHills().map((hill) => hill.name);
  expect(names.filter(isAbusiveText)).toEqual([]);
});

test('no number of up to four digits is abusive', () => {
  const numbers = Array.from({ length: 10_000 }, (_, number) => String(number));
  expect(numbers.filter(isAbusiveText)).toEqual([]);
});
