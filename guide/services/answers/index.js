import { answerAreaProgress, answerAreaRanking } from './areaTotals';
import { answerNthAscent, answerUndatedAscents } from './ascentOrder';
import { answerAverage } from './averages';
import { answerBadges } from './badges';
import { answerBoundedPeriods, answerBreakdown, answerScopeCompare } from './breakdown';
import {
  answerCapabilities,
  answerComplaint,
  answerConversion,
  answerCurrentTime,
  answerDataSource,
  answerDropDefinition,
  answerPleasantry,
  answerPrivacy,
  askForHill,
  declineLongQuestion,
  declineLostReference,
  declineQuestion,
  declineTopic,
} from './conversation';
import { answerDaylight, answerRouteSchedule } from './daylight';
import { answerDownloadedMaps, answerSavedForecasts } from './downloads';
import { answerEmergency, answerHelp, answerPosition, declinePossibleEmergency } from './emergency';
import { answerForecastBestDay, answerForecastBestHill } from './forecastRanking';
import { answerForecast } from './forecasts';
import { answerGear } from './gear';
import { answerHillCompare, answerHillDistance, answerShortfall } from './hillComparisons';
import { answerHillFacts, answerHillRank, answerNamesakes } from './hillFacts';
import { answerHillHistory } from './hillHistory';
import { answerHillPartners } from './hillPartners';
import { answerHillSearch, answerRankedHillHistory } from './hillSearch';
import { answerHillsNotInPeriod } from './hillsNotInPeriod';
import { answerHillStatistics } from './hillStatistics';
import {
  answerListDefinition,
  answerListOverview,
  answerMilestone,
  answerMilestoneDate,
  answerProgress,
} from './listProgress';
import { answerListProjection } from './listProjection';
import { answerWalkList } from './logEntries';
import { answerCyclicTotals, answerLogShare, answerNewAndRepeated } from './logPatterns';
import { answerHillAtPoint, answerHillsNear } from './nearbyHills';
import { answerNextHill } from './nextHill';
import { answerNoteSearch } from './noteSearch';
import { answerAllRecords, answerRecord } from './records';
import { answerRepeatedHills } from './repeatedHills';
import { answerReports } from './reports';
import { answerRouteEfforts } from './routeEfforts';
import { answerRouteFacts } from './routeFacts';
import { answerSavedRoutes } from './savedRoutes';
import { answerLongestGap, answerStreak } from './streaks';
import { answerTimeEstimate } from './timeEstimate';
import { answerFastestWalk, answerWalkTimeRecord } from './timeRecords';
import { answerPeriodCompare, answerTotals } from './totals';
import { answerFindWalks } from './walkFinder';

/** Each takes `(query, sources)` and returns a Reply or a promise of one. */
export const HANDLERS_BY_INTENT = {
  allRecords: answerAllRecords,
  areaProgress: answerAreaProgress,
  areaRanking: answerAreaRanking,
  average: answerAverage,
  badges: answerBadges,
  boundedPeriods: answerBoundedPeriods,
  breakdown: answerBreakdown,
  capabilities: answerCapabilities,
  complaint: answerComplaint,
  conversion: answerConversion,
  currentTime: answerCurrentTime,
  cyclicTotals: answerCyclicTotals,
  dataSource: answerDataSource,
  daylight: answerDaylight,
  downloadedMaps: answerDownloadedMaps,
  dropDefinition: answerDropDefinition,
  emergency: answerEmergency,
  fastestWalk: answerFastestWalk,
  findWalks: answerFindWalks,
  forecast: answerForecast,
  forecastBestDay: answerForecastBestDay,
  forecastBestHill: answerForecastBestHill,
  gear: answerGear,
  help: answerHelp,
  hillAtPoint: answerHillAtPoint,
  hillCompare: answerHillCompare,
  hillDistance: answerHillDistance,
  hillFacts: answerHillFacts,
  hillHistory: answerHillHistory,
  hillPartners: answerHillPartners,
  hillRank: answerHillRank,
  hillSearch: answerHillSearch,
  hillsNear: answerHillsNear,
  hillsNotInPeriod: answerHillsNotInPeriod,
  hillStatistics: answerHillStatistics,
  listDefinition: answerListDefinition,
  listOverview: answerListOverview,
  listProjection: answerListProjection,
  logShare: answerLogShare,
  longestGap: answerLongestGap,
  lostReference: declineLostReference,
  milestone: answerMilestone,
  milestoneDate: answerMilestoneDate,
  missingHill: askForHill,
  namesakes: answerNamesakes,
  newAndRepeated: answerNewAndRepeated,
  nextHill: answerNextHill,
  noteSearch: answerNoteSearch,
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
  savedForecasts: answerSavedForecasts,
  savedRoutes: answerSavedRoutes,
  scopeCompare: answerScopeCompare,
  shortfall: answerShortfall,
  streak: answerStreak,
  timeEstimate: answerTimeEstimate,
  tooLong: declineLongQuestion,
  totals: answerTotals,
  undatedAscents: answerUndatedAscents,
  unsupportedTopic: declineTopic,
  walkList: answerWalkList,
  walkTimeRecord: answerWalkTimeRecord,
};
