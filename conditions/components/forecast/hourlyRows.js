import { StyleSheet, View } from 'react-native';
import { formatBritishTime } from '../../../common/format/dates';
import { formatCompassPoint } from '../../../common/format/units';
import { hasPoorVisibility, isBelow, isMostlySnow } from '../../services/forecast/descriptions';
import {
  formatDay,
  formatPercent,
  formatPrecipitation,
  omitUnit,
} from '../../services/forecast/weatherFormatters';
import ForecastText from './ForecastText';
import HourlyCurve, { CURVE_HEIGHT } from './HourlyCurve';
import { usePalette } from './palette';
import WeatherSymbol from './WeatherSymbol';
import WindArrow from './WindArrow';
import WindSpeedBadge from './WindSpeedBadge';

const MAX_BAR_HEIGHT = 18;
const FULL_BAR_PRECIPITATION_MM = 3;

function Bar({ share, tone }) {
  const palette = usePalette();
  const height = Math.ceil(Math.min(share, 1) * MAX_BAR_HEIGHT);
  return <View style={[styles.bar, { height, backgroundColor: palette[tone] }]} />;
}

function Caption(textProps) {
  return <ForecastText isInChart variant="caption" {...textProps} />;
}

function TimeCell({ hour }) {
  return (
    <>
      <Caption tone={hour.isNight ? 'muted' : 'text'}>{formatBritishTime(hour.at)}</Caption>
      <WeatherSymbol code={hour.weatherCode} isNight={hour.isNight} />
    </>
  );
}

function FeelsLikeCell({ hour, formatters }) {
  return (
    <ForecastText isInChart tone={isBelow(hour.feelsLikeC, 0) ? 'ice' : 'text'}>
      {omitUnit(formatters.formatTemperature(hour.feelsLikeC))}
    </ForecastText>
  );
}

function WindCell({ hour, formatters }) {
  const formatSpeed = (speedKmh) => omitUnit(formatters.formatWindSpeed(speedKmh));
  return (
    <>
      <WindArrow fromDeg={hour.windFromDeg} />
      <Caption tone="muted">{formatCompassPoint(hour.windFromDeg)}</Caption>
      <WindSpeedBadge speedKmh={hour.windKmh} label={formatSpeed(hour.windKmh)} />
      <WindSpeedBadge speedKmh={hour.gustKmh} label={formatSpeed(hour.gustKmh)} />
    </>
  );
}

function PrecipitationCell({ hour }) {
  const tone = isMostlySnow(hour) ? 'snow' : 'rain';
  return (
    <>
      <Caption tone={hour.precipitationMm > 0 ? tone : 'muted'}>
        {omitUnit(formatPrecipitation(hour))}
      </Caption>
      <Bar share={hour.precipitationMm / FULL_BAR_PRECIPITATION_MM} tone={tone} />
      <Caption>{formatPercent(hour.precipitationChancePercent)}</Caption>
    </>
  );
}

function CloudCell({ hour }) {
  return (
    <>
      <Bar share={hour.lowCloudPercent / 100} tone="darkCloud" />
      <Caption>{formatPercent(hour.lowCloudPercent)}</Caption>
    </>
  );
}

function VisibilityCell({ hour, formatters }) {
  return (
    <ForecastText isInChart tone={hasPoorVisibility(hour) ? 'warning' : 'text'}>
      {omitUnit(formatters.formatVisibility(hour.visibilityM))}
    </ForecastText>
  );
}

/** The chart's rows from the top. Each has a `Cell` for every hour, or one `content` across them. */
export function listHourlyRows({ day, hours, heightM, formatters }) {
  const { units, formatHeight, formatTemperature } = formatters;
  return [
    {
      title: `${day.isToday ? 'Today' : formatDay(day.date, 'EEEE')} by the hour`,
      height: 54,
      Cell: TimeCell,
    },
    { title: `Wind* and gusts (${units.windSpeed})`, height: 94, Cell: WindCell },
    {
      title: `Temperature (°${units.temperature})`,
      height: CURVE_HEIGHT,
      content: (
        <HourlyCurve
          values={hours.map((hour) => hour.temperatureC)}
          threshold={0}
          minSpan={6}
          formatValue={(value) => omitUnit(formatTemperature(value))}
        />
      ),
    },
    { title: 'Feels like', height: 22, Cell: FeelsLikeCell },
    { title: 'Rain (mm) or snow (cm), and chance', height: 58, Cell: PrecipitationCell },
    { title: 'Low cloud', height: 40, Cell: CloudCell },
    { title: `Visibility (${units.distance})`, height: 22, Cell: VisibilityCell },
    {
      title: `Freezing level (summit ${formatHeight(heightM)})`,
      height: CURVE_HEIGHT,
      content: (
        <HourlyCurve
          values={hours.map((hour) => hour.freezingLevelM)}
          threshold={heightM}
          minSpan={600}
          formatValue={(value) => omitUnit(formatHeight(value))}
        />
      ),
    },
  ];
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', marginHorizontal: 1, borderRadius: 2 },
});
