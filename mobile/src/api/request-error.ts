import { errorResponseSchema, errorStatuses, type ErrorCode } from '@frostcall/contract';
import { isAxiosError } from 'axios';

export type RequestErrorCode = ErrorCode | 'network_error' | 'timeout';

/** A plain object, so that it can be stored in Redux. */
export interface RequestError {
  code: RequestErrorCode;
  /** Null when no response arrived. */
  status: number | null;
  message: string;
}

function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

/** Normalizes whatever a request, a query hook or `unwrap()` rejected with. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    return isRequestError(error)
      ? { code: error.code, status: error.status, message: error.message }
      : { code: 'internal_error', status: null, message: String(error) };
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { code: isTimeout ? 'timeout' : 'network_error', status: null, message: error.message };
  }
  const { status } = error.response;
  const body = errorResponseSchema.safeParse(error.response.data).data;
  // A proxy or a captive portal answers with its own body, which says nothing about the request.
  if (!body) return { code: 'service_unavailable', status, message: error.message };
  const code = body.code in errorStatuses ? (body.code as ErrorCode) : 'internal_error';
  return { code, status, message: body.message };
}
