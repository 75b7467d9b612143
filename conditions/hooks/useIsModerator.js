import { useCallback } from 'react';
import useOnlineQuery from '../../account/hooks/useOnlineQuery';
import useSession from '../../account/hooks/useSession';
import useRuntime from '../../common/hooks/useRuntime';

/** Decides only what is shown: the functions check the role again. */
export default function useIsModerator() {
  const { cloud } = useRuntime().drivers;
  const uid = useSession().user?.uid;
  const load = useCallback(
    async () => (uid ? cloud.getDocument(`roles/${uid}`) : null),
    [cloud, uid],
  );
  return useOnlineQuery({ load }).data?.moderator === true;
}
