import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useFeedback from '../../common/hooks/useFeedback';
import usePreference from '../../common/hooks/usePreference';
import { revokedAccountPreference } from '../services/session';

/** Tells a walker who did not ask to sign out that their log is no longer being backed up. */
export default function SessionRevokedPrompt() {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [account, setAccount] = usePreference({ preference: revokedAccountPreference });
  const isPromptDue = account?.isAcknowledged === false;

  const showPrompt = useEffectEvent(async () => {
    const isAccepted = await confirm({
      title: 'You have been signed out',
      message:
        'This happens when your password is changed or your account is deleted. Your log is still on this phone and you can keep adding to it. Sign in again to back it up and to share.',
      confirmLabel: 'Sign in',
      cancelLabel: 'Not now',
    });
    await setAccount((current) => current && { ...current, isAcknowledged: true });
    if (isAccepted) {
      navigation.navigate('SignIn');
    }
  });

  useEffect(() => {
    if (isPromptDue) {
      showPrompt();
    }
  }, [isPromptDue]);

  return null;
}
