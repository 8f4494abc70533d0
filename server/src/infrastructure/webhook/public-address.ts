import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

/** True for a globally routable unicast IP address. */
export function isPublicAddress(address: string): boolean {
  // `process` unwraps an IPv4-mapped IPv6 address.
  const parsedAddress = ipaddr.process(address);
  const isAllocated =
    parsedAddress.kind() === 'ipv4' || parsedAddress.match(ipaddr.parseCIDR('2000::/3'));
  return isAllocated && parsedAddress.range() === 'unicast';
}

/** The host of `url` when it is an IP literal. `URL` normalizes decimal, octal and hex spellings. */
export function getLiteralAddress(url: string): string | undefined {
  const hostname = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return isIP(hostname) ? hostname : undefined;
}

/** True when `url` is known to be non-public without a DNS lookup. */
export function hasNonPublicHost(url: string): boolean {
  const address = getLiteralAddress(url);
  return address ? !isPublicAddress(address) : /(^|\.)localhost\.?$/.test(new URL(url).hostname);
}
