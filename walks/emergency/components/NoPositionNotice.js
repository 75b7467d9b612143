import Notice from '../../../common/components/Notice';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';

const CALL_ANYWAY = 'You can call without it: say where you set off from and what you last passed.';

export default function NoPositionNotice({ permission, requestPermission }) {
  const { location } = useRuntime().drivers;
  const request = useAsyncAction({ action: requestPermission });
  const action = {
    undetermined: { label: 'Allow location', onPress: request.run },
    denied: { label: 'Open settings', onPress: location.openSettings },
  }[permission];

  return action ? (
    <Notice
      tone="warning"
      title="Allow location to see your grid reference"
      message={CALL_ANYWAY}
      action={action}
    />
  ) : (
    <Notice
      icon="locate"
      title="Finding your position…"
      message={`GPS needs open sky and location switched on, but no phone signal. ${CALL_ANYWAY}`}
    />
  );
}
