import { noop } from 'es-toolkit/function';
import { sql } from 'kysely';
import { eraseLocalDatabase } from '../../database/erase-local-database.ts';
import type { Account } from '../../sync/account.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';

/** Erases the phone's copy of the business, unless it holds work that the server lacks. `account` must be stopped. */
export async function eraseCopyIfSynced(account: Account): Promise<void> {
  await waitForSync(account);
  const { pendingCount, issueCount } = await getSyncSummary(account.database.reader);
  if (pendingCount + issueCount === 0) await eraseCopy(account);
}

/** Erases the phone's copy of the business, unsynced work included. `account` must be stopped. */
export async function eraseCopy(account: Account): Promise<void> {
  await waitForSync(account);
  await account.database.write(async (transaction) => {
    // Otherwise SQLite leaves deleted rows in the file's free pages.
    await sql`pragma secure_delete = on`.execute(transaction);
    await eraseLocalDatabase(transaction);
    await sql`pragma secure_delete = off`.execute(transaction);
  });
  await account.fileStorage.deleteDirectory(account.userId);
}

// A sync that was in flight must finish first, or it would write rows into the erased database.
function waitForSync({ sync }: Account): Promise<void> {
  return sync.flush().catch(noop);
}
