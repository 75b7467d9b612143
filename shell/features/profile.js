import AchievementsScreen from '../../profile/AchievementsScreen';
import AnalyticsScreen from '../../profile/AnalyticsScreen';
import CompletionCardScreen from '../../profile/CompletionCardScreen';
import CelebrationOverlay from '../../profile/components/badges/CelebrationOverlay';
import CompletionCardButton from '../../profile/components/completion/CompletionCardButton';
import GearWalkCaption from '../../profile/components/GearWalkCaption';
import ProfileScreen from '../../profile/ProfileScreen';
import profileSlice, { badgesEarned } from '../../profile/profileSlice';
import { watchAchievements } from '../../profile/services/achievements/watchAchievements';
import {
  addCompletionRankHook,
  completionJobs,
  completionRanks,
} from '../../profile/services/completionRanks';
import { addTrackPaceCleanupHook, trackPaces } from '../../profile/services/trackPaces';
import {
  addWalkDeletionConflictHook,
  deletedWalkDependents,
  watchRestoredWalks,
} from '../../walks/services/walkDeletionConflicts';

const tab = 'ProfileTab';

export default {
  collections: [completionRanks, trackPaces, deletedWalkDependents],
  slices: [profileSlice],

  createServices({ database, store, services, reportError }) {
    services.sync.registerJobKind(completionJobs);
    addCompletionRankHook(database);
    addTrackPaceCleanupHook(database);
    addWalkDeletionConflictHook(database);
    watchRestoredWalks({ database, onError: reportError });
    watchAchievements({
      database,
      onCelebrate: (badgeIds) => store.dispatch(badgesEarned(badgeIds)),
      onError: reportError,
    });
  },

  screens: [
    { name: 'Profile', component: ProfileScreen, title: 'Profile', path: 'profile' },
    {
      name: 'Achievements',
      component: AchievementsScreen,
      title: 'Achievements',
      path: 'achievements',
      tab,
    },
    { name: 'Analytics', component: AnalyticsScreen, title: 'Analytics', path: 'analytics', tab },
    {
      name: 'CompletionCard',
      component: CompletionCardScreen,
      title: 'Completion card',
      path: 'completions/:listId',
      tab,
    },
  ],

  slots: [
    { name: 'app.overlays', order: 50, component: CelebrationOverlay },
    { name: 'listDetail.actions', order: 90, component: CompletionCardButton },
    { name: 'gearList.caption', order: 10, component: GearWalkCaption },
  ],
};
