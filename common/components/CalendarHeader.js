import { StyleSheet } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A `customHeader` for ThemedCalendar. The library's own has small, unlabelled arrows. */
export default function CalendarHeader({ month, addMonth }) {
  return (
    <>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="link"
          onPress={() => addMonth(-1)}
        />
        <AppText variant="strong" aria-live="polite">
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="link"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="caption" color="muted" align="center" style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
});
