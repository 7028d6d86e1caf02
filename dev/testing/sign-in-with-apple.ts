import { buildFakeIdToken } from '../fakes/fake-id-token.ts';
import type { TemporaryServer } from '../server/temporary-server.ts';
import { requestNonce, requestSession } from './test-owner.ts';
import type { Session } from '@trade-service/domain';

export async function signInWithApple(
  { url, apple }: TemporaryServer,
  subject: string,
  authorizationCode = apple.issueCode(subject),
): Promise<Session> {
  const nonce = await requestNonce(url);
  const idToken = buildFakeIdToken(subject, nonce);
  return requestSession(url, { provider: 'apple', idToken, nonce, authorizationCode });
}
