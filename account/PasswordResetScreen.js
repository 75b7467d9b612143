import { useState } from 'react';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import EmailField from './components/EmailField';
import useValidatedField from './hooks/useValidatedField';
import { emailSchema } from './services/signInInputs';

export default function PasswordResetScreen({ navigation, route }) {
  const { authentication } = useRuntime().services;
  const email = useValidatedField({ schema: emailSchema, initialValue: route.params?.email });
  const [recipient, setRecipient] = useState(null);

  const sendLink = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const address = email.validate();
      if (address) {
        await authentication.sendPasswordReset(address);
        setRecipient(address);
      }
    },
  });

  if (recipient) {
    return (
      <Screen>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your e-mail"
          message={`If ${recipient} has an account, a link is on its way. Choose a new password there, then come back.`}
        >
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText color="muted">We will e-mail you a link to choose a new password.</AppText>
      <EmailField
        {...email.inputProps}
        enterKeyHint="send"
        onSubmitEditing={() => sendLink.run()}
      />
      <Notice tone="danger" message={sendLink.errorMessage} />
      <Button label="Send reset link" isBusy={sendLink.isBusy} onPress={sendLink.run} />
    </Screen>
  );
}
