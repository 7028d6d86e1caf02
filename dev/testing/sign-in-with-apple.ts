import { buildFakeIdToken } from '../fakes/fake-id-token.ts';
import type { TemporaryServer } from '../server/temporary-server.ts';
import { sendRequest } from './test-owner.ts';
import { nonceResponseSchema, sessionSchema, type Session } from '@trade-service/domain';

export async function signInWithApple(
  { url, apple }: TemporaryServer,
  subject: string,
  authorizationCode = apple.issueCode(subject),
): Promise<Session> {
  const { nonce } = nonceResponseSchema.parse(await (await sendRequest(`${url}/api/auth/nonce`, {})).json());
  const body = { provider: 'apple', idToken: buildFakeIdToken(subject, nonce), nonce, authorizationCode };
  return sessionSchema.parse(await (await sendRequest(`${url}/api/auth/sign-in`, { body })).json());
}
