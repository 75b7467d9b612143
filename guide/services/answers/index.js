import { answerAreaProgress, answerAreaRanking } from './areaTotals';
import {
  answerCapabilities,
  answerConversion,
  answerDropDefinition,
  answerPleasantry,
  answerPrivacy,
  askForHill,
  declineLongQuestion,
  declineQuestion,
  declineTopic,
} from './conversation';
import { answerDaylight, answerRouteSchedule } from './daylight';
import { answerEmergency, answerHelp, answerPosition, declinePossibleEmergency } from './emergency';
import { answerForecast, answerForecastBestDay, answerForecastBestHill } from './forecasts';
import { answerGear } from './gear';
import { answerHillCompare, answerHillDistance } from './hillComparisons';
import { answerHillFacts, answerHillRank, answerNamesakes } from './hillFacts';
import { answerHillHistory } from './hillHistory';
import { answerHillSearch, answerRankedHillHistory } from './hillSearch';
import {
  answerBadges,
  answerListDefinition,
  answerListOverview,
  answerListProjection,
  answerMilestone,
  answerMilestoneDate,
  answerProgress,
} from './listProgress';
import { answerNthAscent, answerUndatedAscents, answerWalkList } from './logEntries';
import { answerHillsNear, answerNextHill } from './nearbyHills';
import { answerAllRecords, answerFastestWalk, answerRecord, answerRepeatedHills } from './records';
import { answerReports } from './reports';
import { answerRouteEfforts, answerRouteFacts, answerSavedRoutes } from './routeFacts';
import { answerLongestGap, answerStreak } from './streaks';
import { answerAverage, answerBreakdown, answerPeriodCompare, answerTotals } from './totals';
import { answerFindWalks } from './walkFinder';

/** Each takes `(query, sources)` and returns a Reply or a promise of one. */
export const HANDLERS_BY_INTENT = {
  allRecords: answerAllRecords,
  areaProgress: answerAreaProgress,
  areaRanking: answerAreaRanking,
  average: answerAverage,
  badges: answerBadges,
  breakdown: answerBreakdown,
  capabilities: answerCapabilities,
  conversion: answerConversion,
  daylight: answerDaylight,
  dropDefinition: answerDropDefinition,
  emergency: answerEmergency,
  fastestWalk: answerFastestWalk,
  findWalks: answerFindWalks,
  forecast: answerForecast,
  forecastBestDay: answerForecastBestDay,
  forecastBestHill: answerForecastBestHill,
  gear: answerGear,
  help: answerHelp,
  hillCompare: answerHillCompare,
  hillDistance: answerHillDistance,
  hillFacts: answerHillFacts,
  hillHistory: answerHillHistory,
  hillRank: answerHillRank,
  hillSearch: answerHillSearch,
  hillsNear: answerHillsNear,
  listDefinition: answerListDefinition,
  listOverview: answerListOverview,
  listProjection: answerListProjection,
  longestGap: answerLongestGap,
  milestone: answerMilestone,
  milestoneDate: answerMilestoneDate,
  missingHill: askForHill,
  namesakes: answerNamesakes,
  nextHill: answerNextHill,
  notUnderstood: declineQuestion,
  nthAscent: answerNthAscent,
  periodCompare: answerPeriodCompare,
  pleasantry: answerPleasantry,
  position: answerPosition,
  possibleEmergency: declinePossibleEmergency,
  privacy: answerPrivacy,
  progress: answerProgress,
  rankedHillHistory: answerRankedHillHistory,
  record: answerRecord,
  repeatedHills: answerRepeatedHills,
  reports: answerReports,
  routeEfforts: answerRouteEfforts,
  routeFacts: answerRouteFacts,
  routeSchedule: answerRouteSchedule,
  savedRoutes: answerSavedRoutes,
  streak: answerStreak,
  tooLong: declineLongQuestion,
  totals: answerTotals,
  undatedAscents: answerUndatedAscents,
  unsupportedTopic: declineTopic,
  walkList: answerWalkList,
};
