import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import IconButton from '../../common/components/IconButton';
import Row from '../../common/components/Row';
import { formatClockTime } from '../../common/format/dates';
import { colors, radii } from '../../common/theme';
import useStartTime from '../hooks/useStartTime';

const STEPPERS = [
  { noun: 'day', formatValue: (startAt) => format(startAt, 'EEE d MMM'), addSteps: addDays },
  {
    noun: 'start',
    formatValue: formatClockTime,
    addSteps: (startAt, count) => addMinutes(startAt, 30 * count),
  },
];

export default function StartTimeField() {
  const { startAt, earliestStartAt, setStartAt } = useStartTime();
  return (
    <Row wrap>
      {STEPPERS.map(({ noun, formatValue, addSteps }) => {
        const [earlierAt, laterAt] = [-1, 1].map((count) => addSteps(startAt, count).getTime());
        return (
          <Row key={noun} gap={0} spread style={styles.stepper}>
            <IconButton
              icon="chevron-back"
              label={`Earlier ${noun}`}
              disabled={earlierAt < earliestStartAt}
              onPress={() => setStartAt(earlierAt)}
            />
            <AppText variant="label">{formatValue(startAt)}</AppText>
            <IconButton
              icon="chevron-forward"
              label={`Later ${noun}`}
              onPress={() => setStartAt(laterAt)}
            />
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, borderRadius: radii.button, backgroundColor: colors.raised },
});
