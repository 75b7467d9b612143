import { useCallback, useMemo } from 'react';
import useFormatters from '../../common/hooks/useFormatters';
import useSlicedMemo from '../../common/hooks/useSlicedMemo';
import { runToCompletion } from '../../common/steps';
import OverlayLayer from '../../map/layers/OverlayLayer';
import { createFeatureCollection } from '../../map/services/geoJson';
import useActiveListIds from '../hooks/useActiveListIds';
import useProgress from '../hooks/useProgress';
import { getHill } from '../services/hillTable';
import { createHillFeatures } from './hillFeatures';
import { createHillStyleLayers, createSelectionStyleLayers } from './hillStyle';

const NO_FEATURES = createFeatureCollection([]);

/**
 * Draws `hills`, or else those on `listIds` (null for every hill), or else those on the walker's
 * active lists. `status` is all, remaining or bagged.
 */
export default function HillsLayer({ hills, listIds, status, selectedHillId, onPress }) {
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const { units } = useFormatters();
  const shownListIds = listIds === undefined ? activeListIds : listIds;
  const { value: data } = useSlicedMemo({
    createSteps: useCallback(
      () =>
        createHillFeatures({ hills, listIds: shownListIds, status, isBagged: progress.isBagged }),
      [hills, shownListIds, status, progress],
    ),
    initialValue: NO_FEATURES,
  });
  // A source of its own, so that selecting a hill does not lay out all the others again.
  const selectionData = useMemo(
    () =>
      selectedHillId &&
      runToCompletion(
        createHillFeatures({ hills: [getHill(selectedHillId)], isBagged: progress.isBagged }),
      ),
    [selectedHillId, progress],
  );
  const handlePress = onPress && (({ id }) => onPress(getHill(id)));
  return (
    <>
      <OverlayLayer
        id="hills"
        level="hills"
        data={data}
        layers={createHillStyleLayers(units.height)}
        onPress={handlePress}
      />
      {Boolean(selectionData) && (
        <OverlayLayer
          id="selected-hill"
          level="pins"
          data={selectionData}
          layers={createSelectionStyleLayers(units.height)}
        />
      )}
    </>
  );
}
