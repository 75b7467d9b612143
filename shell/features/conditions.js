import ForecastSection from '../../conditions/components/forecast/ForecastSection';
import {
  NewReportAtPointButton,
  NewReportMapButton,
  NewReportRow,
  ReportPinsChip,
  YourReportsRow,
} from '../../conditions/components/reports/entryPoints';
import HillReportsSection from '../../conditions/components/reports/HillReportsSection';
import LineReportsLayer from '../../conditions/components/reports/LineReportsLayer';
import LineReportsSection from '../../conditions/components/reports/LineReportsSection';
import NearbyReportsLayer from '../../conditions/components/reports/NearbyReportsLayer';
import FlaggedReportsScreen from '../../conditions/FlaggedReportsScreen';
import NewReportScreen from '../../conditions/NewReportScreen';
import ReportDetailScreen from '../../conditions/ReportDetailScreen';
import { createForecastCache } from '../../conditions/services/forecast/forecastCache';
import { createForecastClient } from '../../conditions/services/forecast/forecastClient';
import { cachedReports, ownReports } from '../../conditions/services/reports/collections';
import { createReportFeed } from '../../conditions/services/reports/reportFeed';
import { flagJobs, reportJobs } from '../../conditions/services/reports/reportJobs';
import { HILL_REPORT_RADIUS_M } from '../../conditions/services/reports/reportQueries';
import { createReportStorage } from '../../conditions/services/reports/reportStorage';
import YourReportsScreen from '../../conditions/YourReportsScreen';
import RecordingReportsLayer from '../../explore/routeConditions/RecordingReportsLayer';
import RouteConditionsPrefetcher from '../../explore/routeConditions/RouteConditionsPrefetcher';
import RouteForecastSection from '../../explore/routeConditions/RouteForecastSection';
import { WhereToGoCard, WhereToGoChip } from '../../explore/whereToGo/components/entryPoints';
import WhereToGoScreen from '../../explore/whereToGo/WhereToGoScreen';
import HillsLayer from '../../hills/layers/HillsLayer';
import { findNearestHills, getHill, isOnAnyList } from '../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../hills/services/nextHill';

// A report is named after a hill that walkers know, not the nearest knoll.
function findNearestHill(point) {
  const [hill = null] = findNearestHills(point, {
    maxCount: 1,
    maxDistanceM: HILL_REPORT_RADIUS_M,
    filter: (neighbour) => isOnAnyList(neighbour, POPULAR_LIST_IDS),
  });
  return hill;
}

export default {
  collections: [ownReports, cachedReports],

  createServices({ drivers: { cloud, files }, database, services, reportError }) {
    services.sync.registerJobKind(reportJobs);
    services.sync.registerJobKind(flagJobs);
    const forecastCache = createForecastCache({ files, onError: reportError });
    return {
      forecastCache,
      forecastClient: createForecastClient({ cloud, cache: forecastCache }),
      reportFeed: createReportFeed({ cloud, database }),
      reportStorage: createReportStorage({ cloud, files, database }),
      // conditions/ lies below hills/, so it cannot import these.
      hillLookup: { getHill, findNearestHill },
    };
  },

  start({ ready, services, reportError }) {
    ready.then(services.reportStorage.removeExpired).catch(reportError);
  },

  screens: [
    { name: 'WhereToGo', component: WhereToGoScreen, title: 'Where to go', path: 'where-to-go' },
    { name: 'NewReport', component: NewReportScreen, title: 'Report conditions', path: 'report' },
    { name: 'ReportDetail', component: ReportDetailScreen, title: 'Condition report' },
    { name: 'YourReports', component: YourReportsScreen, title: 'Your reports', path: 'reports' },
    { name: 'FlaggedReports', component: FlaggedReportsScreen, title: 'Flagged reports' },
  ],

  slots: [
    { name: 'hillDetail.sections', order: 10, component: ForecastSection },
    { name: 'hillDetail.sections', order: 11, component: HillReportsSection },
    { name: 'routeDetail.sections', order: 10, component: LineReportsSection },
    { name: 'routeDetail.sections', order: 90, component: RouteForecastSection },
    { name: 'planner.sections', order: 10, component: LineReportsSection },
    { name: 'route.layers', order: 10, component: LineReportsLayer },
    { name: 'map.layers', order: 20, component: NearbyReportsLayer },
    { name: 'map.chips', order: 40, component: WhereToGoChip },
    { name: 'map.chips', order: 20, component: ReportPinsChip },
    { name: 'map.controls', order: 50, component: NewReportMapButton },
    { name: 'map.pointActions', order: 50, component: NewReportAtPointButton },
    { name: 'record.layers', order: 20, component: RecordingReportsLayer },
    { name: 'record.options', order: 5, component: NewReportRow },
    { name: 'reportLocation.layers', order: 10, component: HillsLayer },
    { name: 'lists.cards', order: 10, component: WhereToGoCard },
    { name: 'profile.links', order: 50, component: YourReportsRow },
    { name: 'app.overlays', order: 90, component: RouteConditionsPrefetcher },
  ],
};
