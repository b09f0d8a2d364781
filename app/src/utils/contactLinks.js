export const mailLink = (address) => `mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`;

/** A link to the first number in free text such as "98765 43210 / 020-2555 0101", or null. */
export function callLink(contact) {
  const number = contact.match(/\+?\d[\d\s().-]{5,}/)?.[0].replace(/[^+\d]/g, '');
  return /^\+?\d{6,15}$/.test(number) ? `tel:${number}` : null;
}
