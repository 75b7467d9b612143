import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../common/components/Button';
import Chip from '../../common/components/Chip';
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
      <Row wrap style={styles.chips}>
        <Slot name="logbook.actions" />
        <Chip
          icon="download-outline"
          label="Import"
          aria-label="Import tracks"
          onPress={() => navigation.navigate('TrackImport')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
