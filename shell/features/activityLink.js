import ActivityLinkScreen from '../../walks/activityLink/ActivityLinkScreen';
import ActivityLinkSection from '../../walks/activityLink/components/ActivityLinkSection';
import HeldSummitCard from '../../walks/activityLink/components/HeldSummitCard';
import SummitOfferCard from '../../walks/activityLink/components/SummitOfferCard';
import SummitOfferReminder from '../../walks/activityLink/components/SummitOfferReminder';
import WalkSourceSection from '../../walks/activityLink/components/WalkSourceSection';
import {
  activityImports,
  activityLinkCache,
  heldSummits,
  summitOffers,
} from '../../walks/activityLink/services/collections';
import { watchDuplicateWalks } from '../../walks/activityLink/services/duplicateWalks';
import { holdPulledCompletions } from '../../walks/activityLink/services/heldSummits';
import { createLinkClient } from '../../walks/activityLink/services/linkClient';
import { assertNoLinkedWalkIsPublished } from '../../walks/activityLink/services/publicationGuard';
import {
  clearHeldSummitTimes,
  clearRemovedImports,
} from '../../walks/activityLink/services/serviceData';

export default {
  collections: [activityImports, summitOffers, heldSummits, activityLinkCache],

  createServices({ drivers, database, services: { progress, session, sync }, reportError }) {
    database.addBeforeCommitHook(assertNoLinkedWalkIsPublished);
    database.addBeforeCommitHook((transaction) => clearRemovedImports(transaction, progress));
    database.addBeforeCommitHook((transaction) => clearHeldSummitTimes(transaction, database));
    database.addBeforeCommitHook((transaction) => holdPulledCompletions(transaction, progress));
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
    { name: 'lists.cards', order: -1, component: HeldSummitCard },
    { name: 'lists.cards', order: 0, component: SummitOfferCard },
    { name: 'app.overlays', order: 50, component: SummitOfferReminder },
  ],
};
