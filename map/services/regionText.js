import { sumBy } from '../../common/arrays';
import { formatCount, joinDetails } from '../../common/format/text';
import { formatFileSize } from './formatFileSize';

/** The main action for each status. `method` belongs to the regionDownloads service. */
export const REGION_ACTIONS = {
  none: { verb: 'Download', icon: 'cloud-download-outline', method: 'download' },
  downloading: { verb: 'Pause', icon: 'pause', method: 'pause' },
  paused: { verb: 'Resume', icon: 'play', method: 'download' },
  error: { verb: 'Retry', icon: 'refresh', method: 'download' },
  ready: { verb: 'Update', icon: 'sync', method: 'download' },
};

export function describeStatus({ status, receivedBytes, availablePack, installedPack }) {
  const pack = availablePack ?? installedPack;
  const size = pack && formatFileSize(pack.sizeBytes);
  const progress = size && `${formatFileSize(receivedBytes)} of ${size}`;
  const details = {
    none: [size],
    downloading: ['Downloading', progress],
    paused: ['Paused', progress],
    error: ['Stopped', progress],
    ready: [availablePack ? 'Update available' : 'Downloaded', size],
  };
  return joinDetails(...details[status]);
}

export function describeStorage(packs) {
  const size = formatFileSize(sumBy(packs, (pack) => pack.sizeBytes));
  return packs.length > 0
    ? `${formatCount(packs.length, 'map')} using ${size}`
    : 'None downloaded yet';
}

export function describeOffer(region, { canDownload }) {
  const title = 'No detailed map here';
  if (!region) {
    return { title, message: 'Fellmark’s detailed maps cover the main hill areas.' };
  }
  if (region.isUnpublished) {
    return { title, message: `The ${region.name} map has not been published yet.` };
  }
  if (!canDownload) {
    return { title, message: `Download the ${region.name} map when you have a signal.` };
  }
  return region.status === 'none'
    ? { title, message: joinDetails(region.name, describeStatus(region)) }
    : { title: region.name, message: region.errorMessage ?? describeStatus(region) };
}
