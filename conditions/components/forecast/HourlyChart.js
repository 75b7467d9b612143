import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Card from '../../../common/components/Card';
import { formatBritishTime, DAY_MS } from '../../../common/format/dates';
import { colors, spacing } from '../../../common/theme';
import useWeatherFormatters from '../../hooks/useWeatherFormatters';
import { describeWeather } from '../../services/forecast/descriptions';
import { describePrecipitation, formatPercent } from '../../services/forecast/weatherFormatters';
import ForecastText from './ForecastText';
import { HOUR_WIDTH } from './HourlyCurve';
import { listHourlyRows } from './hourlyRows';

const TITLE_HEIGHT = 26;

// Hours after midnight reuse the day's sun times, which move by under 3 minutes a day.
function isNightHour({ at }, day) {
  const timeOnDay = at > day.lastHourAt ? at - DAY_MS : at;
  return timeOnDay < day.sunriseAt || timeOnDay > day.sunsetAt;
}

const describeHour = (hour, formatters) =>
  [
    `${formatBritishTime(hour.at)}: ${describeWeather(hour)}`,
    formatters.formatWind(hour),
    `gusts ${formatters.formatWindSpeed(hour.gustKmh)}`,
    formatters.formatTemperature(hour.temperatureC),
    `feels like ${formatters.formatTemperature(hour.feelsLikeC)}`,
    describePrecipitation(hour),
    `low cloud ${formatPercent(hour.lowCloudPercent)}`,
    `visibility ${formatters.formatVisibility(hour.visibilityM)}`,
    `freezing level ${formatters.formatHeight(hour.freezingLevelM)}`,
  ].join(', ');

function ChartRow({ row: { height, content, Cell }, hours, formatters }) {
  return (
    <View style={[styles.row, { height }]}>
      {content ??
        hours.map((hour) => (
          <View key={hour.at} style={styles.cell}>
            <Cell hour={hour} formatters={formatters} />
          </View>
        ))}
    </View>
  );
}

/** The hours scroll sideways under fixed row titles, and open at the last hour before sunrise. */
export default function HourlyChart({ day, hours: forecastHours, heightM }) {
  const formatters = useWeatherFormatters();
  const scrollRef = useRef(null);
  const hours = forecastHours.map((hour) => ({ ...hour, isNight: isNightHour(hour, day) }));
  const rows = listHourlyRows({ day, hours, heightM, formatters });
  const dawnIndex = Math.max(0, hours.filter((hour) => hour.at < day.sunriseAt).length - 1);

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        role="group"
        aria-label="Hourly forecast"
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: dawnIndex * HOUR_WIDTH, animated: false })
        }
      >
        <View>
          <View style={[StyleSheet.absoluteFill, styles.columns]}>
            {hours.map((hour) => (
              <View
                key={hour.at}
                accessible
                role="img"
                aria-label={describeHour(hour, formatters)}
                style={[styles.column, hour.isNight && styles.nightColumn]}
              />
            ))}
          </View>
          <View aria-hidden style={styles.inert}>
            {rows.map((row) => (
              <ChartRow key={row.title} row={row} hours={hours} formatters={formatters} />
            ))}
          </View>
        </View>
      </ScrollView>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        {rows.map(({ title, height }) => (
          <View key={title} style={[styles.title, { marginBottom: height + spacing.sm }]}>
            <ForecastText isInChart align="left" variant="caption" tone="muted" numberOfLines={1}>
              {title}
            </ForecastText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { width: HOUR_WIDTH },
  nightColumn: { backgroundColor: colors.bar },
  row: { flexDirection: 'row', marginTop: TITLE_HEIGHT, marginBottom: spacing.sm },
  cell: { width: HOUR_WIDTH, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  title: {
    height: TITLE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
