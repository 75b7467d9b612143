import { useMemo } from 'react';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Slot from '../../../common/components/Slot';
import { joinDetails } from '../../../common/format/text';
import { formatGridReference } from '../../../common/geo/gridReference';
import { spacing } from '../../../common/theme';
import MapPreview from '../../../map/components/MapPreview';
import PinLayer from '../../../map/layers/PinLayer';
import useLocationFormatter from '../../hooks/useLocationFormatter';
import { CATEGORY_STYLES } from './categoryStyles';

/** `location` is `{ lat, lon, hillId }`. */
export default function ReportLocation({ location, category, mapLabel, onPress }) {
  const formatLocation = useLocationFormatter();
  const { lat, lon } = location;
  const pins = useMemo(() => {
    const { pinIcon, color } = CATEGORY_STYLES[category];
    return [{ id: 'report', lat, lon, icon: pinIcon, color }];
  }, [lat, lon, category]);
  return (
    <Column gap={spacing.sm}>
      <MapPreview label={mapLabel} center={pins[0]} zoom={12} height={150} onPress={onPress}>
        <Slot name="reportLocation.layers" />
        <PinLayer id="reportLocation" pins={pins} />
      </MapPreview>
      <AppText>{joinDetails(formatLocation(location), formatGridReference(location))}</AppText>
    </Column>
  );
}
