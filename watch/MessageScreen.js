import Icon from '../common/components/Icon';
import useBackButton from '../common/hooks/useBackButton';
import Face from './components/Face';
import FaceText from './components/FaceText';

export default function MessageScreen({ message, closeLabel = 'Close', onOpenSettings, onClose }) {
  useBackButton({ onPress: onClose });

  function openSettings() {
    onClose();
    onOpenSettings();
  }

  const actions = [{ label: closeLabel, color: 'outline', onPress: onClose }];
  if (onOpenSettings) {
    actions.push({ label: 'Allow', onPress: openSettings });
  }
  return (
    <Face actions={actions}>
      <Icon name="warning" size={28} color="warning" />
      <FaceText role="alert" variant="label" numberOfLines={3}>
        {message}
      </FaceText>
    </Face>
  );
}
