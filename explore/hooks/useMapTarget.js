import { useEffect, useState } from 'react';
import useRuntime from '../../common/hooks/useRuntime';
import { getPreference, setPreference } from '../../common/storage/preferences';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import { lastCameraPreference, resolveMapTarget } from '../services/mapTarget';

const SAVE_DELAY_MS = 2000;

/** Where the map opens. It also remembers `camera`, to open there next time. */
export default function useMapTarget({ params = {}, camera }) {
  const { database, services, reportError } = useRuntime();
  const activeListIds = useActiveListIds();
  const [target] = useState(() =>
    resolveMapTarget(params, {
      regions: services.regions,
      lastCamera: getPreference(database, lastCameraPreference),
      activeListIds,
    }),
  );

  useEffect(() => {
    const saveCamera = () =>
      setPreference(database, lastCameraPreference, camera).catch(reportError);
    const timer = camera && setTimeout(saveCamera, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, reportError, camera]);

  return target;
}
