import { sessionSchema, type Session } from '@trade-service/domain';
import type { SecureStorage } from '../../services/services.ts';

const SESSION_KEY = 'session';

/** A value that does not match the schema reads as null, so that the user can sign in again. */
export async function readStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  const sessionText = await secureStorage.get(SESSION_KEY);
  return sessionText === null ? null : (sessionSchema.safeParse(JSON.parse(sessionText)).data ?? null);
}

/** Null removes the stored session. */
export function storeSession(secureStorage: SecureStorage, session: Session | null): Promise<void> {
  return session ? secureStorage.set(SESSION_KEY, JSON.stringify(session)) : secureStorage.delete(SESSION_KEY);
}
