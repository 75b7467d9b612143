import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import Card from '../../../common/components/Card';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import { joinDetails } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import usePreference from '../../../common/hooks/usePreference';
import { useDatabaseValue } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useActivityLink from '../hooks/useActivityLink';
import { descriptionsPreference, findWalkImport } from '../services/collections';
import HeldSummitCard from './HeldSummitCard';
import SummitOfferCard from './SummitOfferCard';

function UpdateDescriptionRow({ activityId }) {
  const { activityLink } = useRuntime().services;
  const { showToast } = useFeedback();
  const { link } = useActivityLink();
  const [isDescriptionEnabled] = usePreference({ preference: descriptionsPreference });
  const { run, isBusy } = useAsyncAction({
    async action() {
      await activityLink.updateDescription(activityId);
      showToast({ message: 'Strava will show these summits shortly' });
    },
  });
  if (!link?.canWriteDescriptions || !isDescriptionEnabled) {
    return null;
  }
  return (
    <ListRow
      title="Update its description"
      subtitle="After you tick or untick a summit"
      trailing={<Icon name="refresh" color="link" />}
      disabled={isBusy}
      onPress={run}
    />
  );
}

function ActivitySection({ walk, activityImport: { activityId, url, deviceName } }) {
  const openActivity = useAsyncAction({ action: () => Linking.openURL(url) });
  return (
    <Section title="From Strava">
      <Card isList>
        <ListRow
          role="link"
          title="View on Strava"
          subtitle={joinDetails(
            deviceName,
            !walk.trackBlobId && 'It has no track, so edit the walk to add its hills',
          )}
          trailing={<Icon name="open-outline" color="link" />}
          onPress={openActivity.run}
        />
        <UpdateDescriptionRow activityId={activityId} />
      </Card>
    </Section>
  );
}

export default function WalkSourceSection({ walk }) {
  const navigation = useNavigation();
  const activityImport = useDatabaseValue((database) => findWalkImport(database, walk));
  return (
    <>
      <HeldSummitCard walkId={walk.id} />
      {activityImport ? (
        <ActivitySection walk={walk} activityImport={activityImport} />
      ) : (
        <SummitOfferCard walkId={walk.id} onRemoved={navigation.goBack} />
      )}
    </>
  );
}
