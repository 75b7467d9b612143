import { useNavigation } from '@react-navigation/native';
import { groupBy } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';
import { formatCount, formatNumber, joinDetails } from '../../../common/format/text';

const MAX_ROW_COUNT = 5;

function FailureRow({ failure, count }) {
  return (
    <Column gap={0}>
      <AppText variant="label" numberOfLines={2}>
        {joinDetails(failure.label, failure.name, count > 1 && `${formatNumber(count)} of these`)}
      </AppText>
      <AppText variant="caption" color="muted">
        {failure.message}
      </AppText>
    </Column>
  );
}

export default function SyncFailuresCard({ failures }) {
  const navigation = useNavigation();
  const { sync } = useRuntime().services;
  const retry = useAsyncAction({ action: sync.retryFailures });
  const groups = [
    ...groupBy(failures, ({ label, name, message }) => joinDetails(label, name, message)).values(),
  ];
  return (
    <Card>
      <Notice
        tone="danger"
        title={`${formatCount(failures.length, 'change')} could not be sent`}
        message="Nothing has been lost from this phone."
      />
      {groups.slice(0, MAX_ROW_COUNT).map((group) => (
        <FailureRow key={group[0].key} failure={group[0]} count={group.length} />
      ))}
      {groups.length > MAX_ROW_COUNT && (
        <AppText color="muted">
          and {formatNumber(groups.slice(MAX_ROW_COUNT).flat().length)} more
        </AppText>
      )}
      <Row wrap>
        <Button grow icon="refresh" label="Retry" isBusy={retry.isBusy} onPress={retry.run} />
        {failures.some((failure) => failure.isOverLimit) && (
          <Button
            grow
            variant="secondary"
            label="Lift the limit"
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
      </Row>
    </Card>
  );
}
