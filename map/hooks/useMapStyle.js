import { useEffect, useMemo, useState } from 'react';
import { getUserMessage } from '../../common/errors';
import useRuntime from '../../common/hooks/useRuntime';
import { getPackDirectory } from '../services/packStore';
import { createStyle } from '../services/style/createStyle';
import useInstalledPacks from './useInstalledPacks';

/** The style for the installed packs. `mapStyle` is null until the overview is on disk. */
export default function useMapStyle() {
  const { drivers, services } = useRuntime();
  const packs = useInstalledPacks();
  const [{ directory, errorMessage }, setOverview] = useState({});

  useEffect(() => {
    if (!errorMessage) {
      services.baseMap.prepare().then(
        (preparedDirectory) => setOverview({ directory: preparedDirectory }),
        (error) => setOverview({ errorMessage: getUserMessage(error) }),
      );
    }
  }, [services, errorMessage]);

  const mapStyle = useMemo(() => {
    const { getFileUrl } = drivers.map;
    const tileSets = packs.map((pack) => ({
      ...pack,
      url: getFileUrl(getPackDirectory(pack)),
    }));
    return directory ? createStyle({ overviewUrl: getFileUrl(directory), packs: tileSets }) : null;
  }, [drivers, directory, packs]);

  return {
    mapStyle,
    styleKey: packs.map(getPackDirectory).join(),
    errorMessage,
    retry: () => setOverview({}),
  };
}
