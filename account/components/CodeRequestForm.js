import { useNavigation } from '@react-navigation/native';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';

/** Sends a code to the address in `field`, which `Field` draws, then asks for that code. */
export default function CodeRequestForm({ channel, field, Field, submitLabel }) {
  const navigation = useNavigation();
  const { authentication } = useRuntime().services;

  const sendCode = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const address = field.validate();
      if (address) {
        const requestToken = await authentication.sendCode({ channel, address });
        navigation.navigate('SignInCode', { channel, address, requestToken, sentAt: Date.now() });
      }
    },
  });

  return (
    <>
      <Field {...field.inputProps} enterKeyHint="send" onSubmitEditing={() => sendCode.run()} />
      <Notice tone="danger" message={sendCode.errorMessage} />
      <Button label={submitLabel} isBusy={sendCode.isBusy} onPress={sendCode.run} />
    </>
  );
}
