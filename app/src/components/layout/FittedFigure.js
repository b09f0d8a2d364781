import { fittedSize, type } from '../../theme/type';
import AppText from './AppText';

/** A large figure that shrinks to `width` rather than break or be cut. */
export default function FittedFigure({ value, width, variant = 'lead', color }) {
  return (
    <AppText variant={variant} color={color} style={{ fontSize: fittedSize(type[variant], value, width) }}>
      {value}
    </AppText>
  );
}
