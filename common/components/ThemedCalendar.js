import { Calendar } from 'react-native-calendars';
import { colors } from '../theme';
import Icon from './Icon';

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

const renderArrow = (direction) => (
  <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="link" />
);

export default function ThemedCalendar(calendarProps) {
  return (
    <Calendar
      firstDay={1}
      hideExtraDays
      theme={CALENDAR_THEME}
      renderArrow={renderArrow}
      {...calendarProps}
    />
  );
}
