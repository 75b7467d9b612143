import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import { joinDetails } from '../../../common/format/text';
import { spacing } from '../../../common/theme';
import ReportPlace from './ReportPlace';

const SOURCE_LABELS = { gps: 'where you are now', summit: 'on the summit' };

/** `position` is the result of useReportPosition. */
export default function PositionField({ position, category }) {
  const { place, source, locationErrorMessage, movePin } = position;
  return (
    <Column gap={spacing.sm}>
      <AppText variant="label" color="muted">
        {joinDetails('Position', SOURCE_LABELS[source])}
      </AppText>
      {place && (
        <ReportPlace
          place={place}
          category={category ?? 'other'}
          mapLabel="Map of the pin"
          onPress={movePin}
        />
      )}
      {!place && !locationErrorMessage && <LoadingState message="Finding where you are…" />}
      {!place && <Notice tone="warning" message={locationErrorMessage} />}
      <Button
        variant="secondary"
        icon="location-outline"
        label={place ? 'Move the pin' : 'Choose on the map'}
        onPress={movePin}
      />
    </Column>
  );
}
