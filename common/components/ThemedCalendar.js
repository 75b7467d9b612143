import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../theme';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month that extends over the padding of its card or sheet, to make the days wide. */
export default function ThemedCalendar(calendarProps) {
  return (
    <View style={styles.container}>
      <Calendar
        firstDay={1}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        style={styles.calendar}
        {...calendarProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.page },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
