import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Touchable from '../../../common/components/Touchable';
import { colors, radii, spacing } from '../../../common/theme';
import useWeatherFormatters from '../../hooks/useWeatherFormatters';
import { describeWeather, isBelow, isMostlySnow } from '../../services/forecast/descriptions';
import {
  formatDay,
  formatPrecipitation,
  omitUnit,
} from '../../services/forecast/weatherFormatters';
import { createChartScale } from './chartScale';
import ForecastText from './ForecastText';
import { usePalette } from './palette';
import WeatherSymbol from './WeatherSymbol';
import WindArrow from './WindArrow';
import WindSpeedBadge from './WindSpeedBadge';

const DAY_WIDTH = 60;
const BAR_WIDTH = 6;
const BAR_SCALE = { top: 0, bottom: 34, minSpan: 8 };

function TemperatureRange({ day, getY }) {
  const palette = usePalette();
  const { formatTemperature } = useWeatherFormatters();
  if (day.maxTemperatureC === null) {
    return <View style={styles.range} />;
  }
  const top = getY(day.maxTemperatureC);
  const barStyle = {
    height: getY(day.minTemperatureC) - top + BAR_WIDTH,
    backgroundColor: isBelow(day.minTemperatureC, 0) ? palette.ice : palette.mild,
  };
  return (
    <View style={[styles.range, { paddingTop: top }]}>
      <ForecastText isInChart>{omitUnit(formatTemperature(day.maxTemperatureC))}</ForecastText>
      <View style={[styles.bar, barStyle]} />
      <ForecastText isInChart variant="caption" tone="muted">
        {omitUnit(formatTemperature(day.minTemperatureC))}
      </ForecastText>
    </View>
  );
}

function DayColumn({ day, isSelected, getY, onPress }) {
  const { formatTemperatureRange, formatWind, formatWindSpeed } = useWeatherFormatters();
  const description = [
    day.isToday ? 'Today' : formatDay(day.date, 'EEEE d MMMM'),
    day.isOutlook && 'outlook',
    describeWeather(day),
    formatTemperatureRange(day),
    formatWind(day),
  ];
  const wetTone = isMostlySnow(day) ? 'snow' : 'rain';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <ForecastText isInChart>{day.isToday ? 'Today' : formatDay(day.date, 'EEE')}</ForecastText>
      <ForecastText isInChart variant="caption" tone="muted" style={styles.date}>
        {formatDay(day.date, 'd MMM')}
      </ForecastText>
      <WeatherSymbol code={day.weatherCode} isNight={day.isAfterDark} />
      <TemperatureRange day={day} getY={getY} />
      <WindSpeedBadge speedKmh={day.windKmh} label={omitUnit(formatWindSpeed(day.windKmh))}>
        {day.windFromDeg !== null && <WindArrow fromDeg={day.windFromDeg} />}
      </WindSpeedBadge>
      <ForecastText isInChart variant="caption" tone={day.precipitationMm > 0 ? wetTone : 'muted'}>
        {day.precipitationMm === 0 ? 'Dry' : formatPrecipitation(day)}
      </ForecastText>
    </Touchable>
  );
}

/** The fortnight side by side. Pressing a day selects it. */
export default function DayStrip({ days, selectedDate, onSelect }) {
  const { units } = useWeatherFormatters();
  const getY = createChartScale(
    days.flatMap((day) => [day.minTemperatureC, day.maxTemperatureC]),
    BAR_SCALE,
  );
  const groups = [
    { title: `Daytime · wind in ${units.windSpeed}`, days: days.filter((day) => !day.isOutlook) },
    {
      title: 'Outlook · a trend only, and likely to change',
      days: days.filter((day) => day.isOutlook),
      style: styles.outlookGroup,
    },
  ].filter((group) => group.days.length > 0);

  const scrollRef = useRef(null);

  function revealSelectedDay() {
    const index = days.findIndex((day) => day.date === selectedDate);
    scrollRef.current?.scrollTo({ x: Math.max(0, index - 2) * DAY_WIDTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealSelectedDay}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label="Forecast day" style={styles.groups}>
        {groups.map((group) => (
          <View key={group.title} style={[styles.group, group.style]}>
            <View style={styles.groupTitle}>
              <ForecastText isInChart align="left" variant="caption" tone="muted" numberOfLines={1}>
                {group.title}
              </ForecastText>
            </View>
            {group.days.map((day) => (
              <DayColumn
                key={day.date}
                day={day}
                getY={getY}
                isSelected={day.date === selectedDate}
                onPress={() => onSelect(day.date)}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  groups: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.page },
  group: {
    flexDirection: 'row',
    padding: spacing.xs,
    paddingTop: 32,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  outlookGroup: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  groupTitle: { position: 'absolute', top: spacing.sm, left: spacing.gap, right: spacing.xs },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: radii.button + 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.link, backgroundColor: colors.infoTint },
  date: { marginTop: -6 },
  range: { height: 80, alignItems: 'center' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
