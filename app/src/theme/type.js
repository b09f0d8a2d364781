import { PixelRatio } from 'react-native';
import { browserTextScale } from './browserTextScale';
import { fontFamily } from './fonts';

export const fonts = {
  regular: fontFamily('Inter_400Regular'),
  strong: fontFamily('Inter_600SemiBold'),
  display: fontFamily('SpaceGrotesk_700Bold'),
};
export const SMALLEST_TEXT = 11;

const face = (family, size) => ({ fontFamily: family, fontSize: size * browserTextScale });

export const type = {
  lead: face(fonts.display, 28),
  title: face(fonts.display, 18),
  strong: face(fonts.strong, 14),
  body: face(fonts.regular, 14),
  // iOS browsers zoom the page when a smaller field takes the focus.
  input: face(fonts.regular, 16),
  label: face(fonts.strong, 13),
  chip: face(fonts.strong, 12),
  small: face(fonts.regular, 12),
  tag: face(fonts.strong, SMALLEST_TEXT),
};

// As shares of the font's size: no digit of either font is wider, nor is any comma, point or space.
const CHARACTER_WIDTH = 0.64;
const SEPARATOR_WIDTH = 0.32;

/** About how wide `text` is on one line, erring on the wide side. */
export function textWidth({ fontSize }, text) {
  const separators = text.match(/[,. ]/g)?.length ?? 0;
  const ems = (text.length - separators) * CHARACTER_WIDTH + separators * SEPARATOR_WIDTH;
  return ems * fontSize * PixelRatio.getFontScale();
}

/** The style's size, or the largest at which `text` stays on one line of `width`. */
export function fittedSize(style, text, width) {
  return style.fontSize * Math.min(1, width / textWidth(style, text));
}
