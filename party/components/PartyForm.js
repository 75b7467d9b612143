import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useSession from '../../account/hooks/useSession';
import useValidatedField from '../../account/hooks/useValidatedField';
import { displayNamePreference, MAX_DISPLAY_NAME_LENGTH } from '../../account/services/session';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import Screen from '../../common/components/Screen';
import SegmentedControl from '../../common/components/SegmentedControl';
import TextField from '../../common/components/TextField';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { setPreference } from '../../common/storage/preferences';
import { partyCodeSchema } from '../services/partyCode';
import PartyLimitsSection from './PartyLimitsSection';
import RelayIllustration from './RelayIllustration';

const MODE_OPTIONS = [
  { value: 'start', label: 'New party' },
  { value: 'join', label: 'I have a code' },
];

export default function PartyForm({ linkedCode, hasExpired, onJoined }) {
  const { database, services } = useRuntime();
  const { displayName } = useSession();
  const [mode, setMode] = useState(linkedCode ? 'join' : 'start');
  const codeField = useValidatedField({ schema: partyCodeSchema, initialValue: linkedCode });
  const nameField = useValidatedField({
    schema: displayNamePreference.schema,
    initialValue: displayName,
  });
  const isJoining = mode === 'join';

  const submit = useAsyncAction({
    async action() {
      const name = nameField.validate();
      const code = isJoining && codeField.validate();
      if (!name || (isJoining && !code)) {
        return;
      }
      if (name !== displayName) {
        await setPreference(database, displayNamePreference, name);
      }
      await (isJoining ? services.party.joinParty(code) : services.party.startParty());
      onJoined();
    },
  });

  return (
    <Screen
      footer={
        <Button
          label={isJoining ? 'Join party' : 'Create party'}
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }
    >
      {hasExpired && (
        <Notice
          icon="time-outline"
          message="Your last party has ended, and you are no longer sharing your position."
        />
      )}
      <RelayIllustration />
      <AppText variant="title">See each other with no signal</AppText>
      <AppText color="muted">
        A party shares names and positions over Bluetooth, for 24 hours or until you leave. It needs
        no account.
      </AppText>
      <SegmentedControl
        label="Create or join"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {isJoining && (
        <TextField
          {...codeField.inputProps}
          label="Party code"
          hint="Or point your camera app at their QR code."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.codeInput}
        />
      )}
      <TextField
        {...nameField.inputProps}
        selectTextOnFocus
        label="Your name"
        hint="The others see this on their map."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <PartyLimitsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 22, fontWeight: '700', letterSpacing: 4 },
});
