import { randomUUID } from 'node:crypto';
import { parseJsonText } from '../../apps/mobile/src/database/json-text.ts';
import { createSqliteReader } from '../../apps/mobile/src/database/sqlite-store.ts';
import type { Fetch, Services } from '../../apps/mobile/src/services/services.ts';
import {
  createAccount,
  openUserDatabase,
  type Account,
  type AccountOptions,
} from '../../apps/mobile/src/sync/account.ts';
import { syncOnce } from '../../apps/mobile/src/sync/sync-once.ts';
import { createMemoryFileStorage } from '../fakes/node/memory-file-storage.ts';
import { createSqliteOpener } from '../fakes/node/node-sqlite.ts';
import type { TestOwner } from './test-owner.ts';
import {
  addMinutes,
  tableNames,
  type MutationInput,
  type MutationName,
  type Session,
  type StoreReader,
} from '@trade-service/domain';

/** Without `openDatabase`, the phone starts with an empty database in memory. */
type Connection = Pick<Services, 'serverUrl' | 'fetch' | 'clock'> & Partial<Pick<Services, 'openDatabase'>>;

export const loseRequest: Fetch = () => Promise.reject(new TypeError('Network request failed'));

export const hangRequest: Fetch = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Request aborted'))));

export const loseResponse: Fetch = async (url, options) => {
  await (await fetch(url, options)).arrayBuffer();
  throw new TypeError('Network request failed');
};

/** The app's real database and sync code on `node:sqlite`, talking to the owner's server. */
export class TestPhone {
  /** Each request takes the first of these in place of `fetch`, until none are left. */
  nextFetches: Fetch[] = [];
  /** How far the phone's clock is ahead of the connection's. */
  clockOffsetMinutes = 0;
  hasSessionExpired = false;
  account!: Account;
  private readonly options: Pick<AccountOptions, 'services' | 'session'>;
  private readonly storage: Pick<Services, 'openDatabase'>;
  private controller = new AbortController();

  private constructor(session: Session, { serverUrl, fetch, clock, openDatabase = createSqliteOpener() }: Connection) {
    this.storage = { openDatabase };
    const services: AccountOptions['services'] = {
      serverUrl,
      fetch: (url, options) => (this.nextFetches.shift() ?? fetch)(url, options),
      clock: { now: () => addMinutes(clock.now(), this.clockOffsetMinutes) },
      createId: randomUUID,
      fileStorage: createMemoryFileStorage(),
    };
    this.options = { services, session };
  }

  static create({ server, session }: TestOwner): Promise<TestPhone> {
    return TestPhone.connect(session, { serverUrl: server.url, fetch, clock: server.dependencies.clock });
  }

  static async connect(session: Session, connection: Connection): Promise<TestPhone> {
    const phone = await TestPhone.open(session, connection);
    await phone.sync();
    return phone;
  }

  /** Opens the phone's database without syncing. */
  static async open(session: Session, connection: Connection): Promise<TestPhone> {
    const phone = new TestPhone(session, connection);
    await phone.restart();
    return phone;
  }

  get store(): StoreReader {
    return createSqliteReader(this.account.database.reader);
  }

  /** Drops everything in memory and opens the stored data again. */
  async restart(): Promise<void> {
    this.stop();
    this.controller = new AbortController();
    const database = await openUserDatabase(this.storage, this.options.session.userId);
    this.account = createAccount({
      ...this.options,
      database,
      signal: this.controller.signal,
      onUnauthenticated: () => (this.hasSessionExpired = true),
    });
  }

  stop(): void {
    this.controller.abort();
  }

  mutate<Name extends MutationName>(name: Name, input: MutationInput<Name>): Promise<void> {
    return this.account.mutate(name, input);
  }

  sync(): Promise<void> {
    return syncOnce(this.account);
  }

  listOutbox(): Promise<{ id: string; name: string }[]> {
    return this.account.database.reader.selectFrom('outbox').select(['id', 'name']).orderBy('sequence').execute();
  }

  listIssues(): Promise<{ id: string; name: string; errorCode: string; input: string }[]> {
    return this.account.database.reader
      .selectFrom('syncIssues')
      .select(['id', 'name', 'errorCode', 'input'])
      .orderBy('sequence')
      .execute();
  }

  /** Returns every synced row, by table and in id order. */
  async getAllRows(): Promise<Record<string, { id: string }[]>> {
    const rowsByTable: Record<string, { id: string }[]> = {};
    for (const table of tableNames) {
      const rows = await this.account.database.reader.selectFrom(table).select('data').orderBy('id').execute();
      rowsByTable[table] = rows.map(({ data }) => parseJsonText<{ id: string }>(data));
    }
    return rowsByTable;
  }
}
