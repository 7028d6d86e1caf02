import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import { limits } from '@trade-service/domain';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { assertJsonShape } from './assert-json-shape.ts';
import { describeError } from './describe-error.ts';

const SHUTDOWN_GRACE_MS = 20_000;

/** Covers a full page of a pull. A compression stream keeps its input reachable until a major garbage collection. */
const SYNC_COMPRESSION_BYTES = 2_000_000;

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** `request.ip` is taken from X-Forwarded-For only if the connection comes from one of `trustedProxies`. */
export function createApp(logger: FastifyBaseLogger, trustedProxies: string[]): App {
  const app = fastify({
    trustProxy: trustedProxies,
    genReqId: () => randomUUID(),
    bodyLimit: limits.requestBytes,
    loggerInstance: logger.child({}, { serializers: { req: serializeRequest } }),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_BYTES,
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });

  app.addHook('preValidation', (request, _reply, done) => {
    assertJsonShape(request.body);
    done();
  });
  // A connection that is still open after its request would otherwise hold up shutdown until it times out.
  app.addHook('preClose', (done) => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    done();
  });

  app.setErrorHandler((error, request, reply) => {
    const { statusCode, ...body } = describeError(error, request);
    return reply.status(statusCode).send(body);
  });
  return app;
}

// The route pattern is logged in place of the URL, which can hold a public token.
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}
