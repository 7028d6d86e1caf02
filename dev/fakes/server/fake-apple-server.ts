import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { z } from 'zod';
import type { AppleOptions } from '../../../apps/server/src/adapters/apple-token-client.ts';

const IDENTIFIERS = { clientId: 'com.example.app', teamId: 'TEAM123456', keyId: 'KEY1234567' };

const credentialsSchema = z.object({ client_id: z.literal(IDENTIFIERS.clientId), client_secret: z.string() });
const tokenRequestSchema = z.object({ code: z.string(), grant_type: z.literal('authorization_code') });
const revokeRequestSchema = z.object({ token: z.string(), token_type_hint: z.literal('refresh_token') });

export interface FakeApple {
  /** What `createAppleTokenClient` needs to use this server. */
  options: AppleOptions;
  /** The refresh tokens that have not been revoked. */
  subjectsByRefreshToken: Map<string, string>;
  /** While true, every request gets a 503. */
  isDown: boolean;
  /** Returns a single-use authorization code, as the phone's sign-in sheet would. */
  issueCode(subject: string): string;
  close(): Promise<void>;
}

/** Starts Apple's token and revocation endpoints on loopback. Both verify the client secret. */
export async function startFakeApple(): Promise<FakeApple> {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map<string, string>();
  const subjectsByRefreshToken = new Map<string, string>();
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.setErrorHandler((_error, _request, reply) => reply.status(400).send({ error: 'invalid_client' }));

  app.addHook('preHandler', async ({ body }, reply) => {
    if (apple.isDown) return reply.status(503).send();
    const { protectedHeader } = await jwtVerify(credentialsSchema.parse(body).client_secret, publicKey, {
      algorithms: ['ES256'],
      issuer: IDENTIFIERS.teamId,
      subject: IDENTIFIERS.clientId,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    });
    z.literal(IDENTIFIERS.keyId).parse(protectedHeader.kid);
  });

  app.post('/auth/token', ({ body }, reply) => {
    const { code } = tokenRequestSchema.parse(body);
    const subject = subjectsByCode.get(code);
    if (subject === undefined) return reply.status(400).send({ error: 'invalid_grant' });
    subjectsByCode.delete(code);
    const refreshToken = randomUUID();
    subjectsByRefreshToken.set(refreshToken, subject);
    return { refresh_token: refreshToken, id_token: new UnsecuredJWT({ sub: subject }).encode() };
  });

  app.post('/auth/revoke', ({ body }, reply) => {
    subjectsByRefreshToken.delete(revokeRequestSchema.parse(body).token);
    return reply.send();
  });

  const apple: FakeApple = {
    options: { ...IDENTIFIERS, privateKey, baseUrl: await app.listen({ host: '127.0.0.1', port: 0 }) },
    subjectsByRefreshToken,
    isDown: false,
    issueCode(subject) {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    close: () => app.close(),
  };
  return apple;
}
