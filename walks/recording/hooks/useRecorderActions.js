import { useNavigation } from '@react-navigation/native';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';

export default function useRecorderActions({ requestPermission }) {
  const navigation = useNavigation();
  const { drivers, services } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const { recorder } = services;

  async function runWithPermission(command) {
    if ((await requestPermission()) === 'granted') {
      await command();
      drivers.haptics.signalSelection();
    }
  }

  async function finishWalk() {
    const isConfirmed = await confirm({
      title: 'Finish this walk?',
      message: 'It goes into your logbook with its summits. You can name it afterwards.',
      confirmLabel: 'Finish and save',
      cancelLabel: 'Keep going',
    });
    if (!isConfirmed) {
      return;
    }
    const walk = await recorder.finish();
    if (walk) {
      drivers.haptics.signalSuccess();
      navigation.replace('WalkDetail', { walkId: walk.id });
    } else {
      showToast({ message: 'There was no GPS track yet, so nothing was saved.', isError: true });
    }
  }

  return {
    start: useAsyncAction({ action: () => runWithPermission(recorder.start) }),
    resume: useAsyncAction({ action: () => runWithPermission(recorder.resume) }),
    pause: useAsyncAction({ action: () => recorder.pause().then(drivers.haptics.signalWarning) }),
    finish: useAsyncAction({ action: finishWalk }),
  };
}
