import { Calendar } from 'react-native-calendars';
import { colors } from '../theme';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  dayTextColor: colors.text,
  monthTextColor: colors.text,
  textMonthFontWeight: '700',
  textSectionTitleColor: colors.muted,
  textDisabledColor: colors.outline,
  todayTextColor: colors.link,
  selectedDayBackgroundColor: colors.primary,
  selectedDayTextColor: colors.text,
  textDayFontWeight: '400',
};

export default function ThemedCalendar(calendarProps) {
  return (
    <Calendar
      firstDay={1}
      hideExtraDays
      theme={CALENDAR_THEME}
      customHeader={CalendarHeader}
      {...calendarProps}
    />
  );
}
