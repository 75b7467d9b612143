import { useNavigation } from '@react-navigation/native';
import JobNotice from '../../../account/sync/components/JobNotice';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import ShareLinkCard from '../../../common/components/ShareLinkCard';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { getLineId } from '../services/lineId';
import { getWebLink } from '../services/links';
import { sharedRouteJobs, withdrawRoute } from '../services/publishing';

const JOB_MESSAGES = {
  queued: 'The link will work once your phone has sent the route, which needs signal.',
  sent: 'Your route is public.',
  failed: 'The route could not be published.',
};

export default function PublicationDetails({ route, publication, onWithdrawn }) {
  const navigation = useNavigation();
  const { config, database } = useRuntime();
  const { confirm } = useFeedback();

  const withdrawal = useAsyncAction({
    async action() {
      const question = {
        title: 'Withdraw this route?',
        message:
          'Its link stops working and it leaves its hills’ pages. Anyone who has already opened it may still have a copy.',
        confirmLabel: 'Withdraw',
        isDestructive: true,
      };
      if (await confirm(question)) {
        await withdrawRoute(database, route.id);
        onWithdrawn();
      }
    },
  });

  return (
    <>
      <JobNotice kind={sharedRouteJobs} id={publication.id} messages={JOB_MESSAGES} />
      {publication.lineId !== getLineId(route.line) && (
        <Notice
          title="You have changed the line since"
          message="The link still gives the old one. To share the new line, withdraw it and publish again."
          action={{
            label: 'See the published copy',
            onPress: () => navigation.push('SharedRoute', { routeId: publication.id }),
          }}
        />
      )}
      <ShareLinkCard
        url={getWebLink(config.webUrl, publication.id)}
        message={`${route.name}, on Fellmark:`}
      />
      <AppText color="muted">
        Following and racing it is free, and does not use up anyone’s saved routes. Deleting your
        route withdraws it too.
      </AppText>
      <Button variant="danger" label="Withdraw route" onPress={withdrawal.run} />
    </>
  );
}
