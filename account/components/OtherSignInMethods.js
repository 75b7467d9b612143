import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { colors } from '../../common/theme';

const PROVIDER_METHODS = [
  { id: 'apple', icon: 'logo-apple', label: 'Continue with Apple' },
  { id: 'google', icon: 'logo-google', label: 'Continue with Google' },
];
const PASSKEY_METHOD = { id: 'passkey', icon: 'finger-print', label: 'Use a passkey' };

export default function OtherSignInMethods() {
  const navigation = useNavigation();
  const { drivers, services } = useRuntime();
  const [activeMethodId, setActiveMethodId] = useState(null);
  const methods = [
    ...PROVIDER_METHODS,
    ...(drivers.passkeys.isSupported() ? [PASSKEY_METHOD] : []),
  ];

  const signIn = useAsyncAction({
    showsErrorInline: true,
    action(methodId) {
      setActiveMethodId(methodId);
      return methodId === PASSKEY_METHOD.id
        ? services.authentication.signInWithPasskey()
        : services.authentication.signInWithProvider(methodId);
    },
  });

  return (
    <>
      <Row>
        <View style={styles.rule} />
        <AppText variant="caption" color="muted">
          or
        </AppText>
        <View style={styles.rule} />
      </Row>
      <Notice tone="danger" message={signIn.errorMessage} />
      {methods.map(({ id, icon, label }) => (
        <Button
          key={id}
          variant="secondary"
          icon={icon}
          label={label}
          disabled={signIn.isBusy}
          isBusy={signIn.isBusy && id === activeMethodId}
          onPress={() => signIn.run(id)}
        />
      ))}
      <Button
        variant="secondary"
        icon="phone-portrait-outline"
        label="Use a phone number"
        disabled={signIn.isBusy}
        onPress={() => navigation.navigate('PhoneSignIn')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
});
