import { useMemo } from 'react';
import useFormatters from '../../common/hooks/useFormatters';
import OverlayLayer from '../../map/layers/OverlayLayer';
import useActiveListIds from '../hooks/useActiveListIds';
import useProgress from '../hooks/useProgress';
import { getHill } from '../services/hillTable';
import { createHillFeatures, listHillsOnLists } from './hillFeatures';
import { createHillStyleLayers, createSelectionStyleLayers } from './hillStyle';

/** Draws `hills`, or else those on `listIds`, or else those on the walker's active lists. */
export default function HillsLayer({ hills, listIds, selectedHillId, onPress }) {
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const { units } = useFormatters();
  const shownListIds = listIds ?? activeListIds;
  const data = useMemo(
    () => createHillFeatures(hills ?? listHillsOnLists(shownListIds), progress.isBagged),
    [hills, shownListIds, progress],
  );
  // A source of its own, so that selecting a hill does not lay out all the others again.
  const selectionData = useMemo(
    () => selectedHillId && createHillFeatures([getHill(selectedHillId)], progress.isBagged),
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
