import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import ListRow from '../../../common/components/ListRow';
import ThemedCalendar from '../../../common/components/ThemedCalendar';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount, joinDetails } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import { spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import { getHill } from '../../../hills/services/hillTable';
import { getWalkTitle } from '../../../walks/services/walkTitle';
import { getFirstDay, truncateDate } from '../../services/calendar';

// Seven touch targets, inside the page margins and the card's borders.
const MIN_WIDTH_FOR_MARGINS = 7 * TOUCH_TARGET_SIZE + 2 * (spacing.page + 1);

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
  const { width } = useWindowDimensions();
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState(null);
  const monthDays = days.filter((day) => day.date.startsWith(month));
  const selectedDay = monthDays.find((day) => day.date === selectedDate) ?? monthDays.at(-1);
  const getMarking = (day) => ({
    fillColor: day === selectedDay ? 'warning' : 'bagged',
    textColor: 'page',
    description: 'a hill day',
  });

  return (
    <Card style={width < MIN_WIDTH_FOR_MARGINS && styles.fullWidth}>
      <ThemedCalendar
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

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -spacing.page,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
