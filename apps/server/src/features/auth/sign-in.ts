import { randomBytes } from 'node:crypto';
import { addMinutes, DomainError, type Session, type SignInRequest } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { createSession } from './sessions.ts';
import { storeAppleToken } from './store-apple-token.ts';

const NONCE_LIFETIME_MINUTES = 15;

/** Returns a single-use value for the provider to embed in its ID token, so that a stolen token can't be replayed. */
export async function createNonce({ database, clock }: Dependencies): Promise<string> {
  const now = clock.now();
  const nonce = randomBytes(32).toString('hex');
  await database.deleteFrom('signInNonces').where('expiresAt', '<=', now).execute();
  await database
    .insertInto('signInNonces')
    .values({ nonce, expiresAt: addMinutes(now, NONCE_LIFETIME_MINUTES) })
    .execute();
  return nonce;
}

/** Verifies a provider's ID token and starts a session. A user is keyed by provider and subject, never by email. */
export async function signIn(dependencies: Dependencies, request: SignInRequest): Promise<Session> {
  const { database, identityVerifier } = dependencies;
  const { subject, email } = await identityVerifier.verify(request);
  await consumeNonce(dependencies, request.nonce);

  const user = await database
    .insertInto('users')
    .values({ provider: request.provider, subject, email })
    .onConflict((conflict) =>
      conflict
        .columns(['provider', 'subject'])
        .doUpdateSet(({ fn }) => ({ email: fn.coalesce('excluded.email', 'users.email') })),
    )
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
  if (request.provider === 'apple' && request.authorizationCode !== undefined) {
    await storeAppleToken(dependencies, { id: user.id, subject }, request.authorizationCode);
  }
  const business = await database
    .selectFrom('businesses')
    .select('id')
    .where('ownerUid', '=', user.id)
    .executeTakeFirst();

  const token = await createSession(dependencies, user.id);
  return { token, userId: user.id, email: user.email, hasBusiness: business !== undefined };
}

async function consumeNonce({ database, clock }: Dependencies, nonce: string): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('signInNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new DomainError('invalid_identity', 'nonce is unknown, expired or already used');
}
