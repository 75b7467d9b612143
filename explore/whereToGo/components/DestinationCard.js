import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import Touchable from '../../../common/components/Touchable';
import { formatAge } from '../../../common/format/dates';
import { joinDetails, joinNames } from '../../../common/format/text';
import { formatCompassPoint, formatDuration } from '../../../common/format/units';
import { getBearingDeg } from '../../../common/geo/distance';
import { colors, spacing } from '../../../common/theme';
import ForecastText from '../../../conditions/components/forecast/ForecastText';
import HazardList from '../../../conditions/components/forecast/HazardList';
import { PaletteProvider } from '../../../conditions/components/forecast/palette';
import WeatherSymbol from '../../../conditions/components/forecast/WeatherSymbol';
import useWeatherFormatters from '../../../conditions/hooks/useWeatherFormatters';
import { describeWalkingConditions } from '../../../conditions/services/forecast/descriptions';
import { getRemainingDaylightMs } from '../services/rating';

const RATING_STYLES = {
  good: { label: 'Good', color: 'success', backgroundColor: colors.successTint },
  fair: { label: 'Fair', color: 'link', backgroundColor: colors.infoTint },
  poor: { label: 'Poor', color: 'warning', backgroundColor: colors.warningTint },
  severe: { label: 'Severe', color: 'dangerText', backgroundColor: colors.dangerTint },
};
const STALE_RATING_STYLE = { color: 'muted', backgroundColor: colors.raised };

function RatingBadge({ rating, isStale }) {
  const { color, backgroundColor } = isStale ? STALE_RATING_STYLE : RATING_STYLES[rating];
  return (
    <View style={[styles.rating, { backgroundColor }]}>
      <AppText variant="label" color={color}>
        {RATING_STYLES[rating].label}
      </AppText>
    </View>
  );
}

export default function DestinationCard({ destination, rank, origin, now, showsAge }) {
  const navigation = useNavigation();
  const formatters = useWeatherFormatters();
  const { hill, day, neighbours, distanceM, rating, isStale, fetchedAt } = destination;
  const direction = formatCompassPoint(getBearingDeg(origin, hill));

  return (
    <PaletteProvider isStale={isStale}>
      <Card style={styles.card}>
        <Touchable
          style={styles.summary}
          onPress={() => navigation.push('HillDetail', { hillId: hill.id, forecastDate: day.date })}
        >
          <Row style={styles.heading}>
            <Column fill gap={0}>
              <AppText variant="strong">
                {rank}. {hill.name}
              </AppText>
              <AppText variant="caption" color="muted">
                {joinDetails(
                  formatters.formatHeight(hill.heightM),
                  `${formatters.formatDistance(distanceM)} ${direction}`,
                  hill.area,
                )}
              </AppText>
            </Column>
            <RatingBadge rating={rating} isStale={isStale} />
          </Row>
          <Row gap={spacing.gap}>
            <WeatherSymbol code={day.weatherCode} size={40} />
            <Column fill gap={0}>
              <ForecastText>{describeWalkingConditions(day)}</ForecastText>
              <AppText variant="caption" color="muted">
                {joinDetails(
                  formatters.formatWind(day),
                  `feels ${formatters.formatTemperature(day.feelsLikeC)}`,
                  `${formatDuration(getRemainingDaylightMs(day, now) / 1000)} of daylight`,
                )}
              </AppText>
            </Column>
          </Row>
          <HazardList day={day} />
          {neighbours.length > 0 && (
            <AppText variant="caption" color="muted">
              Also to do nearby:{' '}
              {joinNames(
                neighbours.map((neighbour) => neighbour.name),
                2,
              )}
            </AppText>
          )}
          {(showsAge || isStale) && (
            <AppText variant="caption" color={isStale ? 'warning' : 'muted'}>
              Forecast from {formatAge(now - fetchedAt)}
            </AppText>
          )}
        </Touchable>
        <Button
          variant={rank === 1 && rating !== 'severe' ? 'primary' : 'secondary'}
          icon="trail-sign-outline"
          label="Find a walk"
          aria-label={`Find a walk up ${hill.name}`}
          onPress={() => navigation.push('WalkFinder', { hillId: hill.id })}
        />
      </Card>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.gap },
  summary: { gap: spacing.sm },
  heading: { alignItems: 'flex-start' },
  rating: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: spacing.gap },
});
