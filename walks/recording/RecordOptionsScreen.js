import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Screen from '../../common/components/Screen';
import Slot from '../../common/components/Slot';
import SwitchRow from '../../common/components/SwitchRow';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import usePreference from '../../common/hooks/usePreference';
import useRuntime from '../../common/hooks/useRuntime';
import { spokenAlertsPreference } from '../services/collections';
import useRecording from './hooks/useRecording';

export default function RecordOptionsScreen({ navigation }) {
  const { recorder } = useRuntime().services;
  const { confirm } = useFeedback();
  const { status } = useRecording();
  const [speaksAlerts, setSpeaksAlerts] = usePreference({ preference: spokenAlertsPreference });

  const discard = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Discard this walk?',
        message: 'Its track and summits will not be saved. This cannot be undone.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep going',
        isDestructive: true,
      });
      if (isConfirmed) {
        await recorder.discard();
        navigation.goBack();
      }
    },
  });

  return (
    <Screen>
      <Card isList>
        <Slot name="record.options" />
        <SwitchRow
          icon="volume-high-outline"
          title="Spoken alerts"
          subtitle="Say summits and warnings aloud"
          value={speaksAlerts}
          onChange={setSpeaksAlerts}
        />
      </Card>
      {status !== 'idle' && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Discard this walk"
          onPress={discard.run}
        />
      )}
    </Screen>
  );
}
