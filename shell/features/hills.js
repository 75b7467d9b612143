import AllListsScreen from '../../hills/AllListsScreen';
import BulkTickScreen from '../../hills/BulkTickScreen';
import ChooseListsScreen from '../../hills/ChooseListsScreen';
import EditAscentScreen from '../../hills/EditAscentScreen';
import HillDetailScreen from '../../hills/HillDetailScreen';
import HillPickerScreen from '../../hills/HillPickerScreen';
import HillSearchScreen from '../../hills/HillSearchScreen';
import hillsSlice, { progressChanged } from '../../hills/hillsSlice';
import ListDetailScreen from '../../hills/ListDetailScreen';
import ListsScreen from '../../hills/ListsScreen';
import LogImportScreen from '../../hills/LogImportScreen';
import OnboardingScreen from '../../hills/OnboardingScreen';
import { ascents, badges, logImports } from '../../hills/services/collections';
import { watchMilestones } from '../../hills/services/milestones';
import { createProgress } from '../../hills/services/progress';
import YourDataScreen from '../../profile/YourDataScreen';

export default {
  collections: [ascents, badges, logImports],
  slices: [hillsSlice],

  createServices({ database, store, reportError }) {
    const progress = createProgress(database);
    progress.subscribe(() => store.dispatch(progressChanged()));
    watchMilestones({ database, progress, onError: reportError });
    return { progress };
  },

  screens: [
    {
      name: 'Onboarding',
      component: OnboardingScreen,
      title: 'Fellmark',
      options: { headerShown: false },
    },
    { name: 'ChooseLists', component: ChooseListsScreen, title: 'Your lists' },
    { name: 'Lists', component: ListsScreen, title: 'Fellmark', path: '' },
    { name: 'AllLists', component: AllListsScreen, title: 'All lists', path: 'lists' },
    { name: 'ListDetail', component: ListDetailScreen, title: 'List', path: 'lists/:listId' },
    { name: 'BulkTick', component: BulkTickScreen, title: 'Tick many' },
    { name: 'HillSearch', component: HillSearchScreen, title: 'Search', path: 'hills' },
    { name: 'HillDetail', component: HillDetailScreen, title: 'Hill', path: 'hills/:hillId' },
    { name: 'HillPicker', component: HillPickerScreen, title: 'Choose hills' },
    { name: 'EditAscent', component: EditAscentScreen, title: 'Ascent' },
    { name: 'LogImport', component: LogImportScreen, title: 'Import a log', path: 'import-log' },
    {
      name: 'YourData',
      component: YourDataScreen,
      title: 'Import, export and backup',
      path: 'your-data',
    },
  ],
};
