import GearLinkRow from '../../gear/components/GearLinkRow';
import WalkGearSection from '../../gear/components/WalkGearSection';
import GearItemScreen from '../../gear/GearItemScreen';
import GearListNameScreen from '../../gear/GearListNameScreen';
import GearListScreen from '../../gear/GearListScreen';
import GearListsScreen from '../../gear/GearListsScreen';
import GearOrderScreen from '../../gear/GearOrderScreen';
import GearShareScreen from '../../gear/GearShareScreen';
import { gearLists, gearShares } from '../../gear/services/collections';
import { addShareWithdrawalHook, gearShareJobs } from '../../gear/services/sharing';

const tab = 'ProfileTab';

export default {
  collections: [gearLists, gearShares],

  createServices({ database, services }) {
    services.sync.registerJobKind(gearShareJobs);
    addShareWithdrawalHook(database);
  },

  screens: [
    { name: 'GearLists', component: GearListsScreen, title: 'Gear lists', path: 'gear', tab },
    {
      name: 'GearList',
      component: GearListScreen,
      title: 'Gear list',
      path: 'gear/:gearListId',
      tab,
    },
    { name: 'GearListName', component: GearListNameScreen, title: 'New gear list' },
    { name: 'GearItem', component: GearItemScreen, title: 'Item' },
    { name: 'GearOrder', component: GearOrderScreen, title: 'Reorder items' },
    { name: 'GearShare', component: GearShareScreen, title: 'Share by link' },
  ],

  slots: [
    { name: 'profile.links', order: 10, component: GearLinkRow },
    { name: 'walkDetail.sections', order: 60, component: WalkGearSection },
  ],
};
