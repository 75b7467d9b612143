import { useState } from 'react';
import SignInNotice from '../account/components/SignInNotice';
import useSession from '../account/hooks/useSession';
import useUpgradePrompt from '../account/hooks/useUpgradePrompt';
import JobNotice from '../account/sync/components/JobNotice';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import ShareLinkCard from '../common/components/ShareLinkCard';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import { useDatabaseValue, useRecord } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import { gearLists } from './services/collections';
import { findShare, gearShareJobs, revokeShares, shareGearList } from './services/sharing';

const PRIVACY_MESSAGE =
  'Anyone with the link sees the items, their descriptions and weights, and your later edits. They need no account. Your name, walks and prices stay private.';
const SHARE_MESSAGES = {
  queued: 'The link will show this list once your phone has sent it, which needs signal.',
  sent: 'The link is live.',
  failed: 'The link could not be set up.',
};
const REVOCATION_MESSAGES = {
  queued: 'The old link still works until your phone has signal.',
  sent: 'The old link no longer works.',
  failed: 'The old link could not be stopped.',
};

export default function GearShareScreen({ route }) {
  const { gearListId } = route.params;
  const { database, drivers, config } = useRuntime();
  const { user } = useSession();
  const { confirm } = useFeedback();
  const { showUpgradePrompt } = useUpgradePrompt();
  const gearList = useRecord({ collection: gearLists, id: gearListId });
  const share = useDatabaseValue(() => findShare(database, gearListId));
  const [revokedToken, setRevokedToken] = useState(null);

  const createLink = useAsyncAction({
    // The page reads the synced list, and the server has refused this one.
    action: () =>
      gearList.syncError === 'limit'
        ? showUpgradePrompt(gearLists.limitAction)
        : shareGearList({ database, random: drivers.random, gearListId }),
  });

  const revokeLink = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Stop sharing this list?',
        message: 'The link will stop working for everyone. Sharing again makes a new one.',
        confirmLabel: 'Revoke link',
        isDestructive: true,
      });
      if (isConfirmed) {
        await revokeShares(database, gearListId);
        setRevokedToken(share.id);
      }
    },
  });

  if (!gearList) {
    return <NotFoundScreen itemName="gear list" />;
  }
  if (share) {
    return (
      <Screen>
        {gearList.syncState === 'queued' ? (
          <Notice tone="warning" message={SHARE_MESSAGES.queued} />
        ) : (
          <JobNotice kind={gearShareJobs} id={share.id} messages={SHARE_MESSAGES} />
        )}
        <ShareLinkCard
          url={`${config.webUrl}/gear/${share.id}`}
          message={`My gear list, ${gearList.name}:`}
        />
        <AppText color="muted">{PRIVACY_MESSAGE}</AppText>
        <Button variant="danger" label="Stop sharing" onPress={revokeLink.run} />
      </Screen>
    );
  }
  return (
    <Screen>
      {revokedToken && (
        <JobNotice kind={gearShareJobs} id={revokedToken} messages={REVOCATION_MESSAGES} />
      )}
      <EmptyState icon="link" title={`Share “${gearList.name}”`} message={PRIVACY_MESSAGE}>
        {user && <Button label="Create link" isBusy={createLink.isBusy} onPress={createLink.run} />}
      </EmptyState>
      <SignInNotice purpose="share a gear list" />
    </Screen>
  );
}
