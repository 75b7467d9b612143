import LineThumbnail from '../../common/components/LineThumbnail';
import { decodeOutline } from '../services/trackOutline';

export default function WalkThumbnail({ outline, icon = 'footsteps-outline' }) {
  return <LineThumbnail points={outline ? decodeOutline(outline) : null} icon={icon} />;
}
