import { ApiError } from '@frostcall/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/errors';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const partName = error.validationContext === 'querystring' ? 'query' : error.validationContext;
    const problems = error.validation.slice(0, 10).map(issue => {
      const fieldPath = issue.instancePath.split('/').filter(Boolean);
      return `${[partName, ...fieldPath].join('.')}: ${issue.message}`;
    });
    return new ApiError('invalid_request', problems.join('; '));
  }
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'Database unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(status).type('application/json').send({ code, message });
}
