import { instantSchema, type MutationInput, type MutationName, type Session } from '@trade-service/domain';
import { openLocalDatabase, type LocalDatabase } from '../database/local-database.ts';
import type { Services } from '../services/services.ts';
import { createApiClient, type ApiClientOptions } from './api-client.ts';
import { enqueueMutation } from './outbox.ts';
import { getSyncState } from './pull-changes.ts';
import { createStallDetector } from './stall-detector.ts';
import { assertMutationAllowed } from './subscription-cache.ts';
import type { SyncDependencies } from './sync-dependencies.ts';
import { createSyncEngine, type SyncEngine } from './sync-engine.ts';

/** The signed-in user's database, API client and sync engine. */
export interface Account extends SyncDependencies {
  sync: SyncEngine;
  /** Applies an edit on the phone and queues it for the server. Never waits for the network. */
  mutate: <Name extends MutationName>(name: Name, input: MutationInput<Name>) => Promise<void>;
}

export interface AccountOptions {
  services: Pick<Services, 'serverUrl' | 'fetch' | 'clock' | 'createId' | 'fileStorage'>;
  database: LocalDatabase;
  session: Pick<Session, 'token' | 'userId'>;
  /** Stops the account's requests and retries. */
  signal: AbortSignal;
  onUnauthenticated: ApiClientOptions['onUnauthenticated'];
}

export async function openUserDatabase(
  { openDatabase }: Pick<Services, 'openDatabase'>,
  userId: string,
): Promise<LocalDatabase> {
  return openLocalDatabase(await openDatabase(`${userId}.db`));
}

export function createAccount({ services, session, database, signal, onUnauthenticated }: AccountOptions): Account {
  const { serverUrl, clock, createId, fileStorage } = services;
  const { token, userId } = session;

  const stallDetector = createStallDetector(services);
  const apiOptions = { serverUrl, token, signal, onUnauthenticated };
  const api = createApiClient({ ...apiOptions, fetch: stallDetector.fetch });
  const backgroundApi = createApiClient({ ...apiOptions, fetch: stallDetector.backgroundFetch });
  const dependencies = { userId, database, api, clock, createId, fileStorage };
  const sync = createSyncEngine(dependencies, { stallDetector, backgroundApi, signal });

  return {
    ...dependencies,
    sync,
    async mutate(name, input) {
      const mutation = { id: createId(), name, input, createdAt: clock.now() };
      await database.write(async (transaction) => {
        await assertMutationAllowed(transaction, mutation);
        const { lastSyncedAt } = await getSyncState(transaction);
        await enqueueMutation(transaction, {
          ...mutation,
          createdAt: correctEditTime(mutation.createdAt, lastSyncedAt),
        });
      });
      sync.requestSync();
    },
  };
}

/** An edit is never earlier than the server's time at the last pull, so a slow clock cannot backdate an invoice. */
function correctEditTime(phoneTime: string, lastSyncedAt: string | null): string {
  if (lastSyncedAt === null) return phoneTime;
  return phoneTime >= lastSyncedAt && instantSchema.safeParse(phoneTime).success ? phoneTime : lastSyncedAt;
}
