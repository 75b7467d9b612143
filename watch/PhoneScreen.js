import useRuntime from '../common/hooks/useRuntime';
import StatusFace from './components/StatusFace';
import useSyncState from './hooks/useSyncState';
import { describeSync } from './services/statusText';

export default function PhoneScreen() {
  const { phoneSync } = useRuntime().services;
  const syncState = useSyncState();
  const label = syncState.isSyncing ? 'Syncing…' : 'Sync now';
  return (
    <StatusFace
      icon="phone-portrait"
      actions={[{ label, color: 'outline', onPress: phoneSync.requestSync }]}
      {...describeSync(syncState)}
    />
  );
}
