import usePreference from '../../common/hooks/usePreference';
import { revokedAccountPreference } from '../services/session';

/** The account whose log is open although Firebase has ended its session, or null. */
export default function useRevokedAccount() {
  const [revokedAccount] = usePreference({ preference: revokedAccountPreference });
  return revokedAccount;
}
