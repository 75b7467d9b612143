import { createBaseMap } from './baseMap';
import { createCatalogue } from './catalogue';
import { createPackServer } from './packServer';
import { createPackStore } from './packStore';
import { createRegionDownloads } from './regionDownloads';

/** With no `regionsUrl`, only starter packs can be installed. */
export function createMapServices({ drivers, regionsUrl, onError, timeoutMs, releaseDelayMs }) {
  const { files, network, bundledMaps } = drivers;
  const server = regionsUrl ? createPackServer({ baseUrl: regionsUrl, network, timeoutMs }) : null;
  const store = createPackStore({ files, releaseDelayMs });
  const catalogue = createCatalogue({ files, server, bundledMaps });
  return {
    baseMap: createBaseMap({ files, bundledMaps }),
    regions: store,
    regionCatalogue: catalogue,
    regionDownloads: createRegionDownloads({
      files,
      store,
      catalogue,
      server,
      bundledMaps,
      onError,
    }),
  };
}
