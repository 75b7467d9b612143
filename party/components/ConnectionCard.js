import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import { formatAge } from '../../common/format/dates';
import { STALE_AGE_MS } from '../services/limits';
import { CLOUD_STATUS_LABELS, getRadioStatusLabel } from '../services/statusText';

function ConnectionRow({ icon, title, statusLabel, isWorking }) {
  const trailing = (
    <AppText variant="label" color={isWorking ? 'success' : 'muted'}>
      {statusLabel}
    </AppText>
  );
  return <ListRow icon={icon} title={title} trailing={trailing} />;
}

export default function ConnectionCard({ party: { radioStatus, cloudStatus, ownFixAgeMs } }) {
  const hasFix = ownFixAgeMs !== null;
  return (
    <Card isList>
      <ConnectionRow
        icon="locate"
        title="Your position"
        statusLabel={hasFix ? `Found ${formatAge(ownFixAgeMs)}` : 'Waiting for GPS'}
        isWorking={hasFix && ownFixAgeMs <= STALE_AGE_MS}
      />
      <ConnectionRow
        icon="bluetooth"
        title="Bluetooth"
        statusLabel={getRadioStatusLabel(radioStatus)}
        isWorking={radioStatus === 'on'}
      />
      <ConnectionRow
        icon="cellular"
        title="Internet"
        statusLabel={CLOUD_STATUS_LABELS[cloudStatus]}
        isWorking={cloudStatus === 'connected'}
      />
    </Card>
  );
}
