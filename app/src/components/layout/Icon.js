import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { palette } from '../../theme/palette';

function Icon({ name, size = 18, color = palette.muted }) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
