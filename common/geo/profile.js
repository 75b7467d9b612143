import { removeDuplicates, splitIntoChunks } from '../arrays';
import { getDistanceM } from './distance';

const BUCKET_COUNT = 300;

/** @typedef {import('./distance').Point & { distanceM: number }} ProfileSample */

function selectExtremes(samples) {
  const lowest = samples.reduce((best, sample) => (sample.eleM < best.eleM ? sample : best));
  const highest = samples.reduce((best, sample) => (sample.eleM >= best.eleM ? sample : best));
  return lowest.distanceM < highest.distanceM ? [lowest, highest] : [highest, lowest];
}

/**
 * Heights by distance, thinned so that peaks and cols survive. `totalDistanceM` scales the
 * distances to end at a total measured elsewhere.
 * @returns {ProfileSample[]}
 */
export function buildProfile(segments, { totalDistanceM } = {}) {
  const samples = [];
  let distanceM = 0;
  for (const points of segments) {
    points.forEach((point, index) => {
      distanceM += index > 0 ? getDistanceM(points[index - 1], point) : 0;
      if (Number.isFinite(point.eleM)) {
        samples.push({ lat: point.lat, lon: point.lon, eleM: point.eleM, t: point.t, distanceM });
      }
    });
  }
  if (samples.length < 2 || distanceM === 0) {
    return [];
  }
  const buckets = splitIntoChunks(samples, Math.ceil(samples.length / BUCKET_COUNT));
  const scale = totalDistanceM ? totalDistanceM / distanceM : 1;
  return removeDuplicates([samples[0], ...buckets.flatMap(selectExtremes), samples.at(-1)]).map(
    (sample) => ({ ...sample, distanceM: sample.distanceM * scale }),
  );
}

const findClosest = (profile, getGap) =>
  profile.reduce((best, sample) => (getGap(sample) < getGap(best) ? sample : best), profile[0]);

export const findNearestSample = (profile, point) =>
  findClosest(profile, (sample) => getDistanceM(sample, point));

export const findSampleAtDistance = (profile, distanceM) =>
  findClosest(profile, (sample) => Math.abs(sample.distanceM - distanceM));
