import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../../common/components/AppText';
import CalendarHeader from '../../../common/components/CalendarHeader';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import ListRow from '../../../common/components/ListRow';
import ThemedCalendar from '../../../common/components/ThemedCalendar';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount, joinDetails } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import { colors } from '../../../common/theme';
import { getHill } from '../../../hills/services/hillTable';
import { getWalkTitle } from '../../../walks/services/walkTitle';
import { getFirstDay, truncateDate } from '../../services/calendar';

function HillDayRows({ day }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const date = formatPartialDate(day.date);
  const listSummits = (walkId) =>
    day.ascents.filter((ascent) => ascent.walkId === walkId && getHill(ascent.hillId));
  const otherSummits = listSummits(null);
  return (
    <Column gap={0}>
      {day.walks.map((walk) => (
        <ListRow
          key={walk.id}
          title={getWalkTitle(walk, listSummits(walk.id))}
          subtitle={joinDetails(date, walk.distanceM && formatDistance(walk.distanceM))}
          onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
        />
      ))}
      {otherSummits.length > 0 && (
        <ListRow
          title={getWalkTitle({ name: '' }, otherSummits)}
          subtitle={date}
          onPress={() => navigation.navigate('HillDetail', { hillId: otherSummits[0].hillId })}
        />
      )}
    </Column>
  );
}

export default function HillDayCalendar({ initialMonth, days }) {
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState(null);
  const monthDays = days.filter((day) => day.date.startsWith(month));
  const selectedDay = monthDays.find((day) => day.date === selectedDate) ?? monthDays.at(-1);
  const getMarking = (day) => ({
    selected: true,
    selectedColor: day === selectedDay ? colors.warning : colors.bagged,
    selectedTextColor: colors.page,
    accessibilityLabel: `${formatPartialDate(day.date)}, a hill day`,
  });

  return (
    <Card>
      <ThemedCalendar
        customHeader={CalendarHeader}
        current={getFirstDay(initialMonth)}
        markedDates={Object.fromEntries(monthDays.map((day) => [day.date, getMarking(day)]))}
        onMonthChange={({ dateString }) => setMonth(truncateDate(dateString, 'month'))}
        onDayPress={({ dateString }) => setSelectedDate(dateString)}
      />
      <AppText variant="caption" color="muted" align="center">
        {formatCount(monthDays.length, 'hill day')} in {formatPartialDate(month)}
      </AppText>
      {selectedDay && <HillDayRows day={selectedDay} />}
    </Card>
  );
}
