import { useEffect, useState } from 'react';
import useIsAppActive from './useIsAppActive';

/** The current timestamp, refreshed every `intervalMs` while the app is in the foreground. */
export default function useNow({ intervalMs }) {
  const isAppActive = useIsAppActive();
  const [clock, setClock] = useState(() => ({ now: Date.now(), isAppActive }));

  // Set during the render, so that the first frame back in the foreground is not stale.
  if (clock.isAppActive !== isAppActive) {
    setClock({ now: Date.now(), isAppActive });
  }

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const timer = setInterval(() => setClock({ now: Date.now(), isAppActive }), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isAppActive]);

  return clock.now;
}
