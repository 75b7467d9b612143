import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme';

/** A decorative Ionicon. `color` is a key of `colors`. */
export default function Icon({ name, size = 20, color = 'text' }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
