import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import TextField from '../../common/components/TextField';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import useValidatedField from '../hooks/useValidatedField';
import { codeSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '../services/signInInputs';
import CodeSentHeader from './CodeSentHeader';
import PasswordField from './PasswordField';

/** Sets the password of `address` with the code that was sent there, and signs in. */
export default function NewPasswordForm({ address, requestToken }) {
  const { authentication } = useRuntime().services;
  const { showToast } = useFeedback();
  const code = useValidatedField({ schema: codeSchema });
  const password = useValidatedField({ schema: newPasswordSchema });

  const resetPassword = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const input = { code: code.validate(), password: password.validate() };
      if (input.code && input.password) {
        await authentication.resetPassword({ ...input, requestToken });
        showToast({ message: 'Password saved. You are signed in.' });
      }
    },
  });

  return (
    <>
      <CodeSentHeader channel="email" address={address} />
      <TextField
        {...code.inputProps}
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        {...password.inputProps}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => resetPassword.run()}
      />
      <Notice tone="danger" message={resetPassword.errorMessage} />
      <Button label="Save and sign in" isBusy={resetPassword.isBusy} onPress={resetPassword.run} />
    </>
  );
}
