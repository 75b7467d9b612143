import useSession from '../../../account/hooks/useSession';
import Button from '../../../common/components/Button';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { blockAuthor, unblockAuthor } from '../../../conditions/services/reports/reportActions';
import useBlockedAuthorIds from '../hooks/useBlockedAuthorIds';

export default function BlockAuthorButton({ route }) {
  const { database } = useRuntime();
  const { showToast } = useFeedback();
  const { user } = useSession();
  const isBlocked = useBlockedAuthorIds().includes(route.userId);
  const unblocking = useAsyncAction({ action: () => unblockAuthor(database, route.userId) });
  const blocking = useAsyncAction({
    async action() {
      await blockAuthor(database, route);
      showToast({ message: 'Their routes, times and reports are no longer listed for you' });
    },
  });

  if (route.userId === user?.uid) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="ban-outline"
      label={isBlocked ? 'Unblock author' : 'Block author'}
      onPress={isBlocked ? unblocking.run : blocking.run}
    />
  );
}
