import { DomainError, type ErrorCode } from '@trade-service/domain';
import type { FastifyBaseLogger } from 'fastify';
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
  stripe_unavailable: 503,
  xero_unavailable: 503,
  invalid_domain: 400,
  dns_unavailable: 503,
};

/** Fastify's errors for a request that is malformed, too large or fails its schema. */
const requestErrorSchema = z.object({ statusCode: z.number().min(400).max(499), message: z.string() });

export interface ErrorDescription {
  statusCode: number;
  code: ErrorCode;
  message: string;
}

/** Maps an error to a response. An unexpected error is logged, and its message stays on the server. */
export function describeError(error: unknown, logger: FastifyBaseLogger): ErrorDescription {
  if (error instanceof DomainError) {
    return { statusCode: statusCodes[error.code] ?? 409, code: error.code, message: error.message };
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError) return { ...requestError, code: requestError.statusCode === 413 ? 'too_large' : 'invalid_input' };

  logger.error({ err: error }, 'Request failed');
  return { statusCode: 500, code: 'internal_error', message: 'Internal server error' };
}
