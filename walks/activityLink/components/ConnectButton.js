import useOnlineQuery from '../../../account/hooks/useOnlineQuery';
import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useIsOnline from '../../../common/hooks/useIsOnline';
import useRuntime from '../../../common/hooks/useRuntime';

export default function ConnectButton() {
  const { activityLink } = useRuntime().services;
  const isOnline = useIsOnline();
  const { data: availability } = useOnlineQuery({ load: activityLink.getAvailability });
  const connect = useAsyncAction({ action: activityLink.connect, showsErrorInline: true });
  if (!isOnline) {
    return (
      <Notice icon="cloud-offline-outline" message="You need a signal to connect to Strava." />
    );
  }
  if (availability?.isAvailable === false) {
    return <Notice message="Connecting to Strava is not available yet." />;
  }
  return (
    <>
      <Notice tone="danger" message={connect.errorMessage} />
      <Button label="Connect with Strava" isBusy={connect.isBusy} onPress={connect.run} />
    </>
  );
}
