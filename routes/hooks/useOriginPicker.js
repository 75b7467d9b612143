import { useEffect } from 'react';
import useHillPickerBridge from '../../bridges/useHillPickerBridge';
import usePointPickerBridge from '../../bridges/usePointPickerBridge';
import useCurrentPosition from '../../common/hooks/useCurrentPosition';

/** Returns `pickOrigin(method)`, which calls the stable `onPick` with `{ hillId }` or `{ point }`. */
export default function useOriginPicker({ centre, onPick }) {
  const { pickHill } = useHillPickerBridge();
  const { pickPoint } = usePointPickerBridge();
  const { position, locate } = useCurrentPosition();

  useEffect(() => {
    if (position) {
      onPick({ point: position });
    }
  }, [position, onPick]);

  return async function pickOrigin(method) {
    if (method === 'position') {
      await locate();
      return;
    }
    const origin =
      method === 'hill'
        ? { hillId: await pickHill() }
        : { point: await pickPoint({ title: 'Where to walk', point: centre ?? undefined }) };
    if (origin.hillId || origin.point) {
      onPick(origin);
    }
  };
}
