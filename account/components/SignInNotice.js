import { useNavigation } from '@react-navigation/native';
import Notice from '../../common/components/Notice';
import useSession from '../hooks/useSession';

/** Renders nothing when signed in. `purpose` completes "Sign in to …". */
export default function SignInNotice({ purpose }) {
  const navigation = useNavigation();
  const { user, canSignIn } = useSession();
  if (user) {
    return null;
  }
  if (!canSignIn) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={`This version of Fellmark has no accounts, so you cannot ${purpose}. Your log is kept on this phone.`}
      />
    );
  }
  return (
    <Notice
      icon="person-circle-outline"
      message={`Sign in to ${purpose}.`}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
