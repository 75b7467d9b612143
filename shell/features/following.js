import HillRoutesSection from '../../routes/sharing/components/HillRoutesSection';
import PublishRouteCard from '../../routes/sharing/components/PublishRouteCard';
import PublishRouteScreen from '../../routes/sharing/PublishRouteScreen';
import RouteLinkScreen from '../../routes/sharing/RouteLinkScreen';
import { cachedSharedRoutes, routePublications } from '../../routes/sharing/services/collections';
import { addRouteWithdrawalHook, sharedRouteJobs } from '../../routes/sharing/services/publishing';
import { createSharedRoutes } from '../../routes/sharing/services/sharedRoutes';
import SharedRouteScreen from '../../routes/sharing/SharedRouteScreen';
import GuidanceBanner from '../../walks/following/components/GuidanceBanner';
import GuidanceFigures from '../../walks/following/components/GuidanceFigures';
import GuidanceLayer from '../../walks/following/components/GuidanceLayer';
import GuidanceOptionRows from '../../walks/following/components/GuidanceOptionRows';
import RouteActionButtons from '../../walks/following/components/RouteActionButtons';
import RoutePickerScreen from '../../walks/following/RoutePickerScreen';
import { createGuidanceAnnouncer } from '../../walks/following/services/announcements';
import { createFollowing } from '../../walks/following/services/following';
import EffortSection from '../../walks/ghosts/components/EffortSection';
import RouteTimesSection from '../../walks/ghosts/components/RouteTimesSection';
import GhostPickerScreen from '../../walks/ghosts/GhostPickerScreen';
import {
  cachedLeaderboards,
  effortPublications,
  efforts,
  excludedTracks,
  routeChecks,
} from '../../walks/ghosts/services/collections';
import { removeRedundantEfforts } from '../../walks/ghosts/services/matchedEfforts';
import {
  addEffortWithdrawalHook,
  publicEffortJobs,
} from '../../walks/ghosts/services/publicEfforts';
import SplitsScreen from '../../walks/ghosts/SplitsScreen';

export default {
  collections: [
    efforts,
    effortPublications,
    cachedLeaderboards,
    excludedTracks,
    routeChecks,
    routePublications,
    cachedSharedRoutes,
  ],

  createServices({
    database,
    reportError,
    drivers: { cloud, haptics, speech },
    services: { progress, recorder, sync },
  }) {
    sync.registerJobKind(publicEffortJobs);
    sync.registerJobKind(sharedRouteJobs);
    database.addBeforeCommitHook((transaction) => removeRedundantEfforts(transaction, database));
    addEffortWithdrawalHook(database);
    addRouteWithdrawalHook(database);

    const following = createFollowing({
      database,
      recorder,
      hillProgress: progress,
      onError: reportError,
    });
    recorder.subscribeToFixes(
      createGuidanceAnnouncer({ database, recorder, following, haptics, speech }),
    );
    const isInUse = (routeId) => {
      const state = recorder.getState();
      return state.status !== 'idle' && state.routeId === routeId;
    };
    return { following, sharedRoutes: createSharedRoutes({ database, cloud, isInUse }) };
  },

  screens: [
    { name: 'RoutePicker', component: RoutePickerScreen, title: 'Follow a route' },
    { name: 'GhostPicker', component: GhostPickerScreen, title: 'Choose a ghost' },
    { name: 'Splits', component: SplitsScreen, title: 'Splits' },
    { name: 'PublishRoute', component: PublishRouteScreen, title: 'Publish route' },
    { name: 'RouteLink', component: RouteLinkScreen, title: 'Open a route link' },
    {
      name: 'SharedRoute',
      component: SharedRouteScreen,
      title: 'Published route',
      path: 'route/:routeId',
      tab: 'WalksTab',
    },
  ],

  slots: [
    { name: 'record.banner', order: 10, component: GuidanceBanner },
    { name: 'record.layers', order: 10, component: GuidanceLayer },
    { name: 'record.stats', order: 10, component: GuidanceFigures },
    { name: 'record.options', order: 1, component: GuidanceOptionRows },
    { name: 'routeDetail.actions', order: 10, component: RouteActionButtons },
    { name: 'sharedRoute.actions', order: 10, component: RouteActionButtons },
    { name: 'routeDetail.sections', order: 5, component: RouteTimesSection },
    { name: 'routeDetail.sections', order: 100, component: PublishRouteCard },
    { name: 'hillDetail.sections', order: 30, component: HillRoutesSection },
    { name: 'walkDetail.sections', order: 10, component: EffortSection },
  ],
};
