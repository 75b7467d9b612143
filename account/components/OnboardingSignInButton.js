import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import useSession from '../hooks/useSession';

export default function OnboardingSignInButton({ onContinue }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user, canSignIn } = useSession();
  const hasContinuedRef = useRef(false);

  useEffect(() => {
    if (user && isFocused && !hasContinuedRef.current) {
      hasContinuedRef.current = true;
      onContinue();
    }
  }, [user, isFocused, onContinue]);

  if (!canSignIn) {
    return (
      <Notice icon="cloud-offline-outline" message="This version of Fellmark has no accounts." />
    );
  }
  return user ? (
    <Button label="Continue" onPress={onContinue} />
  ) : (
    <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
  );
}
