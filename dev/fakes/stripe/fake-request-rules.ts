import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { FAKE_STRIPE_SECRETS, type FakeStripe } from './fake-stripe.ts';
import { createStripeId } from './stripe-objects.ts';

type ApiHandler = (request: FastifyRequest) => object;

export const idParamsSchema = z.object({ id: z.string() });

export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Applies what every API request in `scope` is subject to: outages, the API key and Stripe's format for errors. */
export function registerRequestRules(scope: FastifyInstance, stripe: FakeStripe): void {
  scope.setErrorHandler((error: Error, _request, reply) => {
    const { statusCode, code } = error instanceof ApiError ? error : { statusCode: 400, code: undefined };
    const type = statusCode < 500 ? 'invalid_request_error' : 'api_error';
    return reply.status(statusCode).send({ error: { type, code, message: error.message } });
  });

  scope.addHook('onRequest', ({ headers }, _reply, done) => {
    if (stripe.isDown) throw new ApiError(500, 'The fake Stripe is down');
    if (headers.authorization !== `Bearer ${FAKE_STRIPE_SECRETS.secretKey}`) throw new ApiError(401, 'Invalid API key');
    done();
  });
}

/** Returns a handler that gives a repeated Idempotency-Key its first result. */
export function makeIdempotent(handleRequest: ApiHandler): ApiHandler {
  const resultsByKey = new Map<string, { bodyText: string; result: object }>();
  return (request) => {
    const key = String(request.headers['idempotency-key'] ?? createStripeId('key'));
    const bodyText = JSON.stringify(request.body);
    const entry = resultsByKey.get(key) ?? { bodyText, result: handleRequest(request) };
    if (entry.bodyText !== bodyText) throw new ApiError(400, 'This idempotency key was used with other parameters');
    resultsByKey.set(key, entry);
    return entry.result;
  };
}
