import SignInNotice from '../../../account/components/SignInNotice';
import useSession from '../../../account/hooks/useSession';
import JobNotice from '../../../account/sync/components/JobNotice';
import Card from '../../../common/components/Card';
import SwitchRow from '../../../common/components/SwitchRow';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import { useRecord } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import { effortPublications } from '../services/collections';
import { publicEffortJobs, publishEffort, withdrawEffort } from '../services/publicEfforts';

const PUBLICATION_MESSAGES = {
  queued: 'Your time will be published when your phone has signal.',
  sent: 'Walkers who have this route can race your time.',
  failed: 'Your time could not be published.',
};
const WITHDRAWAL_MESSAGES = {
  queued: 'Your time stays public until your phone has signal.',
  failed: 'Your time could not be withdrawn.',
};

export default function PublishEffortCard({ effort }) {
  const { database } = useRuntime();
  const { user, displayName } = useSession();
  const isPublic = useRecord({ collection: effortPublications, id: effort.id }) !== null;
  const { run: setIsPublic } = useAsyncAction({
    action: (isOn) =>
      isOn ? publishEffort(database, { effort, displayName }) : withdrawEffort(database, effort.id),
  });
  if (!user) {
    return <SignInNotice purpose="let other walkers race this time" />;
  }
  return (
    <>
      <Card isList>
        <SwitchRow
          title="Publish this time"
          subtitle={`Shows your splits and the name “${displayName}”, but not your track`}
          value={isPublic}
          onChange={setIsPublic}
        />
      </Card>
      <JobNotice
        kind={publicEffortJobs}
        id={effort.id}
        messages={isPublic ? PUBLICATION_MESSAGES : WITHDRAWAL_MESSAGES}
      />
    </>
  );
}
