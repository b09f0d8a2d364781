const UTF_16_MARKS = { fffe: 'utf-16le', feff: 'utf-16be' };

/** Text as editors and shells save it: UTF-8, or UTF-16 with its byte-order mark, which is dropped. */
export function decodeText(bytes, source) {
  const notText = new Error(`${source} is not UTF-8 text. Save it as UTF-8.`);
  let text;
  try {
    text = new TextDecoder(UTF_16_MARKS[bytes.toString('hex', 0, 2)] ?? 'utf-8', { fatal: true }).decode(
      bytes,
    );
  } catch {
    throw notText;
  }
  if (text.includes('\0')) throw notText;
  return text;
}
