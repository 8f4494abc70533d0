import ipaddr from 'ipaddr.js';

/** True for a globally routable unicast IP address. */
export function isPublicAddress(address: string): boolean {
  // `process` unwraps an IPv4-mapped IPv6 address.
  const parsedAddress = ipaddr.process(address);
  const isAllocated =
    parsedAddress.kind() === 'ipv4' || parsedAddress.match(ipaddr.parseCIDR('2000::/3'));
  return isAllocated && parsedAddress.range() === 'unicast';
}
