import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { formatPartialDate, getToday, isFullDate, toDeviceDay } from '../format/dates';
import { parsePastDate } from '../format/parseDate';
import ChipGroup from './ChipGroup';
import Column from './Column';
import IconButton from './IconButton';
import Sheet from './Sheet';
import TextField from './TextField';
import ThemedCalendar from './ThemedCalendar';

const SELECTED_MARKING = { fillColor: 'primary', textColor: 'text', description: 'selected' };

export const toDateText = (date) => (date ? formatPartialDate(date) : '');

/** Edits text that the owner reads with `parsePastDate`. */
export default function PastDateField({ label = 'Date', text, onChangeText, error }) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { date } = parsePastDate(text);
  const selectedDay = isFullDate(date) ? date : getToday();
  const shortcuts = [
    { value: getToday(), label: 'Today' },
    { value: toDeviceDay(subDays(Date.now(), 1)), label: 'Yesterday' },
    { value: null, label: 'No date' },
  ];

  function selectDate(selectedDate) {
    onChangeText(toDateText(selectedDate));
    setIsCalendarOpen(false);
  }

  return (
    <Column gap={2}>
      <TextField
        label={label}
        value={text}
        onChangeText={onChangeText}
        placeholder="A day, a month or a year"
        hint={date && toDateText(date) !== text ? toDateText(date) : null}
        error={error}
        autoCorrect={false}
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Open the calendar"
            color="link"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      <ChipGroup
        isScrollable
        label="Shortcuts"
        options={shortcuts}
        value={date}
        onChange={selectDate}
      />
      {isCalendarOpen && (
        <Sheet title="Choose a day" onClose={() => setIsCalendarOpen(false)}>
          <ThemedCalendar
            current={selectedDay}
            maxDate={getToday()}
            markedDates={{ [selectedDay]: SELECTED_MARKING }}
            onDayPress={(day) => selectDate(day.dateString)}
          />
        </Sheet>
      )}
    </Column>
  );
}
