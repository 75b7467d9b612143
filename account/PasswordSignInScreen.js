import { useRef, useState } from 'react';
import Button from '../common/components/Button';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import SegmentedControl from '../common/components/SegmentedControl';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import useRuntime from '../common/hooks/useRuntime';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import useValidatedField from './hooks/useValidatedField';
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from './services/signInInputs';

const MODES = [
  {
    value: 'signIn',
    label: 'I have an account',
    submitLabel: 'Sign in',
    schema: passwordSchema,
    autoComplete: 'current-password',
  },
  {
    value: 'register',
    label: 'I am new',
    submitLabel: 'Create account',
    schema: newPasswordSchema,
    autoComplete: 'new-password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  },
];

export default function PasswordSignInScreen({ navigation, route }) {
  const { authentication } = useRuntime().services;
  const { showToast } = useFeedback();
  const [modeValue, setModeValue] = useState('signIn');
  const mode = MODES.find(({ value }) => value === modeValue);
  const email = useValidatedField({ schema: emailSchema, initialValue: route.params?.email });
  const password = useValidatedField({ schema: mode.schema });
  const passwordRef = useRef(null);

  async function registerAccount(credentials) {
    await authentication.register(credentials);
    await authentication.sendEmailVerification();
    showToast({ message: 'Account created. We have e-mailed you a link to confirm the address.' });
  }

  const submit = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const credentials = { email: email.validate(), password: password.validate() };
      if (credentials.email && credentials.password) {
        const signIn =
          modeValue === 'register' ? registerAccount : authentication.signInWithPassword;
        await signIn(credentials);
      }
    },
  });

  return (
    <Screen>
      <SegmentedControl label="Account" options={MODES} value={modeValue} onChange={setModeValue} />
      <EmailField
        {...email.inputProps}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        {...password.inputProps}
        ref={passwordRef}
        hint={mode.hint}
        autoComplete={mode.autoComplete}
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
      />
      <Notice tone="danger" message={submit.errorMessage} />
      <Button label={mode.submitLabel} isBusy={submit.isBusy} onPress={submit.run} />
      <Button
        variant="link"
        label="Forgotten your password?"
        onPress={() => navigation.navigate('PasswordReset', { email: email.value })}
      />
    </Screen>
  );
}
