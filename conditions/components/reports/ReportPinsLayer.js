import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { formatAge } from '../../../common/format/dates';
import PinLayer from '../../../map/layers/PinLayer';
import { CATEGORY_LABELS } from '../../services/reports/collections';
import { CATEGORY_STYLES } from './categoryStyles';

// Further out, a label covers a whole range of hills.
const MIN_LABEL_ZOOM = 9;

const createPin = ({ id, lat, lon, category, createdAt }, now) => ({
  id,
  lat,
  lon,
  icon: CATEGORY_STYLES[category].pinIcon,
  color: CATEGORY_STYLES[category].color,
  label: `${CATEGORY_LABELS[category]}, ${formatAge(now - createdAt)}`,
});

export default function ReportPinsLayer({ reports, now }) {
  const navigation = useNavigation();
  const pins = useMemo(() => reports.map((report) => createPin(report, now)), [reports, now]);
  return (
    <PinLayer
      id="reports"
      pins={pins}
      minLabelZoom={MIN_LABEL_ZOOM}
      onPress={(reportId) => navigation.push('ReportDetail', { reportId })}
    />
  );
}
