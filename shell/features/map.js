import { createMapServices } from '../../map/services/createMapServices';

export default {
  createServices: ({ drivers, config, reportError }) =>
    createMapServices({
      drivers,
      regionsUrl: config.regionsUrl || (config.webUrl && `${config.webUrl}/regions`),
      onError: reportError,
    }),

  async start({ services: { baseMap, regionDownloads }, reportError }) {
    await regionDownloads.load().catch(reportError);
    // The first launch copies several megabytes, which the first screen does not wait for.
    baseMap.prepare().then(regionDownloads.installStarterPacks).catch(reportError);
  },
};
