import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { Agent, request } from 'undici';
import { getLiteralAddress, isPublicAddress } from './public-address';

export interface WebhookResponse {
  status: number;
  /** Empty when the body is too large or does not arrive in time. */
  body: string;
  retryAfter: string | undefined;
}

export interface WebhookClient {
  /** Posts JSON and follows no redirect. Rejects on a blocked address, a network error or a timeout. */
  post(url: string, payload: object): Promise<WebhookResponse>;
}

export class BlockedAddressError extends Error {
  constructor() {
    super('The webhook host resolves to an address that is not allowed');
  }
}

const MAX_RESPONSE_BYTES = 64 * 1024;

export function createWebhookClient({
  isAllowedAddress = isPublicAddress,
  timeoutMs = 10_000,
} = {}): WebhookClient {
  // Checking inside the socket's own lookup leaves no gap in which the DNS answer could change.
  const lookUpAllowedAddresses: LookupFunction = (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, []);
      const isAllowed = addresses.every(({ address }) => isAllowedAddress(address));
      callback(isAllowed ? null : new BlockedAddressError(), addresses);
    });
  };
  const dispatcher = new Agent({
    connect: { lookup: lookUpAllowedAddresses, autoSelectFamily: true },
    maxResponseSize: MAX_RESPONSE_BYTES,
  });

  return {
    async post(url, payload) {
      // Node skips the lookup for an IP literal.
      const address = getLiteralAddress(url);
      if (address && !isAllowedAddress(address)) throw new BlockedAddressError();

      const response = await request(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(payload),
        signal: AbortSignal.timeout(timeoutMs),
        dispatcher,
      });
      return {
        status: response.statusCode,
        // The status has decided the result, so a failure to read the body must not cause a retry.
        body: await response.body.text().catch(() => ''),
        retryAfter: response.headers['retry-after']?.toString(),
      };
    },
  };
}
