import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../../common/components/ActionTile';
import Chip from '../../../common/components/Chip';
import ListRow from '../../../common/components/ListRow';
import usePreference from '../../../common/hooks/usePreference';
import MapButton from '../../../map/components/MapButton';
import useReports from '../../hooks/useReports';
import { reportPinsPreference } from '../../services/reports/collections';

export function ReportPinsChip() {
  const [isShown, setIsShown] = usePreference({ preference: reportPinsPreference });
  return (
    <Chip
      isOverMap
      icon="warning-outline"
      label="Conditions"
      isSelected={isShown}
      onPress={() => setIsShown(!isShown)}
    />
  );
}

export function NewReportMapButton() {
  const navigation = useNavigation();
  return (
    <MapButton
      icon="camera-outline"
      label="Report conditions"
      onPress={() => navigation.push('NewReport')}
    />
  );
}

export function NewReportAtPointButton({ point }) {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="camera-outline"
      label="Report conditions here"
      onPress={() => navigation.push('NewReport', { point })}
    />
  );
}

export function NewReportRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="camera-outline"
      title="Report conditions"
      subtitle="Snow, flooding, a bridge out or a closed path"
      onPress={() => navigation.push('NewReport')}
    />
  );
}

export function YourReportsRow() {
  const navigation = useNavigation();
  const unsentCount = useReports().filter(({ syncState }) =>
    ['queued', 'failed'].includes(syncState),
  ).length;
  return (
    <ListRow
      icon="camera-outline"
      title="Condition reports"
      subtitle={unsentCount > 0 && `${unsentCount} not sent yet`}
      onPress={() => navigation.push('YourReports')}
    />
  );
}
