import { listAnswerFileIds } from '@trade-service/domain';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';

/** Returns the id of every file that a row of the business refers to. A test fails if a row gains a field that this lacks. */
export function listReferencedFileIds(database: Database, businessId: string): Promise<string[]> {
  // One snapshot, so that a file that moves from one row to another is seen in either.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { rows } = await sql<{ fileId: string | null }>`
        select logo_file_id as file_id from businesses where id = ${businessId}
        union select (seller ->> 'logoFileId')::uuid from invoices where business_id = ${businessId}
        union select receipt_file_id from expenses where business_id = ${businessId}
        union select file_id from job_photos where business_id = ${businessId}
      `.execute(transaction);
      const entries = await transaction
        .selectFrom('formEntries')
        .select('answers')
        .where('businessId', '=', businessId)
        .execute();
      const websites = await transaction
        .selectFrom('websites')
        .select(['photoFileIds', 'publishedContent'])
        .where('businessId', '=', businessId)
        .execute();

      return [
        ...compact(rows.map(({ fileId }) => fileId)),
        ...entries.flatMap(({ answers }) => listAnswerFileIds(answers)),
        ...websites.flatMap((website) => [...website.photoFileIds, ...(website.publishedContent?.photoFileIds ?? [])]),
      ];
    });
}
