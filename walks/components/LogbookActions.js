import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../common/components/ActionTile';
import ActionTileRow from '../../common/components/ActionTileRow';
import Button from '../../common/components/Button';
import Row from '../../common/components/Row';
import Slot from '../../common/components/Slot';
import useRecording from '../recording/hooks/useRecording';

function RecordButton() {
  const navigation = useNavigation();
  const { status } = useRecording();
  return (
    <Button
      grow
      icon="radio-button-on"
      label={status === 'idle' ? 'Record a walk' : 'Back to your walk'}
      onPress={() => navigation.navigate('Record')}
    />
  );
}

export default function LogbookActions() {
  const navigation = useNavigation();
  return (
    <>
      <Row wrap>
        <RecordButton />
        <Button
          grow
          variant="secondary"
          label="Log a walk"
          onPress={() => navigation.navigate('ManualLog')}
        />
      </Row>
      <ActionTileRow>
        <Slot name="logbook.actions" />
        <ActionTile
          icon="download-outline"
          label="Import"
          aria-label="Import tracks"
          onPress={() => navigation.navigate('TrackImport')}
        />
      </ActionTileRow>
    </>
  );
}
