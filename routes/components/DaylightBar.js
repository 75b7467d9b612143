import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import { formatClockTime, HOUR_MS } from '../../common/format/dates';
import { colors, spacing } from '../../common/theme';

/** The hours of a walk drawn over the hours of daylight. */
export default function DaylightBar({ schedule: { startAt, finishAt, sunriseAt, sunsetAt } }) {
  const firstAt = Math.min(startAt, sunriseAt) - HOUR_MS;
  const spanMs = Math.max(finishAt, sunsetAt) + HOUR_MS - firstAt;
  const getExtent = (fromAt, toAt) => ({
    left: `${((fromAt - firstAt) / spanMs) * 100}%`,
    width: `${((toAt - fromAt) / spanMs) * 100}%`,
  });
  return (
    <Column gap={spacing.xs}>
      <View aria-hidden style={styles.night}>
        <View style={[styles.daylight, getExtent(sunriseAt, sunsetAt)]} />
        <View style={[styles.walk, getExtent(startAt, finishAt)]} />
      </View>
      <Row spread>
        <AppText variant="caption" color="muted">
          Sunrise {formatClockTime(sunriseAt)}
        </AppText>
        <AppText variant="caption" color="muted">
          Sunset {formatClockTime(sunsetAt)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  night: { height: 20, overflow: 'hidden', borderRadius: 10, backgroundColor: colors.page },
  daylight: { position: 'absolute', height: 20, opacity: 0.3, backgroundColor: colors.warning },
  walk: { position: 'absolute', top: 6, height: 8, borderRadius: 4, backgroundColor: colors.link },
});
