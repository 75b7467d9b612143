import { removeDuplicates } from '../../common/arrays';
import { createFeatureCollection, createPointFeature } from '../../map/services/geoJson';
import { toMapLabel } from '../../map/services/style/fonts';
import { removeQualifiers } from '../services/hillNames';
import { getListHills } from '../services/hillTable';

// Best-known hills get a symbol first. The rest are dots until the zoom leaves room for them.
const SYMBOL_TIERS = [
  { hillCount: 800, minZoom: 0 },
  { hillCount: 2500, minZoom: 8 },
  { hillCount: 7000, minZoom: 9 },
  { hillCount: Infinity, minZoom: 10 },
];

/** The name without its qualifiers, which the position on a map makes needless. */
export const getHillLabel = (hill) => toMapLabel(removeQualifiers(hill.name).replace(/\s+/g, ' '));

export const listHillsOnLists = (listIds) => removeDuplicates(listIds.flatMap(getListHills));

export function createHillFeatures(hills, isBagged) {
  const features = [...hills]
    .sort((a, b) => a.rank - b.rank)
    .map((hill, index) =>
      createPointFeature(hill, {
        id: hill.id,
        name: getHillLabel(hill),
        heightM: hill.heightM,
        rank: index,
        isBagged: isBagged(hill.id),
        minZoom: SYMBOL_TIERS.find(({ hillCount }) => index < hillCount).minZoom,
      }),
    );
  return createFeatureCollection(features);
}
