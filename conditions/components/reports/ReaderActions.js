import { useState } from 'react';
import SignInNotice from '../../../account/components/SignInNotice';
import useSession from '../../../account/hooks/useSession';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import ListRow from '../../../common/components/ListRow';
import Row from '../../../common/components/Row';
import Sheet from '../../../common/components/Sheet';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import useHideReport from '../../hooks/useHideReport';
import useIsModerator from '../../hooks/useIsModerator';
import { FLAG_REASON_LABELS } from '../../services/reports/collections';
import { blockAuthor, flagReport } from '../../services/reports/reportActions';

/** What a walker can do about someone else's report. Each action removes it from their view. */
export default function ReaderActions({ report, onRemoved }) {
  const { database } = useRuntime();
  const { user } = useSession();
  const { confirm, showToast } = useFeedback();
  const isModerator = useIsModerator();
  const [isFlagSheetOpen, setIsFlagSheetOpen] = useState(false);
  const hideAction = useHideReport({ reportId: report.id, onHidden: onRemoved });

  const flagAction = useAsyncAction({
    async action(reason) {
      setIsFlagSheetOpen(false);
      await flagReport(database, { reportId: report.id, reason });
      showToast({ message: 'Flagged for a moderator, and hidden from you' });
      onRemoved();
    },
  });

  const blockAction = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: `Block ${report.authorName}?`,
        message:
          'You will no longer see their reports, and they will not be told. You can undo this in Profile, under Condition reports.',
        confirmLabel: 'Block',
        isDestructive: true,
      });
      if (isConfirmed) {
        await blockAuthor(database, report);
        onRemoved();
      }
    },
  });

  if (!user) {
    return <SignInNotice purpose="flag this report or block its author" />;
  }
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="flag-outline"
          label="Flag report"
          onPress={() => setIsFlagSheetOpen(true)}
        />
        <Button
          grow
          variant="secondary"
          icon="ban-outline"
          label="Block author"
          onPress={blockAction.run}
        />
      </Row>
      {isModerator && (
        <Button
          variant="danger"
          icon="eye-off-outline"
          label="Hide from everyone"
          isBusy={hideAction.isBusy}
          onPress={hideAction.run}
        />
      )}
      {isFlagSheetOpen && (
        <Sheet title="What is wrong with it?" onClose={() => setIsFlagSheetOpen(false)}>
          <Column gap={0}>
            {Object.entries(FLAG_REASON_LABELS).map(([reason, label]) => (
              <ListRow key={reason} title={label} onPress={() => flagAction.run(reason)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
