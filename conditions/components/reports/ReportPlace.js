import { useMemo } from 'react';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Slot from '../../../common/components/Slot';
import { joinDetails } from '../../../common/format/text';
import { formatGridReference } from '../../../common/geo/gridReference';
import { spacing } from '../../../common/theme';
import MapPreview from '../../../map/components/MapPreview';
import PinLayer from '../../../map/layers/PinLayer';
import usePlaceFormatter from '../../hooks/usePlaceFormatter';
import { CATEGORY_STYLES } from './categoryStyles';

/** `place` is `{ lat, lon, hillId }`. */
export default function ReportPlace({ place, category, mapLabel, onPress }) {
  const formatPlace = usePlaceFormatter();
  const { lat, lon } = place;
  const pins = useMemo(() => {
    const { pinIcon, color } = CATEGORY_STYLES[category];
    return [{ id: 'report', lat, lon, icon: pinIcon, color }];
  }, [lat, lon, category]);
  return (
    <Column gap={spacing.sm}>
      <MapPreview label={mapLabel} center={pins[0]} zoom={12} height={150} onPress={onPress}>
        <Slot name="reportPlace.layers" />
        <PinLayer id="reportPlace" pins={pins} />
      </MapPreview>
      <AppText>{joinDetails(formatPlace(place), formatGridReference(place))}</AppText>
    </Column>
  );
}
