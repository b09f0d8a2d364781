/** `text` with spaces at which no line breaks, so that "Advance ₹2,000" or a truck number wraps as one. */
export const unbroken = (text) => text && text.replaceAll(' ', '\u00a0');
