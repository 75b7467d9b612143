import { StyleSheet } from 'react-native';
import Button from '../../../common/components/Button';
import { formatCount } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { spacing } from '../../../common/theme';

function describeDisconnection(walkCount) {
  return walkCount > 0
    ? `This removes the track, name and figures from ${formatCount(walkCount, 'walk')}. Your notes and photos stay, and you choose next whether to keep the summits.`
    : 'New hikes on Strava will no longer tick your lists.';
}

export default function DisconnectButton({ walkCount }) {
  const { activityLink } = useRuntime().services;
  const { confirm } = useFeedback();
  const { run, isBusy } = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Disconnect Strava?',
        message: describeDisconnection(walkCount),
        confirmLabel: 'Disconnect',
        isDestructive: true,
      });
      if (isConfirmed) {
        await activityLink.disconnect();
      }
    },
  });
  return (
    <Button
      variant="danger"
      label="Disconnect Strava"
      isBusy={isBusy}
      onPress={run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.page },
});
