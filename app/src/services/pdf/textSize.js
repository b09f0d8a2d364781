// A phone cannot measure text before it prints, so sizes are estimated, in ems, and on the wide side.
// The widths are those of Helvetica and of Roboto, which Android prints in its place.

const WIDTHS = [
  [/[ijlI'|.,:;! ]/, 0.28],
  [/[frt()/-]/, 0.38],
  [/[cksvxyz]/, 0.52],
  [/[mwMW@%—]/, 0.92],
  [/[A-Z&]/, 0.72],
  [/[ -~–·]/, 0.57],
  [/[₹−]/, 0.64],
  [/[\p{Mn}\p{Cf}]/u, 0],
  // Devanagari's vowel signs, and then the other letters of the scripts up to Odia.
  [/[\u093e-\u094c]/, 0.32],
  [/[\u0900-\u0b7f]/, 0.7],
  // Tamil to Malayalam, and symbols, Chinese and emoji.
  [/[\u0b80-\u0d7f\u2300-\u{1faff}]/u, 1.25],
];
const OTHER_WIDTH = 0.76;
const BOLD_FACTOR = 1.07;

const knownWidths = new Map();

function characterWidth(character) {
  if (!knownWidths.has(character)) {
    knownWidths.set(character, WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_WIDTH);
  }
  return knownWidths.get(character);
}

export function textWidth(text, isBold) {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return isBold ? width * BOLD_FACTOR : width;
}

/** Text as lines of words. An array is one line, whose parts each stay whole as a word does. */
export function toLines(text) {
  if (Array.isArray(text)) return [text];
  return text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.split(/[ \t]+/));
}

/** How many lines `text` takes when it is wrapped at `width`. */
export function lineCount(text, width, isBold) {
  const space = textWidth(' ', isBold);
  let count = 0;
  for (const words of toLines(text)) {
    let used = 0;
    count += 1;
    for (const word of words) {
      const wordWidth = textWidth(word, isBold);
      if (used > 0 && used + wordWidth > width) {
        count += 1;
        used = 0;
      }
      // A word that is longer than a line is broken.
      count += Math.floor(wordWidth / width);
      used += (wordWidth % width) + space;
    }
  }
  return count;
}
