import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import useNow from '../../../common/hooks/useNow';
import { spacing } from '../../../common/theme';
import useForecasts from '../../hooks/useForecasts';
import {
  isForecastStale,
  listChartHours,
  listForecastDays,
} from '../../services/forecast/forecast';
import DayStrip from './DayStrip';
import DaySummary from './DaySummary';
import ForecastCredit from './ForecastCredit';
import HourlyChart from './HourlyChart';
import { PaletteProvider } from './palette';

function AgeNotice({ age, isStale, errorMessage, retryAction }) {
  if (!errorMessage && !isStale) {
    return null;
  }
  return (
    <Notice
      tone={isStale ? 'warning' : 'info'}
      icon="time-outline"
      title={isStale ? 'Out of date' : undefined}
      message={`${errorMessage ?? 'Updating.'} This forecast is from ${age}.`}
      action={errorMessage && retryAction}
    />
  );
}

/** One summit's fortnight, and the day selected in it: at first the screen's `forecastDate` or today. */
export default function HillForecast({ hill }) {
  const { forecasts, isLoading, errorMessage, retryAction } = useForecasts({ hillIds: [hill.id] });
  const now = useNow({ intervalMs: MINUTE_MS });
  const [selectedDate, setSelectedDate] = useState(useRoute().params?.forecastDate);
  const forecast = forecasts.get(hill.id);
  const days = forecast ? listForecastDays(forecast, now) : [];

  if (days.length === 0) {
    return isLoading ? (
      <LoadingState message="Getting the forecast…" />
    ) : (
      <Notice
        icon="cloud-offline-outline"
        title="No forecast saved for this hill"
        message={errorMessage ?? 'Check that your phone’s date is right.'}
        action={retryAction}
      />
    );
  }

  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  const hours = listChartHours(forecast, day, now);
  const isStale = isForecastStale(forecast, now);
  const age = formatAge(now - forecast.fetchedAt);
  return (
    <PaletteProvider isStale={isStale}>
      <AgeNotice
        age={age}
        isStale={isStale}
        errorMessage={errorMessage}
        retryAction={retryAction}
      />
      <DayStrip days={days} selectedDate={day.date} onSelect={setSelectedDate} />
      <DaySummary day={day} heightM={hill.heightM} />
      {hours.length > 0 && (
        <HourlyChart key={day.date} day={day} hours={hours} heightM={hill.heightM} />
      )}
      <Row wrap spread style={styles.footer}>
        <AppText variant="caption" color="muted">
          Updated {age}
        </AppText>
        <ForecastCredit />
      </Row>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  footer: { rowGap: 0, marginTop: -spacing.xs, marginBottom: -spacing.gap },
});
