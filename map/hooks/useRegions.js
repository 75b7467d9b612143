import { useEffect, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useIsOnline from '../../common/hooks/useIsOnline';
import useRuntime from '../../common/hooks/useRuntime';

/** Every region with its status. The catalogue is refreshed on mount and when signal returns. */
export default function useRegions() {
  const { regionCatalogue, regionDownloads } = useRuntime().services;
  const regions = useSyncExternalStore(regionDownloads.subscribe, regionDownloads.listRegions);
  const isOnline = useIsOnline();
  const refresh = useAsyncAction({
    action: () => regionCatalogue.refresh(),
    showsErrorInline: true,
  });
  const refreshCatalogue = useLatestCallback(refresh.run);

  useEffect(() => {
    if (isOnline) {
      refreshCatalogue();
    }
  }, [isOnline, refreshCatalogue]);

  return { regions, isOnline, hasServer: regionCatalogue.hasServer, refresh };
}
