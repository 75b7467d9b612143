import {
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  METRES_PER_FOOT,
  METRES_PER_MILE,
} from '../../../common/format/units';
import { applyRules, compileRules } from './words';

const NUMBER = '(\\d+(?:\\.\\d+)?|one|an?(?= hour| miles))';
const UNIT = '(?: (metres|feet|km|miles|hours?|minutes))?';
const ABOVE =
  'over|above|exceeding|exceeded|exceeds?|(?:over|above) or (?:under|below)|in excess of|upwards of|(?:more|higher|taller|bigger|greater|longer|further) than';
const BELOW =
  '(?:dont|doesnt|do not|fail to) (?:reach|make)|under|below|sub|(?:less|lower|smaller|shorter|fewer) than';
const AT_MOST =
  'nothing (?:over|above)|(?:without|not) going over|at most|up to|within|inside|max|maximum(?: of)?|no (?:more|longer|higher|further) than';
const HILL_NOUN =
  '(?:munros|wainwrights|corbetts|grahams|marilyns|hewitts|nuttalls|birketts|hills|fells|mountains|summits|peaks|ascents)';
const EMERGENCY_NUMBER = `(?:999|112)\\b(?! ${HILL_NOUN})`;
const YEAR_PATTERN = /^(19\d\d|20(?!00)\d\d)$/;
const SUFFIX = '(?: (?:high|tall|long|away|in height|mark))?';
// Bounds are inclusive, so a strict comparison moves its limit by this much.
const STRICT_MARGIN = 1e-6;
const MIN_UNITLESS_HEIGHT = 100;
const SHORT_WALK_HOURS = '4';
const SMALL_HILL_HEIGHT_M = '600';
const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: GRAMS_PER_OUNCE, lb: GRAMS_PER_POUND };
const MAX_HEIGHT_M = 1400;

/** Each unit's token type, and its size in metres, seconds or items. */
const UNITS = {
  metres: { type: 'heightBound', size: 1, symbol: ' m' },
  feet: { type: 'heightBound', size: METRES_PER_FOOT, symbol: ' ft' },
  km: { type: 'distanceBound', size: 1000, symbol: ' km' },
  miles: { type: 'distanceBound', size: METRES_PER_MILE, symbol: ' mi' },
  hour: { type: 'durationBound', size: 3600, symbol: ' h' },
  hours: { type: 'durationBound', size: 3600, symbol: ' h' },
  minutes: { type: 'durationBound', size: 60, symbol: ' min' },
  items: { type: 'countBound', size: 1, symbol: '' },
};
const COMPARISONS = {
  above: (limit, text) => ({ min: limit + STRICT_MARGIN, label: `over ${text}` }),
  below: (limit, text) => ({ max: limit - STRICT_MARGIN, label: `under ${text}` }),
  exactly: (limit, text) => ({ min: limit - 0.5, max: limit + 0.5, label: `of ${text}` }),
  atLeast: (limit, text) => ({ min: limit, label: `of ${text} or more` }),
  atMost: (limit, text) => ({ max: limit, label: `of up to ${text}` }),
};

const parseAmount = (text) => (/^\d/.test(text) ? Number(text) : 1);

function inferUnitName(amount) {
  if (amount < MIN_UNITLESS_HEIGHT) {
    return 'items';
  }
  return amount > MAX_HEIGHT_M ? 'feet' : 'metres';
}

function createBound(comparison, [amountText, typedUnitName]) {
  if (!typedUnitName && YEAR_PATTERN.test(amountText)) {
    return null;
  }
  const amount = parseAmount(amountText);
  const unitName = typedUnitName ?? inferUnitName(amount);
  const { type, size, symbol } = UNITS[unitName];
  return [
    {
      type,
      value: {
        ...COMPARISONS[comparison](amount * size, amount + symbol),
        unitName,
        limit: amount * size,
      },
    },
  ];
}

export const createSmallHillBound = () => createBound('below', [SMALL_HILL_HEIGHT_M, 'metres']);

function createRange([lowText, lowUnitName, highText, unitName = lowUnitName]) {
  const [low] = createBound('atLeast', [lowText, unitName]) ?? [];
  const [high] = createBound('atMost', [highText, unitName]) ?? [];
  if (!low || low.type !== high?.type) {
    return null;
  }
  const label = `of ${lowText} to ${highText}${UNITS[high.value.unitName].symbol}`;
  return [{ type: low.type, value: { ...low.value, ...high.value, label } }];
}

/** "1000 m peaks" sets a minimum, "1085 m" one height, and "a 5 hour walk" a maximum. */
function createImpliedBound([amountText, unitName]) {
  const heightComparison = amountText.endsWith('0') ? 'atLeast' : 'exactly';
  const comparison = UNITS[unitName]?.type === 'heightBound' ? heightComparison : 'atMost';
  return (
    unitName &&
    !YEAR_PATTERN.test(amountText) && [
      ...createBound(comparison, [amountText, unitName]),
      { type: 'impliedBound' },
    ]
  );
}

function createWeightBound(comparison, amount, unitName) {
  const value = COMPARISONS[comparison](amount * GRAMS_PER_UNIT[unitName], `${amount} ${unitName}`);
  return [{ type: 'weightBound', value }];
}

function createClock([hourText, minuteText = 0, meridiem]) {
  const hour = parseAmount(hourText);
  // With no am or pm, "at 2" is in the afternoon and "at 6" in the morning.
  const isAfternoon = meridiem ? meridiem === 'pm' : hour < 5 && !hourText.startsWith('0');
  const hours = (meridiem ? hour % 12 : hour) + (isAfternoon ? 12 : 0);
  const minutes = Number(minuteText);
  return hour < 24 && minutes < 60 && [{ type: 'clock', value: { hours, minutes, hourCount: 1 } }];
}

const DAY_PART_START_HOURS = { morning: 6, afternoon: 12, evening: 18, night: 18 };

export const createDayPart = (name) => ({
  type: 'dayPart',
  value: { hours: DAY_PART_START_HOURS[name], minutes: 0, hourCount: 6 },
});

const createPercentage = (value) => [{ type: 'percentage', value }];
const createExactCount = (count) => [
  { type: 'countBound', value: { min: count, max: count, label: `exactly ${count}` } },
  { type: 'times' },
];

const RULES = compileRules([
  [
    `(?:(${ABOVE}|heavier than)|${BELOW}|lighter than) ${NUMBER} (g|kg|oz|lb)`,
    ([above, amountText, unitName]) =>
      createWeightBound(above ? 'above' : 'below', parseAmount(amountText), unitName),
  ],
  [
    'p (\\d{2,3})s?',
    ([drop]) => [
      { ...createBound('atLeast', [drop, 'metres'])[0], type: 'dropBound' },
      { type: 'hillNoun' },
    ],
  ],
  ['(?:a |my )?2th round', () => [...createBound('atLeast', ['2']), { type: 'times' }]],
  ['day ([1-9]|one)', ([day]) => [{ type: 'routeDay', value: parseAmount(day) }]],
  [
    `(?:(${ABOVE}|top|reach|hit)|${BELOW}) (?:minus )?\\d+ (mph|kph|kmh|degrees|c)`,
    ([above, unitName]) =>
      [
        'weather',
        /^(degrees|c)$/.test(unitName) ? 'temperature' : 'wind',
        above ? 'aboveLimit' : 'belowLimit',
      ].map((type) => ({ type })),
  ],
  [
    `from (\\d{1,3}) to (\\d{2,3})(?= ${HILL_NOUN})`,
    (positions) => positions.map((position) => ({ type: 'ordinal', value: Number(position) })),
  ],
  ['something (?:small|low|wee)', () => [...createSmallHillBound(), { type: 'suggest' }]],
  // "Over 100 Munros" is a count, where "Munros over 1000" is a height.
  [
    `(?:${ABOVE}|at least|up to) (\\d{3})(?= ${HILL_NOUN})`,
    ([count]) => [{ type: 'number', value: Number(count) }],
  ],
  [`(?:${ABOVE}) ${NUMBER}${UNIT}${SUFFIX}`, (groups) => createBound('above', groups)],
  [`(?:${BELOW}) ${NUMBER}${UNIT}${SUFFIX}`, (groups) => createBound('below', groups)],
  [
    `(?:at least|minimum(?: of)?) ${NUMBER}${UNIT}${SUFFIX}`,
    (groups) => createBound('atLeast', groups),
  ],
  [`(?:${AT_MOST}) ${NUMBER}${UNIT}${SUFFIX}`, (groups) => createBound('atMost', groups)],
  [
    `${NUMBER}${UNIT} (?:plus|(?:or|and) (?:more|over|above|higher|longer|up))`,
    (groups) => createBound('atLeast', groups),
  ],
  [`${NUMBER} or more${UNIT}`, (groups) => createBound('atLeast', groups)],
  [
    `${NUMBER}${UNIT} (?:max|(?:or|and) (?:less|under|below|lower|fewer))`,
    (groups) => createBound('atMost', groups),
  ],
  [
    `(?!(?:999|112) \\w+ (?:999|112))(?:between |from )?${NUMBER}${UNIT} (?:and|to|or) ${NUMBER}${UNIT}${SUFFIX}`,
    createRange,
  ],
  [`${NUMBER}${UNIT}${SUFFIX}`, createImpliedBound],
  [
    '([1-4]000)(?:ers|s| footers?)',
    ([amount]) => [...createBound('atLeast', [amount]), { type: 'hillNoun' }, { type: 'plural' }],
  ],
  [
    'more than (once|twice)',
    ([word]) => [...createBound('above', [word === 'once' ? '1' : '2']), { type: 'times' }],
  ],
  [
    'at least twice|twice or more|multiple times',
    () => [...createBound('atLeast', ['2']), { type: 'times' }],
  ],
  [`first time(?= ${HILL_NOUN})`, () => [{ type: 'new' }]],
  [
    '(once|twice)(?! (?:more|again|i|we|ive))',
    ([word]) => createExactCount(word === 'once' ? 1 : 2),
  ],
  ['(\\d+) times or more', ([count]) => [...createBound('atLeast', [count]), { type: 'times' }]],
  ['(\\d+) times', ([count]) => createExactCount(Number(count))],
  ['(\\d+) (?:percent|per cent)', ([amount]) => createPercentage(Number(amount))],
  ['(?:half ?way|half)(?: point| mark| round)?', () => createPercentage(50)],
  [
    'half (?:a )?day|short(?= walks?| routes?| day)',
    () => createBound('atMost', [SHORT_WALK_HOURS, 'hours']),
  ],
  [
    '(?:small|wee|little|low|short)(?= (?:hills?|fells?|wainwrights?|marilyns?)\\b(?! than))',
    () => createSmallHillBound(),
  ],
  [
    '(a|one|2) (?:3th|thirds)(?: of the way)?(?= of| through|$)',
    ([count]) => createPercentage(count === '2' ? 66.6 : 33.3),
  ],
  ['(?:till|until|til) (\\d\\d?)(?= today| tonight| tomorrow)', createClock],
  ['(a|3) quarters?(?: of the way)?', ([count]) => createPercentage(count === 'a' ? 25 : 75)],
  ['(?:at |by |around |about )?(\\d\\d?)(?:[:.](\\d\\d))? (am|pm)', createClock],
  ['(?:at |by |around |about )?(\\d\\d?)[:.](\\d\\d)', createClock],
  ['at ([01]\\d)([0-5]\\d)', createClock],
  ['(?:at |by |around )?(\\d\\d?|one) oclock', createClock],
  ['at (?:about |around )?(\\d\\d?|one)', createClock],
  ['by ([1-7])$', ([hour]) => createClock([hour, 0, 'pm'])],
  ['(?:at )?half (?:past )?(\\d\\d?)', ([hour]) => createClock([hour, 30])],
  ['(?:at |around )?(?:noon|midday|lunchtime)', () => createClock(['12'])],
  ['(?:in the |at )?(morning|afternoon|evening|night)', ([name]) => [createDayPart(name)]],
  ['top (\\d{1,3})', ([count]) => [{ type: 'number', value: Number(count) }, { type: 'top' }]],
  ['next(?= (?:nearest|closest|highest|tallest|lowest))', () => [{ type: 'ordinal', value: 2 }]],
  ['([1-9]\\d*)th', ([position]) => [{ type: 'ordinal', value: Number(position) }]],
  [
    `(?!${EMERGENCY_NUMBER})([1-9]\\d{0,2}|1[0-8]\\d\\d)`,
    ([count]) => [{ type: 'number', value: Number(count) }],
  ],
]);

/** Bounds, counts, ordinals and clock times at the start of `text`. Each `value` is its tokens. */
export const matchQuantities = (text) => applyRules(RULES, text);
