import { palette } from '../../theme/palette';
import { SMALLEST_TEXT } from '../../theme/type';
import AppText from './AppText';

const LONG_TITLE = 26;

/**
 * A header never scrolls away, so like a phone's own title bar its text does not grow with the text
 * size setting, and a long name is set smaller rather than cut.
 */
export default function HeaderText({ children, isTitle, highlighted }) {
  const look = isTitle
    ? { variant: 'title', role: 'heading', fontSize: children.length > LONG_TITLE ? 14 : 18 }
    : { variant: highlighted ? 'tag' : 'small', fontSize: SMALLEST_TEXT };
  return (
    <AppText
      variant={look.variant}
      role={look.role}
      color={highlighted && palette.accentText}
      allowFontScaling={false}
      style={{ fontSize: look.fontSize, flexShrink: 1, minWidth: 0 }}
    >
      {children}
    </AppText>
  );
}
