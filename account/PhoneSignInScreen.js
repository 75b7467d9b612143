import AppText from '../common/components/AppText';
import Screen from '../common/components/Screen';
import TextField from '../common/components/TextField';
import CodeRequestForm from './components/CodeRequestForm';
import useValidatedField from './hooks/useValidatedField';
import { phoneNumberSchema } from './services/signInInputs';

function PhoneNumberField(inputProps) {
  return (
    <TextField
      autoFocus
      label="Mobile number"
      hint="A UK or Irish mobile."
      inputMode="tel"
      autoComplete="tel"
      {...inputProps}
    />
  );
}

export default function PhoneSignInScreen() {
  const phoneNumber = useValidatedField({ schema: phoneNumberSchema });
  return (
    <Screen>
      <AppText variant="title">What is your number?</AppText>
      <AppText color="muted">
        A phone number has an account of its own. If your log is under an e-mail address, go back
        and use that.
      </AppText>
      <CodeRequestForm
        channel="phone"
        field={phoneNumber}
        Field={PhoneNumberField}
        submitLabel="Text me a code"
      />
    </Screen>
  );
}
