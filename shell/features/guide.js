import AskGuideButton from '../../guide/components/AskGuideButton';
import GuideScreen from '../../guide/GuideScreen';
import { guideMessages } from '../../guide/services/collections';
import { createGuide } from '../../guide/services/createGuide';
import { createPositionReader } from '../../guide/services/positionReader';

export default {
  collections: [guideMessages],

  // The guide is handed no cloud, sync or network driver, so it has no way to make a request.
  createServices: ({ database, drivers, services, reportError }) => ({
    guide: createGuide({
      database,
      progress: services.progress,
      regions: services.regions,
      createId: drivers.random.createUuid,
      getPosition: createPositionReader({
        location: drivers.location,
        recorder: services.recorder,
        onError: reportError,
      }),
      loadForecasts: () => services.forecastCache.loadAll(),
      findWalks: (query) => services.routing.findWalks(query),
    }),
  }),

  screens: [{ name: 'Guide', component: GuideScreen, title: 'Guide', path: 'guide' }],
  slots: [{ name: 'hillDetail.actions', order: 30, component: AskGuideButton }],
};
