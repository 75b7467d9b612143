import { StyleSheet, View } from 'react-native';
import { formatBritishTime } from '../../../common/format/dates';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import { joinDetails } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { spacing } from '../../../common/theme';
import useWeatherFormatters from '../../hooks/useWeatherFormatters';
import { describeWeather } from '../../services/forecast/descriptions';
import {
  describePrecipitation,
  formatDay,
  formatPercent,
} from '../../services/forecast/weatherFormatters';
import ForecastText from './ForecastText';
import FreezingLevel from './FreezingLevel';
import HazardList from './HazardList';
import WeatherSymbol from './WeatherSymbol';

function describePeriod(day) {
  if (day.isAfterDark) {
    return 'This evening';
  }
  return joinDetails(
    day.isToday ? 'Today' : formatDay(day.date, 'EEEE d MMMM'),
    day.isOutlook && 'Outlook',
  );
}

const listFigures = (day, formatters) => [
  {
    label: 'Wind*',
    value: formatters.formatWind(day),
    detail: `Gusts ${formatters.formatWindSpeed(day.gustKmh)}`,
  },
  {
    label: 'Temperature',
    value: formatters.formatTemperatureRange(day),
    detail: `Feels like ${formatters.formatTemperature(day.feelsLikeC)}`,
  },
  {
    label: 'Rain or snow',
    value: describePrecipitation(day),
    detail: `Chance ${formatPercent(day.precipitationChancePercent)}`,
  },
  {
    label: 'Low cloud',
    value: formatPercent(day.lowCloudPercent),
    detail: `Visibility ${formatters.formatVisibility(day.visibilityM)}`,
  },
  { label: 'Sunrise', value: formatBritishTime(day.sunriseAt) },
  {
    label: 'Sunset',
    value: formatBritishTime(day.sunsetAt),
    detail: `${formatDuration((day.sunsetAt - day.sunriseAt) / 1000)} of light`,
  },
];

export default function DaySummary({ day, heightM }) {
  const formatters = useWeatherFormatters();
  return (
    <Card>
      <Row gap={spacing.gap}>
        <Column fill gap={0}>
          <ForecastText variant="caption" tone="muted">
            {describePeriod(day)}
          </ForecastText>
          <ForecastText variant="section">{describeWeather(day)}</ForecastText>
        </Column>
        <WeatherSymbol code={day.weatherCode} isNight={day.isAfterDark} size={48} />
      </Row>
      <HazardList day={day} />
      <View style={styles.figures}>
        {listFigures(day, formatters).map(({ label, value, detail }) => (
          <View key={label} accessible style={styles.figure}>
            <ForecastText variant="caption" tone="muted">
              {label}
            </ForecastText>
            <ForecastText variant="section" role={undefined}>
              {value}
            </ForecastText>
            {Boolean(detail) && <ForecastText variant="caption">{detail}</ForecastText>}
          </View>
        ))}
      </View>
      <FreezingLevel levelM={day.freezingLevelM} heightM={heightM} />
      <ForecastText variant="caption" tone="muted">
        *Wind is not corrected for height. Expect it to be stronger on the summit and on ridges.
      </ForecastText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap },
  figure: { width: '50%', paddingRight: spacing.xs },
});
