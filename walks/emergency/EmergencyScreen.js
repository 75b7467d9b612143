import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Screen from '../../common/components/Screen';
import Section from '../../common/components/Section';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import NoPositionNotice from './components/NoPositionNotice';
import PositionCard from './components/PositionCard';
import TextMessageSection from './components/TextMessageSection';
import useEmergencyFix from './hooks/useEmergencyFix';
import { buildEmergencyMessage, getEmergencyContact } from './services/emergencyContact';
import { buildPositionReport } from './services/positionReport';

// White on the theme's danger red has a contrast below 4.5.
const CALL_BUTTON_COLOR = '#DC2626';

const ADVICE = [
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'What they will ask',
    subtitle: 'Where you are, what happened, who is hurt, how many you are, and your phone number.',
  },
  {
    icon: 'pin-outline',
    title: 'After the call',
    subtitle: 'Stay where you are if it is safe. Keep warm, and keep the phone warm and free.',
  },
  {
    icon: 'megaphone-outline',
    title: 'No signal at all',
    subtitle:
      'Try the call anyway: it can use any network. Give six whistle blasts or torch flashes, and repeat every minute.',
  },
  {
    icon: 'create-outline',
    title: 'Register for texts before you need them',
    subtitle: 'Text “register” to 999 from a UK phone, or to 112 from an Irish one.',
  },
];

export default function EmergencyScreen() {
  const { telephony } = useRuntime().drivers;
  const { position, ageMs, permission, requestPermission } = useEmergencyFix();
  const report = useMemo(() => position && buildPositionReport(position), [position]);
  const { callNumber, textNumbers, instruction } = getEmergencyContact(report);
  const call = useAsyncAction({ action: () => telephony.openDialler(callNumber) });

  const footer = (
    <>
      <Button icon="call" label={`Call ${callNumber}`} style={styles.call} onPress={call.run} />
      <AppText variant="label" align="center">
        {instruction}
      </AppText>
    </>
  );
  return (
    <Screen footer={footer}>
      {report ? (
        <PositionCard report={report} ageMs={ageMs} accuracyM={position.accuracyM} />
      ) : (
        <NoPositionNotice permission={permission} requestPermission={requestPermission} />
      )}
      <TextMessageSection
        message={buildEmergencyMessage(report, ageMs)}
        textNumbers={textNumbers}
      />
      <Section title="Getting help">
        <Card isList>
          {ADVICE.map((rowProps) => (
            <ListRow key={rowProps.title} {...rowProps} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  call: { minHeight: 56, backgroundColor: CALL_BUTTON_COLOR },
});
