import { useScreenRequest } from './useScreenRequest';

export default function usePointPickerBridge() {
  const request = useScreenRequest({ screenName: 'PointPicker' });
  return {
    /** Opens the map at `point`. Resolves to `{ lat, lon }`, or to null if the walker went back. */
    pickPoint: ({ title, point } = {}) => request({ title, point }),
  };
}
