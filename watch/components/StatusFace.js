import Icon from '../../common/components/Icon';
import Face from './Face';
import FaceText from './FaceText';

export default function StatusFace({ icon, color = 'link', title, message, actions }) {
  return (
    <Face actions={actions}>
      <Icon name={icon} size={30} color={color} />
      <FaceText variant="section">{title}</FaceText>
      <FaceText variant="caption" color="muted" numberOfLines={2}>
        {message}
      </FaceText>
    </Face>
  );
}
