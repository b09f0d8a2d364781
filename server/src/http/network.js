import ipaddr from 'ipaddr.js';

/** What login throttling counts against: an IPv4 address, or the /64 that one IPv6 customer is given. */
export function networkOf(ip) {
  // Some proxies forward the caller's port too.
  const host = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/.exec(ip)?.slice(1).find(Boolean) ?? ip;
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  if (address.kind() === 'ipv4') return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
