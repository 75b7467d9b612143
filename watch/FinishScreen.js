import useBackButton from '../common/hooks/useBackButton';
import StatusFace from './components/StatusFace';

/** Save is on the side away from Finish, so a double tap cannot end the walk. */
export default function FinishScreen({ isSaving, onConfirm, onClose }) {
  useBackButton({ onPress: onClose });
  return (
    <StatusFace
      icon="flag"
      title={isSaving ? 'Saving…' : 'Finish walk?'}
      message="This stops recording and back-track"
      actions={[
        { label: 'Cancel', color: 'outline', disabled: isSaving, onPress: onClose },
        { label: 'Save', disabled: isSaving, onPress: onConfirm },
      ]}
    />
  );
}
