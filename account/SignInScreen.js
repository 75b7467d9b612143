import { useEffect, useRef } from 'react';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Column from '../common/components/Column';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import useIsOnline from '../common/hooks/useIsOnline';
import CodeRequestForm from './components/CodeRequestForm';
import EmailField from './components/EmailField';
import LegalLinks from './components/LegalLinks';
import OtherSignInMethods from './components/OtherSignInMethods';
import SignInNotice from './components/SignInNotice';
import useRevokedAccount from './hooks/useRevokedAccount';
import useSession from './hooks/useSession';
import useValidatedField from './hooks/useValidatedField';
import { emailSchema } from './services/signInInputs';

/** Closes this screen, with any later sign-in step above it, once there is a user. */
function useCloseWhenSignedIn({ navigation, route, user }) {
  const hasClosedRef = useRef(false);
  useEffect(() => {
    if (user && !hasClosedRef.current) {
      hasClosedRef.current = true;
      const { routes } = navigation.getState();
      navigation.pop(routes.length - routes.findIndex(({ key }) => key === route.key));
    }
  }, [navigation, route.key, user]);
}

export default function SignInScreen({ navigation, route }) {
  const { user, canSignIn } = useSession();
  const revokedAccount = useRevokedAccount();
  const isOnline = useIsOnline();
  const email = useValidatedField({ schema: emailSchema });
  useCloseWhenSignedIn({ navigation, route, user });

  if (!canSignIn) {
    return (
      <Screen>
        <SignInNotice purpose="sign in" />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText variant="title">Keep your log safe</AppText>
      <AppText color="muted">
        {revokedAccount
          ? `Sign in as ${revokedAccount.address ?? 'before'} to carry on with this log. Any other account has a log of its own, so save a backup first if you are switching.`
          : 'With a free account your hills follow you to any phone. What you have logged here comes too.'}
      </AppText>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="No signal. Carry on without an account and sign in later."
        />
      )}
      <CodeRequestForm
        channel="email"
        field={email}
        Field={EmailField}
        submitLabel="E-mail me a code"
      />
      <Button
        variant="link"
        label="Use a password"
        onPress={() => navigation.navigate('PasswordSignIn', { email: email.value })}
      />
      <OtherSignInMethods />
      <Column gap={0}>
        <AppText variant="caption" color="muted" align="center">
          By signing in you accept the terms of use.
        </AppText>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
