import { useState } from 'react';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Notice from '../../../common/components/Notice';
import ProgressBar from '../../../common/components/ProgressBar';
import Section from '../../../common/components/Section';
import { MINUTE_MS } from '../../../common/format/dates';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useNow from '../../../common/hooks/useNow';
import useRuntime from '../../../common/hooks/useRuntime';
import { isScanRunning } from '../services/collections';
import { describeScanPause, describeScanProgress, describeScanResult } from '../services/scanText';

function ScanProgress({ scan }) {
  const stop = useAsyncAction({ action: useRuntime().services.activityLink.stopScan });
  const now = useNow({ intervalMs: MINUTE_MS });
  const title = scan.isCatchUp ? 'Checking recent activities' : 'Scanning your activities';
  return (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <ProgressBar label={title} fraction={scan.checkedCount / (scan.totalCount || 1)} />
      <AppText>{describeScanProgress(scan)}</AppText>
      <Notice icon="hourglass-outline" message={describeScanPause(scan, now)} />
      <AppText variant="caption" color="muted">
        You can close Fellmark. Strava limits how fast it can be read, so a long history can take a
        few days.
      </AppText>
      <Button variant="secondary" label="Stop" isBusy={stop.isBusy} onPress={stop.run} />
    </Card>
  );
}

export default function ScanSection({ scan }) {
  const { activityLink } = useRuntime().services;
  // A catch-up also runs daily, and only one that the walker asked for is worth reporting.
  const [hasRequestedCatchUp, setHasRequestedCatchUp] = useState(false);
  const scanHistory = useAsyncAction({ action: activityLink.scanHistory });
  const catchUp = useAsyncAction({
    async action() {
      await activityLink.catchUp();
      setHasRequestedCatchUp(true);
    },
  });

  return (
    <Section title="Past activities">
      {isScanRunning(scan) ? (
        <ScanProgress scan={scan} />
      ) : (
        <Card>
          {scan && (!scan.isCatchUp || hasRequestedCatchUp) && (
            <Notice
              tone={scan.failedCount > 0 ? 'warning' : 'success'}
              message={describeScanResult(scan)}
            />
          )}
          <AppText color="muted">
            Find the summits in everything you recorded before connecting. Old descriptions are left
            alone.
          </AppText>
          <Button
            label="Scan my past activities"
            isBusy={scanHistory.isBusy}
            onPress={scanHistory.run}
          />
          <Button
            variant="secondary"
            label="Check for a missing hike"
            isBusy={catchUp.isBusy}
            onPress={catchUp.run}
          />
        </Card>
      )}
    </Section>
  );
}
