import { useState } from 'react';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import EmailField from './components/EmailField';
import NewPasswordForm from './components/NewPasswordForm';
import useValidatedField from './hooks/useValidatedField';
import { emailSchema } from './services/signInInputs';

export default function PasswordResetScreen({ route }) {
  const { authentication } = useRuntime().services;
  const email = useValidatedField({ schema: emailSchema, initialValue: route.params?.email });
  const [codeRequest, setCodeRequest] = useState(null);

  const sendCode = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const address = email.validate();
      if (address) {
        const requestToken = await authentication.sendCode({ channel: 'email', address });
        setCodeRequest({ address, requestToken });
      }
    },
  });

  if (codeRequest) {
    return (
      <Screen>
        <NewPasswordForm {...codeRequest} />
        <Button variant="link" label="Ask for a new code" onPress={() => setCodeRequest(null)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText color="muted">We will e-mail you a code, then you choose a new password.</AppText>
      <EmailField
        {...email.inputProps}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode.run()}
      />
      <Notice tone="danger" message={sendCode.errorMessage} />
      <Button label="Send reset code" isBusy={sendCode.isBusy} onPress={sendCode.run} />
    </Screen>
  );
}
