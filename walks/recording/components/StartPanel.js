import { useNavigation } from '@react-navigation/native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import useRuntime from '../../../common/hooks/useRuntime';
import LargeButton from './LargeButton';

export default function StartPanel({ isDenied, start }) {
  const navigation = useNavigation();
  const { location } = useRuntime().drivers;
  if (isDenied) {
    return (
      <>
        <Notice
          tone="warning"
          title="Recording needs your location"
          message="Allow it in your phone’s settings, or log the walk by hand."
          action={{ label: 'Open settings', onPress: location.openSettings }}
        />
        <Row>
          <Button grow disabled variant="secondary" icon="play" label="Start" />
          <Button grow label="Log by hand" onPress={() => navigation.replace('ManualLog')} />
        </Row>
      </>
    );
  }
  return (
    <>
      <AppText color="muted">
        Summits tick themselves off, with no signal and the screen locked.
      </AppText>
      <Row>
        <LargeButton
          variant="secondary"
          label="Walk options"
          onPress={() => navigation.navigate('RecordOptions')}
        />
        <LargeButton icon="play" label="Start" isBusy={start.isBusy} onPress={start.run} />
      </Row>
    </>
  );
}
