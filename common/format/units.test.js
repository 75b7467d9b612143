import { parseDecimal } from './parseNumber';
import { createUnitFormatters, formatDuration } from './units';

const metric = createUnitFormatters();
const imperial = createUnitFormatters({
  distance: 'mi',
  height: 'ft',
  weight: 'oz',
  temperature: 'F',
  windSpeed: 'km/h',
});

test.each([
  ['formatDistance', 250, '250 m', '273 yd'],
  ['formatDistance', 999.7, '1.0 km', '0.6 mi'],
  ['formatDistance', 1_609_344, '1,609 km', '1,000 mi'],
  ['formatHeight', 914.4, '914 m', '3,000 ft'],
  ['formatWeight', 1200, '1.20 kg', '2.65 lb'],
  ['formatTemperature', -0.2, '0°C', '32°F'],
  ['formatWindSpeed', 80, '50 mph', '80 km/h'],
  ['formatHeight', null, '–', '–'],
])('%s(%s) is "%s" or "%s"', (formatterName, value, expectedDefault, expectedAlternative) => {
  expect([metric, imperial].map((formatters) => formatters[formatterName](value))).toEqual([
    expectedDefault,
    expectedAlternative,
  ]);
});

test.each([
  [0, '0 min'],
  [3599, '1 h'],
  [19_200, '5 h 20 min'],
])('%i s is "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['1,345', 1345],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['1.345,5', 1345.5],
  ['1 345', 1345],
  ['-3', null],
  ['1e3', null],
  ['', null],
])('parseDecimal("%s") is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
