import { useEffect, useState } from 'react';
import useIsAppActive from '../../common/hooks/useIsAppActive';
import useRuntime from '../../common/hooks/useRuntime';

/** Degrees from true north, or null with no reliable compass. The sensor stops with the screen. */
export default function useCompassHeading() {
  const { compass } = useRuntime().drivers;
  const isAppActive = useIsAppActive();
  const [headingDeg, setHeadingDeg] = useState(null);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const unsubscribe = compass.watchHeading(setHeadingDeg);
    return () => {
      unsubscribe();
      setHeadingDeg(null);
    };
  }, [compass, isAppActive]);

  return headingDeg;
}
