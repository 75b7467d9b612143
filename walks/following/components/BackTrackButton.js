import MapButton from '../../../map/components/MapButton';
import useBackTrackSwitch from '../hooks/useBackTrackSwitch';

export default function BackTrackButton() {
  const { isAvailable, isOn, setIsOn } = useBackTrackSwitch();
  if (!isAvailable) {
    return null;
  }
  return (
    <MapButton
      icon="arrow-undo"
      label={isOn ? 'Switch back-track off' : 'Back-track'}
      isActive={isOn}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
