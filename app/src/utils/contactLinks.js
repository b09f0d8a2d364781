export const mailLink = (address) => `mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`;
