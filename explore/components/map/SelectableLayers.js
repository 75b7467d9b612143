import { useMemo } from 'react';
import HillsLayer from '../../../hills/layers/HillsLayer';
import PinLayer from '../../../map/layers/PinLayer';

/** The hills, and a pin for a selection that is not a hill. */
export default function SelectableLayers({ filter, selection, onPressHill }) {
  const pins = useMemo(
    () =>
      selection && !selection.hill
        ? [{ ...selection.point, id: 'selection', icon: 'flag', label: selection.place?.name }]
        : [],
    [selection],
  );
  return (
    <>
      <HillsLayer
        listIds={filter.listIds}
        status={filter.status}
        selectedHillId={selection?.hill?.id}
        onPress={onPressHill}
      />
      {pins.length > 0 && <PinLayer id="selected-point" pins={pins} radius={13} />}
    </>
  );
}
