import Notice from '../../common/components/Notice';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { RADIO_PROBLEMS } from '../services/statusText';

export default function PartyProblemNotices({ party }) {
  const { radio, location } = useRuntime().drivers;
  const { run: openRadioSettings } = useAsyncAction({ action: () => radio.openSettings() });
  const { run: openLocationSettings } = useAsyncAction({ action: () => location.openSettings() });
  const { run: requestLocation } = useAsyncAction({ action: () => location.requestPermission() });
  const locationAction = {
    denied: { label: 'Open settings', onPress: openLocationSettings },
    undetermined: { label: 'Allow location', onPress: requestLocation },
  }[party.locationPermission];

  return (
    <>
      <Notice
        tone="warning"
        {...RADIO_PROBLEMS[party.radioStatus]}
        action={
          party.radioStatus === 'denied' && { label: 'Open settings', onPress: openRadioSettings }
        }
      />
      {locationAction && (
        <Notice
          tone="warning"
          title="The others cannot see where you are"
          message="Fellmark is not allowed to use your location."
          action={locationAction}
        />
      )}
      <Notice tone="warning" title="Sharing by Bluetooth only" message={party.cloudRefusal} />
    </>
  );
}
