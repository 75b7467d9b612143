import SignInNotice from '../../../account/components/SignInNotice';
import useSession from '../../../account/hooks/useSession';
import Notice from '../../../common/components/Notice';
import { formatAge } from '../../../common/format/dates';
import useIsOnline from '../../../common/hooks/useIsOnline';

const UNCONFIRMED_MESSAGE =
  'Your account does not hold an ascent of every hill on this list, so it cannot be ranked yet. The completion stays on your profile.';

/** Says why a rank is pending or out of date. `rank` comes from useCompletionRank. */
export default function RankNotice({ rank }) {
  const { user } = useSession();
  const isOnline = useIsOnline();
  if (!user) {
    return <SignInNotice purpose="get your rank" />;
  }
  if (!isOnline) {
    const message = rank.standing
      ? `No signal. Your rank was last checked ${formatAge(Date.now() - rank.standing.updatedAt)}.`
      : 'Your rank will appear when you have signal.';
    return <Notice icon="cloud-offline-outline" message={message} />;
  }
  return (
    <Notice
      tone="warning"
      message={rank.isUnconfirmed && !rank.standing ? UNCONFIRMED_MESSAGE : rank.errorMessage}
      action={{ label: 'Try again', onPress: rank.reload }}
    />
  );
}
