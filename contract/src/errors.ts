import { z } from 'zod';
import { authErrorStatuses } from './auth';
import { channelErrorStatuses } from './channels';
import { checkInErrorStatuses } from './check-ins';
import { draftErrorStatuses } from './drafts';
import { membershipErrorStatuses } from './memberships';
import { siteErrorStatuses } from './sites';

/** The HTTP status of every error code. */
export const errorStatuses = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...authErrorStatuses,
  ...channelErrorStatuses,
  ...checkInErrorStatuses,
  ...draftErrorStatuses,
  ...membershipErrorStatuses,
  ...siteErrorStatuses,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

/** `message` is technical. The app maps `code` to the user's words. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = errorStatuses[code];
  }
}
