import { parseWalkForm, toFigureTexts } from './walkForm';

const IMPERIAL = { distance: 'mi', height: 'ft' };
const BLANK_VALUES = {
  name: '',
  notes: '',
  date: '3/5/2019',
  hillIds: ['2521'],
  ...toFigureTexts({}, IMPERIAL),
};

const parseValues = (values, hasTrack = false) =>
  parseWalkForm({ ...BLANK_VALUES, ...values }, { units: IMPERIAL, hasTrack });

test('converts figures from the walker’s units', () => {
  expect(
    parseValues({ distance: '2,5', ascent: '1,000', hours: '1.5', minutes: '5' }).fields,
  ).toMatchObject({
    distanceM: 4023.36,
    ascentM: 304.8,
    durationS: 5700,
  });
});

test('shows stored figures as they were typed', () => {
  const texts = { distance: '12.25', ascent: '3209', hours: '7', minutes: '5' };
  expect(toFigureTexts(parseValues(texts).fields, IMPERIAL)).toEqual(texts);
});

test('stores blank figures as unknown', () => {
  expect(parseValues({}).fields).toMatchObject({ distanceM: null, ascentM: null, durationS: null });
});

test('leaves the figures of a walk with a track alone', () => {
  expect(parseValues({ distance: '1' }, true).fields).not.toHaveProperty('distanceM');
});

test.each([
  ['distance', 'far'],
  ['distance', '-3'],
  ['ascent', '9999999'],
  ['date', '1/1/2999'],
  ['hillIds', []],
])('refuses %s of %j', (key, value) => {
  expect(Object.keys(parseValues({ [key]: value }).errors)).toEqual([key]);
});
