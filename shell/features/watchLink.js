import WatchSection from '../../walks/watchLink/components/WatchSection';
import { watchReceipts } from '../../walks/watchLink/services/collections';
import { createWatchServer } from '../../walks/watchLink/services/watchServer';

export default {
  collections: [watchReceipts],

  createServices({ database, drivers, services, ready, reportError }) {
    const link = drivers.watchLink;
    if (!link) {
      return { watchServer: null };
    }
    const { progress } = services;
    const watchServer = createWatchServer({ database, progress, link, onError: reportError });
    link.subscribe((text) => ready.then(() => watchServer.handleMessage(text)));
    return { watchServer };
  },

  slots: [{ name: 'settings.sections', order: 40, component: WatchSection }],
};
