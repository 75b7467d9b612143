import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import Notice from '../../../common/components/Notice';
import ProgressBar from '../../../common/components/ProgressBar';
import Row from '../../../common/components/Row';
import Section from '../../../common/components/Section';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useIsOnline from '../../../common/hooks/useIsOnline';
import useRuntime from '../../../common/hooks/useRuntime';
import { spacing } from '../../../common/theme';
import useSyncStatus from '../hooks/useSyncStatus';
import { describeStatus } from '../services/describeStatus';
import SyncFailuresCard from './SyncFailuresCard';

export default function SyncStatusSection() {
  const { sync } = useRuntime().services;
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const manualSync = useAsyncAction({ action: sync.syncNow });
  const { icon, color, title, message } = describeStatus(status);
  const { progress, failures } = status;
  const canSync = isOnline && status.uid !== null && !progress;
  return (
    <Section
      title="Sync"
      action={canSync && { label: 'Sync now', isBusy: manualSync.isBusy, onPress: manualSync.run }}
    >
      <Card>
        <Row gap={spacing.gap}>
          <Icon name={icon} color={color} size={24} />
          <Column fill gap={0}>
            <AppText variant="strong" aria-live="polite">
              {title}
            </AppText>
            <AppText variant="caption" color="muted">
              {message}
            </AppText>
          </Column>
        </Row>
        {progress?.totalCount > 1 && (
          <ProgressBar label={title} fraction={progress.doneCount / progress.totalCount} />
        )}
      </Card>
      {status.needsAppUpdate && (
        <Notice
          tone="warning"
          message="Part of your log was saved by a newer version of Fellmark. Update the app to see it here."
        />
      )}
      {failures.length > 0 && <SyncFailuresCard failures={failures} />}
    </Section>
  );
}
