import ActivityLinkScreen from '../../walks/activityLink/ActivityLinkScreen';
import ActivityLinkSection from '../../walks/activityLink/components/ActivityLinkSection';
import SummitOfferCard from '../../walks/activityLink/components/SummitOfferCard';
import SummitOfferReminder from '../../walks/activityLink/components/SummitOfferReminder';
import WalkSourceSection from '../../walks/activityLink/components/WalkSourceSection';
import {
  activityImports,
  activityLinkCache,
  summitOffers,
} from '../../walks/activityLink/services/collections';
import { watchDuplicateWalks } from '../../walks/activityLink/services/duplicateWalks';
import { createLinkClient } from '../../walks/activityLink/services/linkClient';
import { assertNoLinkedWalkIsPublished } from '../../walks/activityLink/services/publicationGuard';
import { clearRemovedImports } from '../../walks/activityLink/services/serviceData';

export default {
  collections: [activityImports, summitOffers, activityLinkCache],

  createServices({ drivers, database, services: { progress, session, sync }, reportError }) {
    database.addBeforeCommitHook(assertNoLinkedWalkIsPublished);
    database.addBeforeCommitHook((transaction) => clearRemovedImports(transaction, progress));
    watchDuplicateWalks({ database, progress, sync, onError: reportError });
    return { activityLink: createLinkClient({ drivers, database, session, sync }) };
  },

  screens: [
    {
      name: 'ActivityLink',
      component: ActivityLinkScreen,
      title: 'Strava',
      path: 'strava',
      tab: 'ProfileTab',
    },
  ],

  slots: [
    { name: 'settings.sections', order: 30, component: ActivityLinkSection },
    { name: 'walkDetail.sections', order: 5, component: WalkSourceSection },
    { name: 'lists.cards', order: 0, component: SummitOfferCard },
    { name: 'app.overlays', order: 50, component: SummitOfferReminder },
  ],
};
