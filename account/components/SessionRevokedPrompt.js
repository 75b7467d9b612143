import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useFeedback from '../../common/hooks/useFeedback';
import usePreference from '../../common/hooks/usePreference';
import { sessionRevokedPreference } from '../services/session';

/** Explains an empty log to a walker who did not ask to sign out. */
export default function SessionRevokedPrompt() {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [wasRevoked, setWasRevoked] = usePreference({ preference: sessionRevokedPreference });

  const showPrompt = useEffectEvent(async () => {
    const isAccepted = await confirm({
      title: 'You have been signed out',
      message:
        'This happens when your password is changed or your account is deleted. Sign in again to see your log.',
      confirmLabel: 'Sign in',
      cancelLabel: 'Not now',
    });
    await setWasRevoked(false);
    if (isAccepted) {
      navigation.navigate('SignIn');
    }
  });

  useEffect(() => {
    if (wasRevoked) {
      showPrompt();
    }
  }, [wasRevoked]);

  return null;
}
