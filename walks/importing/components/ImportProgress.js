import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import ProgressBar from '../../../common/components/ProgressBar';
import Screen from '../../../common/components/Screen';
import { formatNumber } from '../../../common/format/text';

const WAKE_LOCK_TAG = 'track-import';

/** A locked phone suspends the import. It only takes longer if the lock is refused. */
function holdWakeLock() {
  const activation = activateKeepAwakeAsync(WAKE_LOCK_TAG);
  activation.catch(console.warn);
  return () => {
    activation.then(() => deactivateKeepAwake(WAKE_LOCK_TAG)).catch(console.warn);
  };
}

export default function ImportProgress({ title, doneCount, totalCount, onCancel }) {
  useEffect(holdWakeLock, []);
  return (
    <Screen footer={<Button variant="secondary" label="Stop" onPress={onCancel} />}>
      <AppText variant="title">{title}</AppText>
      <ProgressBar label={title} fraction={doneCount / Math.max(totalCount, 1)} />
      <AppText color="muted">
        {totalCount > 0
          ? `${formatNumber(doneCount)} of ${formatNumber(totalCount)} done. Keep Fellmark open.`
          : 'Opening…'}
      </AppText>
    </Screen>
  );
}
