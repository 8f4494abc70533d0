import type { FailureCause } from '@frostcall/contract';
import {
  BlockedAddressError,
  type WebhookResponse,
} from '../../infrastructure/webhook/webhook-client';

export interface SendFailure {
  cause: FailureCause;
  /** The receiver's `Retry-After`. */
  retryAfterMs?: number;
  failedAddresses?: string[];
}

/** `Retry-After` is a number of seconds or an HTTP date. */
export function parseRetryAfter(header: string | undefined, now: Date): number | undefined {
  if (!header) return undefined;
  const delayMs = /^\d+(\.\d+)?$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - now.getTime();
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

export function getResponseFailureCause({
  status,
  body,
}: WebhookResponse): FailureCause | undefined {
  if (status < 300) return undefined;
  if (status < 400) return 'webhook_redirected';
  if (body.includes('channel_is_archived')) return 'channel_archived';
  // Teams answers 400 for a workflow that was switched off.
  if (status === 404 || status === 410 || body.includes('WorkflowTriggerIsNotEnabled')) {
    return 'webhook_not_found';
  }
  if (status === 401 || status === 403) return 'webhook_forbidden';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rate_limited';
  return status < 500 ? 'message_rejected' : 'service_error';
}

export function getRequestFailureCause(error: unknown): FailureCause {
  if (error instanceof BlockedAddressError) return 'webhook_blocked';
  return error instanceof Error && error.name.endsWith('TimeoutError') ? 'timeout' : 'unreachable';
}
