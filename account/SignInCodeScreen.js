import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import Button from '../common/components/Button';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import TextField from '../common/components/TextField';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import useNow from '../common/hooks/useNow';
import useRuntime from '../common/hooks/useRuntime';
import { typography } from '../common/theme';
import CodeSentHeader from './components/CodeSentHeader';
import useValidatedField from './hooks/useValidatedField';
import { CODE_RESEND_DELAY_MS, codeSchema } from './services/signInInputs';

const PASSWORD_REMOVED_MESSAGE =
  'Signed in. The unconfirmed password for this address no longer works: reset it if you want one.';

function ResendButton({ sentAt, ...buttonProps }) {
  const now = useNow({ intervalMs: 1000 });
  const remainingSeconds = Math.ceil((CODE_RESEND_DELAY_MS - Math.max(now - sentAt, 0)) / 1000);
  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      disabled={remainingSeconds > 0}
      {...buttonProps}
    />
  );
}

export default function SignInCodeScreen({ navigation, route }) {
  const { channel, address, requestToken, sentAt } = route.params;
  const { authentication } = useRuntime().services;
  const { showToast } = useFeedback();
  const codeField = useValidatedField({ schema: codeSchema });

  const signIn = useAsyncAction({
    showsErrorInline: true,
    async action(code) {
      const { wasPasswordRemoved } = await authentication.signInWithCode({ requestToken, code });
      if (wasPasswordRemoved) {
        showToast({ message: PASSWORD_REMOVED_MESSAGE });
      }
    },
  });

  const resend = useAsyncAction({
    async action() {
      const newToken = await authentication.sendCode({ channel, address });
      navigation.setParams({ requestToken: newToken, sentAt: Date.now() });
      codeField.inputProps.onChangeText('');
      showToast({ message: 'New code sent. Use that one.' });
    },
  });

  function submitCode() {
    const code = codeField.validate();
    if (code) {
      signIn.run(code);
    }
  }

  function submitWhenComplete(text) {
    codeField.inputProps.onChangeText(text);
    const { success, output } = v.safeParse(codeSchema, text);
    if (success) {
      signIn.run(output);
    }
  }

  return (
    <Screen>
      <CodeSentHeader channel={channel} address={address} />
      <TextField
        {...codeField.inputProps}
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={submitWhenComplete}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <Notice tone="danger" message={codeField.value && signIn.errorMessage} />
      <Button label="Sign in" isBusy={signIn.isBusy} onPress={submitCode} />
      <ResendButton sentAt={sentAt} isBusy={resend.isBusy} onPress={resend.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.figure, letterSpacing: 8, textAlign: 'center' },
});
