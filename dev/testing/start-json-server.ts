import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { onTestFinished } from 'vitest';

/** Starts a server on loopback that records each request and answers with `responseBody`, until the test ends. */
export async function startJsonServer(
  responseBody: object | string,
  statusCode = 200,
): Promise<{ baseUrl: string; requests: object[] }> {
  const requests: object[] = [];
  const app = fastify().register(formBody);
  app.all('/*', ({ url, body, headers }, reply) => {
    requests.push({ url, body, authorization: headers.authorization });
    return reply.status(statusCode).send(responseBody);
  });
  onTestFinished(() => app.close());
  return { baseUrl: await app.listen({ host: '127.0.0.1', port: 0 }), requests };
}
