import ListMapCard from '../../explore/components/map/ListMapCard';
import ShowOnMapButton from '../../explore/components/map/ShowOnMapButton';
import RegionsLinkRow from '../../explore/components/regions/RegionsLinkRow';
import MapKeyScreen from '../../explore/MapKeyScreen';
import MapScreen from '../../explore/MapScreen';
import MapSearchScreen from '../../explore/MapSearchScreen';
import PointPickerScreen from '../../explore/PointPickerScreen';
import RegionDetailScreen from '../../explore/RegionDetailScreen';
import RegionsScreen from '../../explore/RegionsScreen';

export default {
  screens: [
    {
      name: 'Map',
      component: MapScreen,
      title: 'Map',
      path: 'map',
      options: { headerShown: false },
    },
    { name: 'MapSearch', component: MapSearchScreen, title: 'Search the map' },
    { name: 'MapKey', component: MapKeyScreen, title: 'Map key' },
    { name: 'PointPicker', component: PointPickerScreen, title: 'Choose a point' },
    {
      name: 'Regions',
      component: RegionsScreen,
      title: 'Offline maps',
      path: 'regions',
      tab: 'MapTab',
    },
    { name: 'RegionDetail', component: RegionDetailScreen, title: 'Offline map' },
  ],
  slots: [
    { name: 'lists.cards', order: 50, component: ListMapCard },
    { name: 'listDetail.actions', order: 10, component: ShowOnMapButton },
    { name: 'hillDetail.actions', order: 10, component: ShowOnMapButton },
    { name: 'profile.links', order: 50, component: RegionsLinkRow },
  ],
};
