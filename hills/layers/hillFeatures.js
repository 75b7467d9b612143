import { filterInSteps, mapInSteps, sortInSteps } from '../../common/steps';
import { createFeatureCollection, createPointFeature } from '../../map/services/geoJson';
import { toMapLabel } from '../../map/services/style/fonts';
import { removeQualifiers } from '../services/hillNames';
import { decodeHillsInSteps } from '../services/hillTable';

/** The name without its qualifiers, which the position on a map makes needless. */
export const getHillLabel = (hill) => toMapLabel(removeQualifiers(hill.name).replace(/\s+/g, ' '));

/**
 * Steps that return the GeoJSON of `hills`, or else of those on `listIds`, where null is every hill.
 * `status` is all, remaining or bagged. A feature's `rank` is 0 for the best-known hill shown.
 */
export function* createHillFeatures({ hills, listIds, status = 'all', isBagged }) {
  const sortedHills = yield* hills
    ? sortInSteps(hills, (a, b) => a.rank - b.rank)
    : decodeHillsInSteps(listIds);
  const shownHills = yield* filterInSteps(
    sortedHills,
    ({ id }) => status === 'all' || isBagged(id) === (status === 'bagged'),
  );
  const features = yield* mapInSteps(shownHills, (hill, rank) =>
    createPointFeature(hill, {
      id: hill.id,
      name: getHillLabel(hill),
      heightM: hill.heightM,
      rank,
      isBagged: isBagged(hill.id),
    }),
  );
  return createFeatureCollection(features);
}
