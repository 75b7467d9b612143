import { useCallback, useEffect, useState } from 'react';
import useIsAppActive from './useIsAppActive';
import useRuntime from './useRuntime';

/**
 * The latest fix, while enabled, permitted and in the foreground. It never prompts by itself.
 * `permission` is null until it is known.
 */
export default function useWatchedPosition({ isEnabled = true } = {}) {
  const { drivers, reportError } = useRuntime();
  const { location } = drivers;
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);
  const [position, setPosition] = useState(null);
  const isWatching = isEnabled && isAppActive && permission === 'granted';

  // Another screen, or the phone's settings, may have changed the permission in the meantime.
  useEffect(() => {
    location.getPermission().then(setPermission, reportError);
  }, [location, reportError, isEnabled, isAppActive]);

  useEffect(
    () => (isWatching ? location.watchPosition(setPosition) : undefined),
    [location, isWatching],
  );

  const requestPermission = useCallback(async () => {
    const newPermission = await location.requestPermission();
    setPermission(newPermission);
    return newPermission;
  }, [location]);

  return { position, permission, requestPermission };
}
