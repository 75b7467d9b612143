import { useSyncExternalStore } from 'react';
import { useDatabaseValue } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';

/** `displayName` is there when signed out too. `canSignIn` is false with no Firebase settings. */
export default function useSession() {
  const { drivers, services } = useRuntime();
  const user = useSyncExternalStore(services.session.subscribe, services.session.getUser);
  const displayName = useDatabaseValue(services.session.getDisplayName);
  return { user, displayName, canSignIn: Boolean(drivers.auth) };
}
