import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import LoadingState from '../../common/components/LoadingState';
import Screen from '../../common/components/Screen';
import LinkDetails from './components/LinkDetails';
import LinkIntro from './components/LinkIntro';
import useActivityLink from './hooks/useActivityLink';

export default function ActivityLinkScreen() {
  const { link, isLoading, errorMessage, retry } = useActivityLink();
  if (errorMessage) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          title="Could not check your Strava connection"
          message={errorMessage}
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }
  if (isLoading || link?.isDisconnecting) {
    return (
      <Screen>
        <LoadingState
          message={isLoading ? 'Checking your Strava connection' : 'Disconnecting from Strava'}
        />
      </Screen>
    );
  }
  return link ? <LinkDetails link={link} /> : <LinkIntro />;
}
