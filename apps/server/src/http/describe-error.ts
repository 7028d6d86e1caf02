import { DomainError, type ErrorCode } from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const statusCodes: Partial<Record<ErrorCode, number>> = {
  invalid_input: 400,
  invalid_image: 400,
  invalid_identity: 400,
  unauthenticated: 401,
  account_deleted: 401,
  subscription_lapsed: 402,
  invalid_signature: 401,
  business_required: 403,
  not_found: 404,
  rate_limited: 429,
  sms_limit_reached: 429,
  email_limit_reached: 429,
  upload_limit_reached: 429,
  server_unavailable: 503,
  stripe_unavailable: 503,
  xero_unavailable: 503,
  invalid_domain: 400,
  dns_unavailable: 503,
};

/** A validation error lists every issue, and a large body can have thousands. */
const MAX_MESSAGE_LENGTH = 1000;

/** Fastify's errors for a request that is malformed, too large or fails its schema. */
const requestErrorSchema = z.object({ statusCode: z.number().min(400).max(499), message: z.string() });

export interface ErrorDescription {
  statusCode: number;
  code: ErrorCode;
  message: string;
}

/** Maps an error to a response. An unexpected error is logged, and its message stays on the server. */
export function describeError(error: unknown, request: FastifyRequest): ErrorDescription {
  if (error instanceof DomainError) {
    return { statusCode: statusCodes[error.code] ?? 409, code: error.code, message: error.message };
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.statusCode === 413) {
    const message = `The body has more than ${request.routeOptions.bodyLimit} bytes`;
    return { statusCode: 413, code: 'too_large', message };
  }
  if (requestError) {
    const message = requestError.message.slice(0, MAX_MESSAGE_LENGTH);
    return { statusCode: requestError.statusCode, code: 'invalid_input', message };
  }

  request.log.error({ err: error }, 'Request failed');
  return { statusCode: 500, code: 'internal_error', message: 'Internal server error' };
}
