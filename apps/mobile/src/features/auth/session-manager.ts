import {
  deleteAccountResponseSchema,
  getErrorCode,
  nonceResponseSchema,
  sessionSchema,
  type Session,
} from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../../database/local-database.ts';
import type { AuthProvider, Services } from '../../services/services.ts';
import { createAccount, openUserDatabase, type Account } from '../../sync/account.ts';
import { createApiClient } from '../../sync/api-client.ts';
import { createStallDetector } from '../../sync/stall-detector.ts';
import { eraseCopy, eraseCopyIfSynced } from './erase-account-copy.ts';
import { queueRevocation, sendQueuedRevocation } from './revoke-session.ts';
import { readStoredSession, storeSession } from './stored-session.ts';

/** `deletedExceptAtApple`: the account is deleted, but the user's Apple Account still lists the app. */
export type SignOutReason = 'expired' | 'deleted' | 'deletedExceptAtApple';

export type SessionState =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; session: Session; account: Account };

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Opens the stored session, if any, without waiting for the network. */
  restore(): Promise<void>;
  /** Resolves false if the user cancelled. */
  signIn(provider: AuthProvider): Promise<boolean>;
  recordBusinessCreated(): Promise<void>;
  /** Erases the phone's copy of the business, unless it holds work that the server lacks. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and then the phone's copy. */
  deleteAccount(): Promise<void>;
  /** Stops the account's background requests. */
  stop(): void;
}

export function createSessionManager(services: Services): SessionManager {
  const { serverUrl, secureStorage } = services;
  const { fetch } = createStallDetector(services);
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
      onUnauthenticated(code) {
        if (signal.aborted) return;
        void (code === 'account_deleted' ? closeDeletedAccount(account) : closeSession('expired'));
      },
    });
    if (!signal.aborted) state.setState({ status: 'signedIn', session, account }, true);
  }

  async function closeSession(reason: SignOutReason | null): Promise<void> {
    accountController.abort();
    await storeSession(secureStorage, null);
    state.setState({ status: 'signedOut', reason }, true);
  }

  function revokeInBackground(): void {
    sendQueuedRevocation(services).catch((error: unknown) => console.warn('The session was not revoked', error));
  }

  async function closeDeletedAccount(account: Account): Promise<void> {
    accountController.abort();
    state.setState({ status: 'signedOut', reason: 'deleted' }, true);
    // The session goes last, so that after a crash the next launch is told again and finishes the erasure.
    erasure = eraseCopy(account).then(() => storeSession(secureStorage, null));
    await erasure;
  }

  return {
    state,

    async restore() {
      revokeInBackground();
      try {
        const session = await readStoredSession(secureStorage);
        if (session) await openSession(session);
        else state.setState({ status: 'signedOut', reason: null }, true);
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
      revokeInBackground();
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
      await closeSession(null);
      erasure = eraseCopyIfSynced(account);
      await queueRevocation(services, session.token);
      revokeInBackground();
      await erasure;
    },

    async deleteAccount() {
      const current = state.getState();
      if (current.status !== 'signedIn') return;
      const { signal } = accountController;
      // The account's own client would abort this request when its long poll learns of the deletion.
      const api = createApiClient({ serverUrl, fetch, token: current.session.token });
      const response = await api
        .post('/api/account/delete', {}, deleteAccountResponseSchema)
        .catch((error: unknown) => {
          // An earlier attempt succeeded, and its response was lost.
          if (getErrorCode(error) === 'account_deleted') return null;
          throw error;
        });

      if (!signal.aborted) await closeDeletedAccount(current.account);
      if (response?.hasUnrevokedAppleAccess && state.getState().status === 'signedOut') {
        state.setState({ status: 'signedOut', reason: 'deletedExceptAtApple' }, true);
      }
    },

    stop: () => accountController.abort(),
  };
}
