import { getHill } from '../../../hills/services/hillTable';
import { truncateDate } from '../calendar';
import { getDarkPeriod } from './darkness';
import {
  countDistinct,
  countDistinctInGroup,
  findBestWalk,
  findStreak,
  sumWalks,
} from './measures';

/**
 * @typedef {object} BadgeRule
 * @property {string} id also the id of its badge, so every device awards the same record
 * @property {'distance'|'elevation'|'streak'|'hidden'} kind
 * @property {string} name
 * @property {string} description
 * @property {string} emblem a key of the artwork's emblems
 * @property {number} threshold
 * @property {import('./measures').Measure} measure
 * @property {string} [unit] of the threshold, for `formatAmount`; hidden rules show no progress
 * @property {'week'|'month'} [streakUnit]
 */

const SERIES = {
  distance: { kind: 'distance', unit: 'distance', measure: sumWalks('distanceM') },
  elevation: { kind: 'elevation', unit: 'height', measure: sumWalks('ascentM') },
  weeks: { kind: 'streak', unit: 'weeks', streakUnit: 'week', measure: findStreak('week') },
  months: { kind: 'streak', unit: 'months', streakUnit: 'month', measure: findStreak('month') },
};

// Each row: threshold, name, emblem, description.
const ROWS_BY_SERIES = {
  distance: [
    [50_000, 'Boots Broken In', 'boot', 'Far enough for the blisters to stop.'],
    [154_000, 'West Highland Way', 'signpost', 'As far as Milngavie to Fort William.'],
    [285_000, 'Offa’s Dyke', 'flag', 'As far as Chepstow to Prestatyn.'],
    [431_000, 'Pennine Way', 'acorn', 'As far as Edale to Kirk Yetholm.'],
    [864_000, 'Length of Scotland', 'range', 'As far as Kirk Yetholm to Cape Wrath.'],
    [1_014_000, 'Coast Path', 'waves', 'As far as Minehead to Poole, by the sea.'],
    [1_900_000, 'End to End', 'compass', 'As far as Land’s End to John o’ Groats on foot.'],
    [4_265_000, 'Pacific Crest', 'pine', 'As far as Mexico to Canada.'],
    [10_000_000, 'Pole to Equator', 'globe', 'A quarter of the way round the world.'],
  ],
  elevation: [
    [1609, 'Vertical Mile', 'cairn', 'Your climbs add up to a mile.'],
    [4806, 'Mont Blanc', 'peak', 'Your climbs add up to the top of the Alps.'],
    [8849, 'Everest', 'flag', 'Your climbs add up to the top of the world.'],
    [11_000, 'Cruising Altitude', 'sun', 'Your climbs add up to an airliner’s height.'],
    [21_900, 'Olympus Mons', 'planet', 'Your climbs add up to the highest hill on Mars.'],
    [50_000, 'Stratosphere', 'balloon', 'Your climbs have left the weather balloons behind.'],
    [100_000, 'Edge of Space', 'star', 'Your climbs add up to the Kármán line.'],
    [200_000, 'Northern Lights', 'waves', 'Your climbs have taken you up into the aurora.'],
    [400_000, 'In Orbit', 'rocket', 'Your climbs have reached the space station.'],
  ],
  weeks: [
    [4, 'Habit Forming', 'flame', 'Out every week, four weeks running.'],
    [12, 'Hill Fit', 'bolt', 'Out every week for a whole season.'],
    [26, 'Rain or Shine', 'rain', 'Out every week for half a year.'],
    [52, 'Never Indoors', 'tent', 'Out every week for a year.'],
  ],
  months: [
    [3, 'Regular', 'calendar', 'Out every month, three months running.'],
    [6, 'Stalwart', 'boot', 'Out every month for half a year.'],
    [12, 'Round the Sun', 'sun', 'Out every month for a year.'],
    [36, 'Evergreen', 'pine', 'Out every month for three years.'],
    [120, 'Old as the Hills', 'peak', 'Out every month for ten years.'],
  ],
};

const requireAscent = (isMatch) => ({ threshold: 1, measure: countDistinct(isMatch) });
const requireDay = (monthAndDay) => requireAscent(({ date }) => date?.endsWith(monthAndDay));
const requireDistinct = (threshold, getKey) => ({ threshold, measure: countDistinct(getKey) });
const requireHills = (...hillIds) =>
  requireDistinct(hillIds.length, ({ hillId }) => hillIds.includes(hillId) && hillId);

// The hill table files every small island under one of a few placeholder names.
function getIslandKey({ hillId }) {
  const island = getHill(hillId)?.island;
  return island?.includes('Tump island') ? hillId : island;
}

const hasTrigPoint = (hillId) => getHill(hillId)?.feature.includes('trig point');
const getHillId = (ascent) => ascent.hillId;

// Each row: name, emblem, description, condition.
const HIDDEN_ROWS_BY_ID = {
  firstFoot: ['First Foot', 'firework', 'A summit on New Year’s Day.', requireDay('-01-01')],
  christmas: ['Mince Pie Summit', 'pine', 'A summit on Christmas Day.', requireDay('-12-25')],
  midsummer: ['Longest Day', 'sun', 'A summit on 21 June.', requireDay('-06-21')],
  castleCrag: [
    'Small but Mighty',
    'acorn',
    'Castle Crag, the only Wainwright under 1,000 ft.',
    requireHills('2510'),
  ],
  leapDay: ['Giant Leap', 'calendar', 'A summit on 29 February.', requireDay('-02-29')],
  dawn: [
    'Dawn Patrol',
    'sunrise',
    'On a summit before sunrise.',
    requireAscent((ascent) => getDarkPeriod(ascent) === 'morning'),
  ],
  dusk: [
    'Head Torch Home',
    'moon',
    'On a summit after sunset.',
    requireAscent((ascent) => getDarkPeriod(ascent) === 'evening'),
  ],
  threePeaks: [
    'Three Peaks',
    'range',
    'The highest hills of Scotland, England and Wales.',
    requireHills('278', '2359', '1963'),
  ],
  pinnacle: [
    'Accessible After All',
    'pinnacle',
    'The Inaccessible Pinnacle, climbed.',
    requireHills('1240'),
  ],
  topAndTail: [
    'Top and Tail',
    'compass',
    'The most northerly Munro and the most southerly.',
    requireHills('1123', '32'),
  ],
  fourThousanders: [
    'Thin Air',
    'snowflake',
    'All nine Munros over 4,000 ft.',
    requireHills('278', '279', '281', '282', '518', '519', '521', '523', '525'),
  ],
  islands: [
    'Island Hopper',
    'boat',
    'Summits on five offshore islands.',
    requireDistinct(5, getIslandKey),
  ],
  trigPoints: [
    'Pillar of Society',
    'trig',
    'Fifty summits with a trig point.',
    requireDistinct(50, ({ hillId }) => hasTrigPoint(hillId) && hillId),
  ],
  allMonths: [
    'All Seasons',
    'rain',
    'A summit in every month of the calendar.',
    requireDistinct(12, ({ date }) => date?.slice(5, 7)),
  ],
  oldFriend: [
    'Old Friend',
    'heart',
    'The same hill on ten different dates.',
    { threshold: 10, measure: countDistinctInGroup(getHillId, (ascent) => ascent.date) },
  ],
  bigRound: [
    'Just One More',
    'cairn',
    'Ten summits in one day.',
    {
      threshold: 10,
      measure: countDistinctInGroup(({ date }) => truncateDate(date, 'day'), getHillId),
    },
  ],
  marathon: [
    'Mountain Marathon',
    'bolt',
    'A marathon’s distance in a single walk.',
    { threshold: 42_195, measure: findBestWalk('distanceM') },
  ],
  fullWeek: [
    'No Rest Days',
    'tent',
    'Out on seven days in a row.',
    { threshold: 7, measure: findStreak('day') },
  ],
};

const seriesRules = Object.entries(ROWS_BY_SERIES).flatMap(([seriesId, rows]) =>
  rows.map(([threshold, name, emblem, description]) => ({
    ...SERIES[seriesId],
    id: `${seriesId}.${threshold}`,
    threshold,
    name,
    emblem,
    description,
  })),
);
const hiddenRules = Object.entries(HIDDEN_ROWS_BY_ID).map(
  ([id, [name, emblem, description, condition]]) => ({
    ...condition,
    id: `hidden.${id}`,
    kind: 'hidden',
    name,
    emblem,
    description,
  }),
);

/** @type {BadgeRule[]} */
export const BADGE_RULES = [...seriesRules, ...hiddenRules];
