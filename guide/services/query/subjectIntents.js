import {
  FILTERS,
  FORECAST,
  GROUND,
  HILL_FIELDS,
  HILL_ORDERS,
  MEASURES,
  NAMED,
  NEAR,
  PLANNED,
  RANKING,
  ROUTE,
  ROUTE_FACTS,
  WALK_BOUNDS,
} from './termGroups';

/** @type {import('./intents').IntentRow[]} questions about a named hill or route, the weather, gear or the guide itself */
export const SUBJECT_INTENTS = [
  ['capabilities', 'capabilities', ''],
  ['dropDefinition', 'drop meaning', ''],
  ['conversion', 'heightBound impliedBound heightUnit !logged', 'count'],
  ['conversion', 'distanceBound impliedBound distanceUnit !logged', 'count distance'],
  ['privacy', 'privacy', 'not location saved'],
  ['position', 'gridRef|coordinates|location|height me|here !past !haveI !go !toDo', 'region'],

  [
    'gear',
    'gear|weight|gearList|gearItem|gearCategory',
    'heaviest lightest item count howMuch number unpacked saved lists listNoun each remaining summary day',
  ],

  [
    'routeSchedule',
    'namedRoute|hill|route beforeDark|back|start|clock',
    `${ROUTE} ${PLANNED} daylight sunset complete when clockTime suggest duration last done until`,
    'beforeDark|back|complete|clockTime|when|how',
  ],
  [
    'daylight',
    'daylight',
    `sunset sunrise beforeDark ${NAMED} near here period futureOnly clock dayPart when clockTime count howMuch howLong duration remaining until day`,
  ],

  [
    'reports',
    'reports|snow|conditions !weather',
    `flooding bridgeOut pathClosed ${ROUTE} ${NEAR} ${PLANNED} ${GROUND} last count howMuch about age location new remaining done out back`,
  ],
  [
    'forecastBestDay',
    `hill weather|day|days|when ${RANKING}|day|days|when|good !past !age !my`,
    `${FORECAST} ${NAMED} next`,
    `weather|${RANKING}|good`,
    `${RANKING}|day|days|when`,
  ],
  [
    'forecastBestHill',
    `weather|best ${RANKING}|location|list|area|remaining|plural|any !hill`,
    `${FORECAST} ${FILTERS} ${NEAR} done saved`,
    'weather|futurePeriod',
  ],
  ['forecastBestHill', `weather hillPair ${RANKING}|more|fewer`, `${FORECAST} ${NAMED}`],
  ['forecast', 'weather', `${FORECAST} ${ROUTE} near here compare when reports`],
  ['forecast', 'hill futurePeriod !past !haveI', `${PLANNED} ${NAMED} hillPair suggest good day`],

  [
    'routeEfforts',
    'namedRoute fastest|best|records|times|when|done|past|last !routePair',
    `${ROUTE} count first duration howLong speed clockTime`,
    'fastest|best|records|times|done|past|last',
  ],
  ['routeEfforts', 'hill fastest me|terse', `${ROUTE} duration done ascent`],
  ['savedRoutes', `routePair longest|shortest|fastest|most|least|${WALK_BOUNDS}`, ROUTE_FACTS],
  [
    'routeFacts',
    'namedRoute',
    `${ROUTE_FACTS} routePair remaining new highest start location longer compare more`,
  ],

  ['routeFacts', 'area route my|saved !plural !any !hill !past !done', ROUTE_FACTS],

  [
    'hillCompare',
    'hillPair higher|lower|highest|lowest|compare|or|more|mostProminent !logged',
    `${NAMED} height drop howMuch count`,
    'higher|lower|highest|lowest|compare|height|drop',
  ],
  [
    'hillDistance',
    'hill distance|direction|nearer|compass !past !haveI !list !go',
    `${NAMED} hillPair here count`,
  ],
  [
    'hillDistance',
    'hillPair near|furthest|northmost|southmost|eastmost|westmost !list',
    'hill nearest area here',
  ],
  ['hillDistance', 'hill progress remaining !list', 'hillPair area here'],
  ['hillDistance', 'hill near how|here !list !hillNoun', 'area'],
  ['hillHistory', 'hill when past|terse !future !go', 'hillPair'],
  ['hillHistory', 'hill when past', 'hillPair'],
  ['routeFacts', 'hill start location !past', ROUTE],
  ['hillFacts', 'hill height|heightBound go !me', ''],
  ['namesakes', 'hill namesakes', 'count other more'],
  ['hillRank', 'hill location list plural !logged', 'height compare area'],
  ['hillRank', `hill rank|${HILL_ORDERS} !logged`, `${NAMED} height ordinal listNoun location`],
  [
    'walkList',
    `hill past|done ${MEASURES}|together|with|other|speed|walks|summary`,
    `${NAMED} walk first last period count howMuch ascent day when`,
  ],
  [
    'hillHistory',
    'hill done|haveI|remaining|times|elapsed|notes|first|last|me|pastPeriod',
    `${NAMED} out hillPair periodPair count countBound when clockTime period season walk year month day rank repeat listNoun ascent ordinal records about`,
    'logged|remaining|times|elapsed|notes|first|last|toDo',
  ],
  [
    'hillFacts',
    `hill ${HILL_FIELDS}|list|heightBound !logged !go !with`,
    `${NAMED} hillPair count howMuch distinct`,
  ],
  ['hillFacts', 'hill area !logged !go !with !contentWord', 'hillNoun hillPair'],
  ['hillFacts', 'hill it near area !which !any', ''],
  [
    'hillFacts',
    'hill mapSheet|gridRef|lists|height',
    `${NAMED} ${HILL_FIELDS} hillPair suggest duration`,
    'mapSheet|gridRef|lists|past',
  ],
  ['hillFacts', `hill ${HILL_FIELDS} and logged`, `${NAMED} done`],
  ['routeFacts', 'hill route suggest !plural !near', ROUTE],
  ['hillFacts', 'hill list height progress|remaining', 'area'],
  [
    'hillFacts',
    'hill !how !me !go !any !from !with !toDo !plural !contentWord',
    'hillNoun hillPair summary',
  ],

  [
    'savedRoutes',
    'route|saved my|saved|haveI plural|any|which|count',
    `${ROUTE} ${WALK_BOUNDS} ${MEASURES} ${GROUND} count suggest remaining new longest shortest fastest most least last first`,
    'plural|any|longest|shortest|fastest|most|least|last|first|saved|haveI',
  ],
  [
    'findWalks',
    'walk|route|multiSummit|together|day|days|durationBound number|countBound|multiSummit|remaining|suggest|durationBound|together|near|good|any|most|which !past !haveI !done !my',
    `${NAMED} ${NEAR} ${PLANNED} ascentBound hillPair best next other start location count`,
    'walk|route|multiSummit|day|days|durationBound|suggest|go|me',
    'number|countBound|multiSummit|remaining|suggest|durationBound|together|near|good|any|area',
  ],
  ['findWalks', 'hill with|together suggest|go|together !near', `${NAMED} other remaining`],
  [
    'savedRoutes',
    'route|saved !hill !past',
    `${WALK_BOUNDS} ${MEASURES} ${GROUND} list hillNoun remaining walk count longest shortest fastest most least last first`,
  ],
  [
    'routeFacts',
    `hill route|walk|${MEASURES}|${GROUND}|hazards|how`,
    `${ROUTE_FACTS} best shortest suggest good average`,
    `route|walk|${MEASURES}|${GROUND}|hazards|me|go|toDo`,
  ],
];
