import { hash, randomBytes } from 'node:crypto';
import { addMinutes, countMinutesBetween, DomainError, MINUTES_PER_DAY } from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';

const SESSION_LIFETIME_MINUTES = 90 * MINUTES_PER_DAY;

/** Returns a new bearer token. Only its hash is stored. */
export async function createSession({ database, clock }: Dependencies, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMinutes(clock.now(), SESSION_LIFETIME_MINUTES);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

/** Sets `request.session` from the bearer token, and extends the session at most once a day. */
export async function authenticateRequest({ database, clock }: Dependencies, request: FastifyRequest): Promise<void> {
  const now = clock.now();
  const tokenHash = hashToken(request.headers.authorization?.replace(/^Bearer /, '') ?? '');
  const session = await database
    .selectFrom('sessions')
    .leftJoin('businesses', 'businesses.ownerUid', 'sessions.userId')
    .select(['sessions.userId', 'sessions.expiresAt', 'businesses.id as businessId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) throw await createAuthenticationError(database, tokenHash);

  const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
  if (countMinutesBetween(session.expiresAt, expiresAt) > MINUTES_PER_DAY) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  request.session = { tokenHash, userId: session.userId, businessId: session.businessId };
}

export async function deleteSession({ database }: Dependencies, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

async function createAuthenticationError(database: Database, tokenHash: string): Promise<DomainError> {
  const deletedSession = await database
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return deletedSession
    ? new DomainError('account_deleted', "The bearer token's account has been deleted")
    : new DomainError('unauthenticated', 'The bearer token is missing, unknown or expired');
}

function hashToken(token: string): string {
  return hash('sha256', token);
}
