import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { noop } from 'es-toolkit';
import { openLocalDatabase } from '../../../apps/mobile/src/database/local-database.ts';
import type { SqlConnection, SqlParameter } from '../../../apps/mobile/src/database/sql-connection.ts';
import { createAccount, type Account, type AccountOptions } from '../../../apps/mobile/src/sync/account.ts';
import { systemClock } from '../../../apps/server/src/adapters/system-clock.ts';
import { createMemoryFileStorage } from '../../fakes/node/memory-file-storage.ts';
import type { Session } from '@trade-service/domain';

/** The app's database and sync engine on a SQLite file. It can stop between any two statements, as a killed app does. */
export class CrashingPhone {
  account!: Account;
  private readonly services: AccountOptions['services'];
  private readonly session: Session;
  private readonly databasePath: string;
  private sqlite!: DatabaseSync;
  private controller!: AbortController;
  private remainingStatementCount = Infinity;

  constructor(session: Session, serverUrl: string, databasePath: string) {
    const fileStorage = createMemoryFileStorage();
    this.services = { serverUrl, fetch, clock: systemClock, createId: randomUUID, fileStorage };
    this.session = session;
    this.databasePath = databasePath;
  }

  async launch(): Promise<void> {
    this.sqlite = new DatabaseSync(this.databasePath);
    this.controller = new AbortController();
    this.remainingStatementCount = Infinity;
    const { services, session, controller } = this;
    const database = await openLocalDatabase(this.createConnection(this.sqlite));
    this.account = createAccount({ services, session, database, signal: controller.signal, onUnauthenticated: noop });
    this.account.sync.setConditions({ isOnline: true });
  }

  /** Resolves once the phone has run `statementCount` more statements, and crashed before seeing the last one's result. */
  async crashAfter(statementCount: number): Promise<void> {
    this.remainingStatementCount = statementCount;
    await new Promise((resolve) => this.controller.signal.addEventListener('abort', resolve));
  }

  /** Aborts the requests in flight, and abandons any open transaction. */
  stop(): void {
    this.controller.abort();
    if (this.sqlite.isOpen) this.sqlite.close();
  }

  private createConnection(sqlite: DatabaseSync): SqlConnection {
    return {
      query: async <Row>(sql: string, parameters: SqlParameter[]) => {
        const rows = await Promise.resolve(sqlite.prepare(sql).all(...parameters));
        if (--this.remainingStatementCount === 0) this.stop();
        if (!sqlite.isOpen) throw new Error('The phone has crashed');
        return rows as Row[];
      },
    };
  }
}
