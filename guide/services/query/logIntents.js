import {
  FILTERS,
  HILL_ORDERS,
  LOG,
  MEASURES,
  NEAR,
  PLANNED,
  PROGRESS,
  SEARCH,
  TOTALS,
  WALK_BOUNDS,
} from './termGroups';

/** @type {import('./intents').IntentRow[]} questions about the log, a list or a set of hills */
export const LOG_INTENTS = [
  [
    'streak',
    'streak',
    'done longest best most records howLong count day days week month each walk out hillNoun',
  ],
  [
    'milestone',
    'milestone !past',
    `${PROGRESS} next distance near nearest when more until howLong badges`,
  ],
  ['badges', 'badges|milestone', 'done count last list'],
  ['milestoneDate', 'list complete|percentage when|year past', 'done listNoun badges milestone'],
  [
    'listProjection',
    'complete|rate when|howLong|rate|year|future !past',
    'list listNoun done until duration count period futureOnly',
  ],
  [
    'listOverview',
    'lists|listNoun !list',
    'done complete progress percent count near nearest most best furthest start remaining hillNoun each least fewer',
  ],
  ['listOverview', 'nearest complete me !list', 'near'],
  ['listDefinition', 'list define|meaning|about|compare|height !logged', 'drop hillNoun listNoun'],

  [
    'nextHill',
    'next|suggest !hill !past',
    `${FILTERS} near nearest here ${PLANNED} remaining location first good best number done`,
  ],
  [
    'nextHill',
    'next|suggest hill near',
    `${FILTERS} nearest ${PLANNED} remaining good number together other`,
  ],

  ['undatedAscents', 'undated', `${FILTERS} done times count`],
  [
    'periodCompare',
    'period periodPair|more|fewer|compare|nearer !future',
    `${TOTALS} year month progress`,
  ],
  [
    'areaRanking',
    'region|location most|each logged|remaining',
    `${FILTERS} done count times period`,
  ],
  [
    'average',
    'average|speed',
    `${TOTALS} each day week month year`,
    `logged|walk|each|speed|${MEASURES}`,
  ],
  ['breakdown', 'each year|month', TOTALS],
  ['average', 'each walk|day|week', TOTALS],
  [
    'record',
    `most|least|longest|shortest|furthest|records|best|worst walk|day|days|week|month|year|${MEASURES}|out`,
    `${TOTALS} number ordinal when location`,
    'most|least|longest|shortest|furthest|records|logged|week|month|year',
    'logged|terse|day|week|month|year',
  ],
  ['record', 'longest|furthest logged !list !hillNoun', 'done period'],
  [
    'repeatedHills',
    'most|repeat|countBound logged|times',
    `${FILTERS} done period count number`,
    'most|repeat|times',
  ],
  ['allRecords', 'records', 'done'],
  [
    'walkList',
    `first|last|elapsed walk|out|day|days|elapsed|${MEASURES}|location|route !list !hillNoun`,
    `${LOG} when number count howMuch summary about notes`,
  ],
  ['walkList', 'first|last walk|out|day', `${LOG} ${MEASURES} when count howMuch`, 'my'],
  ['walkList', `${WALK_BOUNDS} walk|days|day|done logged`, `${LOG} count when times first last`],

  ['hillSearch', `${HILL_ORDERS} !near`, `${SEARCH} rank compare ordinal period season new when`],
  ['hillSearch', 'hill higher|lower list|hillNoun|any|which !highest !lowest', SEARCH],
  [
    'hillsNear',
    'near|distanceBound|furthest|here',
    `${SEARCH} ${NEAR} hill distance together ordinal suggest`,
    'near|distanceBound|list|hillNoun',
  ],
  [
    'nthAscent',
    'first|last|ordinal|elapsed !future',
    `${LOG} when year month number location height times ascent`,
  ],

  [
    'totals',
    `count|howMuch|${MEASURES}|summary|times|total|days logged|total|summary !list !area !heightBound !future`,
    `${TOTALS} progress`,
    `count|howMuch|${MEASURES}|summary|times|my|walks|days|hillNoun`,
    `count|howMuch|${MEASURES}|summary|times|my|days|terse`,
  ],
  [
    'progress',
    'count|howMuch|percent|progress|percentage|complete|summary|rank|number|more|compare logged|remaining|percent|progress|me|complete|until',
    `${PROGRESS} until distance near`,
    `${FILTERS}|progress|remaining|percent|percentage`,
    'count|howMuch|percent|progress|percentage|complete|summary|rank|more|compare|terse',
  ],
  ['progress', 'remaining !them !any', ''],
  ['progress', 'list my|how|all !any', PROGRESS, 'total|how|haveI', 'my|terse'],
  [
    'progress',
    'list terse !area !heightBound !dropBound !excludedArea !excludedList !count !all',
    PROGRESS,
  ],
  ['totals', `count|howMuch|${MEASURES}|summary|times|days|progress logged !future`, TOTALS],
  ['totals', 'period|season list|hillNoun|how|total terse !future', TOTALS],
  [
    'walkList',
    'period|walks|out logged !list !hillNoun !future !new',
    `${LOG} location when day notes about`,
  ],
  ['walkList', 'walks logged', LOG],
  [
    'hillSearch',
    `${FILTERS}|remaining|done|new !future !how`,
    `count distinct period season when listNoun location other`,
    'list|hillNoun|remaining|logged|heightBound',
    'list|area|remaining|logged|heightBound|dropBound|count',
  ],
];
