import Button from '../../../common/components/Button';
import Icon from '../../../common/components/Icon';
import Slot from '../../../common/components/Slot';
import { formatCoordinates, joinDetails } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { PLACE_KIND_LABELS } from '../../../map/services/places';
import { formatPosition } from '../../services/positionText';
import SelectionLayout from './SelectionLayout';

export default function PointSummary({ point, place, direction, onClose }) {
  const { clipboard } = useRuntime().drivers;
  const { showToast } = useFeedback();
  const reference = formatPosition(point);
  const copyReference = useAsyncAction({
    async action() {
      await clipboard.copyText(reference);
      showToast({ message: `Copied ${reference}` });
    },
  });
  return (
    <SelectionLayout
      leading={<Icon name="flag" size={24} color="link" />}
      title={place?.name ?? reference}
      captions={[
        place && joinDetails(PLACE_KIND_LABELS[place.kind], reference),
        formatCoordinates(point),
        direction,
      ]}
      otherActions={<Slot name="map.pointActions" point={point} />}
      onClose={onClose}
    >
      <Button grow icon="copy-outline" label="Copy grid reference" onPress={copyReference.run} />
    </SelectionLayout>
  );
}
