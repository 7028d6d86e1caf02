import { emptyResponseSchema, nonceResponseSchema, sessionSchema, type Session } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { eraseLocalDatabase } from '../../database/erase-local-database.ts';
import type { LocalDatabase } from '../../database/local-database.ts';
import type { AuthProvider, Services } from '../../services/services.ts';
import { createAccount, openUserDatabase, type Account } from '../../sync/account.ts';
import { createApiClient } from '../../sync/api-client.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';
import { readStoredSession, storeSession } from './stored-session.ts';

export type SessionState =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; session: Session; account: Account };

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Opens the stored session, if any, without touching the network. */
  restore(): Promise<void>;
  /** Resolves false if the user cancelled. */
  signIn(provider: AuthProvider): Promise<boolean>;
  recordBusinessCreated(): Promise<void>;
  /** Erases the phone's copy of the business, unless it holds work that the server lacks. */
  signOut(): Promise<void>;
  /** Stops the account's background requests. */
  stop(): void;
}

export function createSessionManager(services: Services): SessionManager {
  const { serverUrl, fetch, secureStorage } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  let accountController = new AbortController();
  // The erasure that the last sign-out began. A new sign-in waits for it.
  let erasure = Promise.resolve();
  // Two instances on one file would interleave their transactions, so each user's database is opened once.
  const databasesByUserId = new Map<string, LocalDatabase>();

  async function openSession(session: Session): Promise<void> {
    accountController.abort();
    accountController = new AbortController();
    const { signal } = accountController;
    const database = databasesByUserId.get(session.userId) ?? (await openUserDatabase(services, session.userId));
    databasesByUserId.set(session.userId, database);
    const account = createAccount({
      services,
      session,
      database,
      signal,
      onUnauthenticated: () => void closeSession(true),
    });
    if (!signal.aborted) state.setState({ status: 'signedIn', session, account }, true);
  }

  async function closeSession(hasExpired: boolean): Promise<void> {
    accountController.abort();
    await storeSession(secureStorage, null);
    state.setState({ status: 'signedOut', hasExpired }, true);
  }

  return {
    state,

    async restore() {
      try {
        const session = await readStoredSession(secureStorage);
        if (session) await openSession(session);
        else state.setState({ status: 'signedOut', hasExpired: false }, true);
      } catch (error) {
        console.error('The stored session could not be opened', error);
        state.setState({ status: 'error' }, true);
      }
    },

    async signIn(provider) {
      const api = createApiClient({ serverUrl, fetch, token: null });
      const { nonce } = await api.post('/api/auth/nonce', {}, nonceResponseSchema);
      const identity = await provider.signIn(nonce);
      if (!identity) return false;

      const session = await api.post(
        '/api/auth/sign-in',
        { ...identity, provider: provider.name, nonce },
        sessionSchema,
      );
      await erasure.catch(noop);
      await storeSession(secureStorage, session);
      await openSession(session);
      return true;
    },

    async recordBusinessCreated() {
      const current = state.getState();
      if (current.status !== 'signedIn') return;
      const session = { ...current.session, hasBusiness: true };
      await storeSession(secureStorage, session);
      state.setState({ ...current, session }, true);
    },

    async signOut() {
      const current = state.getState();
      if (current.status !== 'signedIn') return;
      const { account, session } = current;
      await closeSession(false);
      // Signing out works offline. If this request fails, the token is gone from the phone and expires unused.
      createApiClient({ serverUrl, fetch, token: session.token })
        .post('/api/auth/sign-out', {}, emptyResponseSchema)
        .catch(noop);

      erasure = eraseIfSynced(account);
      await erasure;
    },

    stop: () => accountController.abort(),
  };
}

async function eraseIfSynced({ sync, database, fileStorage, userId }: Account): Promise<void> {
  // A sync that was in flight must finish first, or it would write rows into the erased database.
  await sync.flush().catch(noop);
  const { pendingCount, issueCount } = await getSyncSummary(database.reader);
  if (pendingCount + issueCount > 0) return;
  await database.write(eraseLocalDatabase);
  await fileStorage.deleteDirectory(userId);
}
