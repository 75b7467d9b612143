import { useState } from 'react';
import SignInNotice from '../../account/components/SignInNotice';
import useSession from '../../account/hooks/useSession';
import JobNotice from '../../account/sync/components/JobNotice';
import Button from '../../common/components/Button';
import NotFoundScreen from '../../common/components/NotFoundScreen';
import Screen from '../../common/components/Screen';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import { useDatabaseValue, useRecord } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { routes } from '../services/collections';
import PublicationDetails from './components/PublicationDetails';
import PublicationPreview from './components/PublicationPreview';
import { findPublication, publishRoute, sharedRouteJobs } from './services/publishing';

const WITHDRAWAL_MESSAGES = {
  queued: 'The route stays public until your phone has signal.',
  sent: 'The route has been withdrawn.',
  failed: 'The route could not be withdrawn.',
};

export default function PublishRouteScreen({ route: { params } }) {
  const { database, drivers } = useRuntime();
  const { user, displayName } = useSession();
  const route = useRecord({ collection: routes, id: params.routeId });
  const publication = useDatabaseValue(() => findPublication(database, params.routeId));
  const [withdrawnId, setWithdrawnId] = useState(null);
  const publishing = useAsyncAction({
    action: () =>
      publishRoute({ database, random: drivers.random, route, authorName: displayName }),
  });

  if (!route) {
    return <NotFoundScreen itemName="route" />;
  }
  if (publication) {
    return (
      <Screen key={publication.id}>
        <PublicationDetails
          route={route}
          publication={publication}
          onWithdrawn={() => setWithdrawnId(publication.id)}
        />
      </Screen>
    );
  }
  const publishButton = (
    <Button icon="earth" label="Publish" isBusy={publishing.isBusy} onPress={publishing.run} />
  );
  return (
    <Screen footer={user ? publishButton : <SignInNotice purpose="publish a route" />}>
      {withdrawnId && (
        <JobNotice kind={sharedRouteJobs} id={withdrawnId} messages={WITHDRAWAL_MESSAGES} />
      )}
      <PublicationPreview route={route} authorName={displayName} />
    </Screen>
  );
}
