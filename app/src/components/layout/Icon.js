import Feather from '@expo/vector-icons/Feather';
import { palette } from '../../theme/palette';

export default function Icon({ name, size = 18, color = palette.muted }) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
