import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import { joinDetails } from '../../../common/format/text';
import { spacing } from '../../../common/theme';
import ReportLocation from './ReportLocation';

const SOURCE_LABELS = { gps: 'where you are now', summit: 'on the summit' };

/** `position` is the result of useReportPosition. */
export default function PositionField({ position, category }) {
  const { location, source, locationErrorMessage, movePin } = position;
  return (
    <Column gap={spacing.sm}>
      <AppText variant="label" color="muted">
        {joinDetails('Position', SOURCE_LABELS[source])}
      </AppText>
      {location && (
        <ReportLocation
          location={location}
          category={category ?? 'other'}
          mapLabel="Map of the pin"
          onPress={movePin}
        />
      )}
      {!location && !locationErrorMessage && <LoadingState message="Finding where you are…" />}
      {!location && <Notice tone="warning" message={locationErrorMessage} />}
      <Button
        variant="secondary"
        icon="location-outline"
        label={location ? 'Move the pin' : 'Choose on the map'}
        onPress={movePin}
      />
    </Column>
  );
}
