import { runToCompletion } from '../../../common/steps';
import { getListHills } from '../../../hills/services/hillTable';
import { createHistory, listSpacedDays } from '../../../test/support/createHistory';
import emblems from '../../components/badges/emblems';
import { shiftMonth } from '../calendar';
import { BADGE_RULES } from './badgeRules';

const munros = getListHills('munros');
const findHill = (listId, name) => getListHills(listId).find((hill) => hill.name.includes(name));
const listMonths = (count) =>
  Array.from({ length: count }, (_, index) => shiftMonth('2009-11', index));

const logHills = (hills) => ({ ascents: hills.map((hill) => ({ hillId: hill.id })) });
const logDates = (dates) => ({ ascents: dates.map((date) => ({ date })) });
const logSummitTime = (time) => ({ ascents: [{ reachedAt: Date.parse(time) }] });
const logTotal = (fieldName, total) => ({
  walks: [{ [fieldName]: total - 100 }, { [fieldName]: 100 }],
});

// Each returns [a log just short of the rule, a log that just meets it]. The short log repeats an
// entry, so a rule that counted repeats would pass it.
const splitAtLast = (createLog, entries) => [
  createLog([...entries.slice(0, -1), entries[0]]),
  createLog(entries),
];
const splitAtTotal = (fieldName, threshold) => [
  logTotal(fieldName, threshold - 1),
  logTotal(fieldName, threshold),
];
const splitAtDate = (...dates) => dates.map((date) => logDates([date]));

const LOG_BUILDERS_BY_UNIT = {
  distance: (threshold) => splitAtTotal('distanceM', threshold),
  height: (threshold) => splitAtTotal('ascentM', threshold),
  weeks: (threshold) => splitAtLast(logDates, listSpacedDays('2019-12-22', threshold, 7)),
  months: (threshold) => splitAtLast(logDates, listMonths(threshold)),
};

const munrosByLatitude = [...munros].sort((a, b) => a.lat - b.lat);
const islandHills = ['Skye', 'Mull', 'Arran', 'Jura', 'Rum'].map((island) =>
  getListHills('marilyns').find((hill) => hill.island === island),
);

// On Ben Nevis on 21 December the sun rises at about 09:00 and sets at about 15:37.
const HIDDEN_LOGS_BY_ID = {
  'hidden.firstFoot': splitAtDate('2020-01', '2020-01-01'),
  'hidden.christmas': splitAtDate('2020-12-24', '2020-12-25'),
  'hidden.midsummer': splitAtDate('2020-06-22', '2020-06-21'),
  'hidden.leapDay': splitAtDate('2020-02-28', '2020-02-29'),
  'hidden.dawn': ['2020-12-21T09:10Z', '2020-12-21T08:50Z'].map(logSummitTime),
  'hidden.dusk': ['2020-12-21T15:27Z', '2020-12-21T15:47Z'].map(logSummitTime),
  'hidden.castleCrag': ['Helm Crag', 'Castle Crag'].map((name) =>
    logHills([findHill('wainwrights', name)]),
  ),
  'hidden.pinnacle': ['Sgurr Alasdair', 'Inaccessible'].map((name) =>
    logHills([findHill('munros', name)]),
  ),
  'hidden.threePeaks': splitAtLast(
    logHills,
    ['Ben Nevis', 'Scafell Pike', 'Snowdon'].map((name) => findHill('marilyns', name)),
  ),
  'hidden.topAndTail': splitAtLast(logHills, [munrosByLatitude[0], munrosByLatitude.at(-1)]),
  'hidden.fourThousanders': splitAtLast(
    logHills,
    munros.filter((hill) => hill.heightM >= 1219.2),
  ),
  'hidden.islands': splitAtLast(logHills, [munros[0], ...islandHills]),
  'hidden.trigPoints': splitAtLast(
    logHills,
    getListHills('marilyns')
      .filter((hill) => hill.feature === 'trig point')
      .slice(0, 50),
  ),
  'hidden.allMonths': splitAtLast(logDates, listMonths(12)),
  'hidden.oldFriend': splitAtLast(logDates, listSpacedDays('2020-03-02', 10, 3)),
  'hidden.bigRound': splitAtLast(logHills, munros.slice(0, 10)),
  'hidden.marathon': [
    { walks: [{ distanceM: 42_194 }, { distanceM: 5000 }] },
    { walks: [{ distanceM: 42_195 }] },
  ],
  'hidden.fullWeek': splitAtLast(logDates, listSpacedDays('2020-03-26', 7, 1)),
};

const findCause = (rule, log) =>
  runToCompletion(rule.measure(createHistory(log), rule.threshold)).cause;
const getRule = (ruleId) => BADGE_RULES.find(({ id }) => id === ruleId);

describe.each(BADGE_RULES)('$id', (rule) => {
  const [shortLog, sufficientLog] =
    HIDDEN_LOGS_BY_ID[rule.id] ?? LOG_BUILDERS_BY_UNIT[rule.unit](rule.threshold);

  test('is not met just below its threshold', () => {
    expect(findCause(rule, shortLog)).toBeNull();
  });

  test('is met at its threshold', () => {
    expect(findCause(rule, sufficientLog)).not.toBeNull();
  });
});

test('every rule has artwork', () => {
  expect(BADGE_RULES.filter((rule) => !emblems[rule.emblem])).toEqual([]);
});

test('the cause is the walk that crossed the threshold in date order', () => {
  const walks = ['2021-03-01', '2019-03-01', '2020-03-01'].map((date) => ({
    id: date,
    date,
    distanceM: 30_000,
  }));
  expect(findCause(getRule('distance.50000'), { walks })).toMatchObject({
    earnedOn: '2020-03-01',
    walkId: '2020-03-01',
  });
});

test('ten summits dated only by their year are not one day', () => {
  const ascents = munros.slice(0, 10).map((hill) => ({ hillId: hill.id, date: '2019' }));
  expect(findCause(getRule('hidden.bigRound'), { ascents })).toBeNull();
});
