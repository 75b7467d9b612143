import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import SwitchRow from '../../../common/components/SwitchRow';
import { formatBritishTime, formatBritishWeekday, HOUR_MS } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';
import { spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import { findRoute } from '../../../routes/sharing/services/collections';
import { DUE_BACK_STEP_MS, suggestDueBackAt } from '../services/dueBack';

const SHIFTS = [
  { label: '−1 h', shiftMs: -HOUR_MS },
  { label: '−15 min', shiftMs: -DUE_BACK_STEP_MS },
  { label: '+15 min', shiftMs: DUE_BACK_STEP_MS },
  { label: '+1 h', shiftMs: HOUR_MS },
];

function describeDueBack({ dueBackAt, confirmed }, now) {
  const duration = formatDuration(Math.abs(dueBackAt - now) / 1000);
  return joinDetails(
    formatBritishWeekday(dueBackAt),
    dueBackAt > now ? `in ${duration}` : `${duration} ago`,
    dueBackAt !== confirmed?.dueBackAt && 'not sent',
  );
}

export default function DueBackCard({ share, now }) {
  const { database, services } = useRuntime();
  const { dueBackAt, expiresAt } = share;
  const { run: runCommand, errorMessage } = useAsyncAction({
    action: (command) => command(),
    allowsOverlap: true,
    showsErrorInline: true,
  });

  function toggleDueBack(isOn) {
    const route = findRoute(database, services.recorder.getState().routeId);
    const suggestedAt = suggestDueBackAt({ estMinutes: route?.estMinutes, expiresAt, now });
    runCommand(() => services.liveShare.setDueBackAt(isOn ? suggestedAt : null));
  }

  return (
    <Card isList>
      <SwitchRow
        icon="alarm-outline"
        title="Due-back time"
        subtitle="After it, your page says that you are overdue. Allow time to reach a signal."
        value={dueBackAt !== null}
        onChange={toggleDueBack}
      />
      {dueBackAt !== null && (
        <Column style={styles.block}>
          <Column accessible aria-live="polite" gap={0}>
            <AppText variant="figure" align="center">
              {formatBritishTime(dueBackAt)}
            </AppText>
            <AppText variant="caption" color="muted" align="center">
              {describeDueBack(share, now)}
            </AppText>
          </Column>
          <Row wrap gap={spacing.xs}>
            {SHIFTS.map(({ label, shiftMs }) => (
              <Button
                key={label}
                grow
                variant="secondary"
                label={label}
                style={styles.shiftButton}
                onPress={() => runCommand(() => services.liveShare.shiftDueBack(shiftMs))}
              />
            ))}
          </Row>
        </Column>
      )}
      {Boolean(errorMessage) && (
        <Column style={styles.block}>
          <Notice tone="danger" message={errorMessage} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.gap },
  shiftButton: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xs },
});
