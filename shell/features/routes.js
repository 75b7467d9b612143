import GroundLegend from '../../routes/components/GroundLegend';
import {
  GroundChip,
  HillRouteLinks,
  PlanRestLink,
  PlanRouteControl,
  PointRouteLinks,
  RouteMapChips,
  SavedRoutesLink,
} from '../../routes/components/RouteLinks';
import GroundLayer from '../../routes/layers/GroundLayer';
import SavedRoutesLayer from '../../routes/layers/SavedRoutesLayer';
import PlannerScreen from '../../routes/PlannerScreen';
import RoundPlannerScreen from '../../routes/RoundPlannerScreen';
import RouteDetailScreen from '../../routes/RouteDetailScreen';
import RouteMapScreen from '../../routes/RouteMapScreen';
import RoutesScreen from '../../routes/RoutesScreen';
import routesSlice from '../../routes/routesSlice';
import { routes } from '../../routes/services/collections';
import { createPace } from '../../routes/services/pace';
import { createRouting } from '../../routes/services/routing';
import WalkFinderScreen from '../../routes/WalkFinderScreen';
import { walks } from '../../walks/services/collections';
import { readWalkTrack } from '../../walks/services/trackCodec';

export default {
  collections: [routes],
  slices: [routesSlice],

  createServices: ({ database, services }) => ({
    routing: createRouting({
      regions: services.regions,
      listSavedRoutes: () => database.list(routes),
      isBagged: services.progress.isBagged,
    }),
    pace: createPace({
      listWalks: () => database.list(walks),
      readTrack: (walk) => readWalkTrack(database, walk),
    }),
  }),

  screens: [
    { name: 'Routes', component: RoutesScreen, title: 'Routes', path: 'routes' },
    { name: 'RouteDetail', component: RouteDetailScreen, title: 'Route', path: 'routes/:routeId' },
    { name: 'RouteMap', component: RouteMapScreen, title: 'Route map' },
    { name: 'Planner', component: PlannerScreen, title: 'Plan a route', path: 'plan' },
    { name: 'WalkFinder', component: WalkFinderScreen, title: 'Find walks', path: 'find-walks' },
    {
      name: 'RoundPlanner',
      component: RoundPlannerScreen,
      title: 'Plan the rest',
      path: 'lists/:listId/plan',
    },
  ],

  slots: [
    { name: 'hillDetail.actions', order: 20, component: HillRouteLinks },
    { name: 'listDetail.actions', order: 20, component: PlanRestLink },
    { name: 'logbook.actions', order: 10, component: SavedRoutesLink },
    { name: 'map.layers', order: 10, component: GroundLayer },
    { name: 'map.layers', order: 11, component: SavedRoutesLayer },
    { name: 'map.chips', order: 10, component: GroundChip },
    { name: 'map.chips', order: 30, component: RouteMapChips },
    { name: 'map.legends', order: 10, component: GroundLegend },
    { name: 'map.controls', order: 100, component: PlanRouteControl },
    { name: 'map.hillActions', order: 20, component: HillRouteLinks },
    { name: 'map.pointActions', order: 20, component: PointRouteLinks },
  ],
};
