import { addMinutes, limits, MINUTES_PER_DAY } from '@trade-service/domain';
import { difference, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';
import { listReferencedFileIds } from './list-referenced-file-ids.ts';

/** Saturday at 15:00 UTC, which is Sunday before dawn in most of Australia. */
export const UNUSED_FILES_CRON = '0 15 * * 6';

/** An uploaded image, or a copy resized from it. PDFs are in other directories, and are never deleted. */
const IMAGE_PATH_PATTERN = /^(?:images|logos|website)\/([\da-f-]{36})/;

/** Enqueues a task for each business, so that one business's failure delays no other. */
export async function enqueueFileDeletions({ database, taskQueue }: Dependencies): Promise<void> {
  for (const { id } of await database.selectFrom('businesses').select('id').execute()) {
    await taskQueue.enqueue(database, id, { name: 'deleteUnusedFiles' });
  }
}

/**
 * Deletes the images that no row has referred to for `limits.unusedFileDays`. Until then an edit that is still on a phone
 * can refer to one, and a phone that pushes an older edit uploads its files again.
 */
export async function deleteUnusedFiles(
  dependencies: Dependencies,
  { businessId }: Pick<QueuedTask<'deleteUnusedFiles'>, 'businessId'>,
): Promise<void> {
  const { database, fileStorage, clock } = dependencies;
  const imagePaths = (await fileStorage.list(businessId)).filter((path) => IMAGE_PATH_PATTERN.test(path));
  const pathsByFileId = groupBy(imagePaths, (path) => String(IMAGE_PATH_PATTERN.exec(path)?.[1]));
  const unusedIds = difference(Object.keys(pathsByFileId), await listReferencedFileIds(database, businessId));
  await recordUnusedFiles(dependencies, businessId, unusedIds);

  const expiredFiles = await database
    .deleteFrom('unusedFiles')
    .where('businessId', '=', businessId)
    .where('unusedSince', '<=', addMinutes(clock.now(), -limits.unusedFileDays * MINUTES_PER_DAY))
    .returning('fileId')
    .execute();
  for (const path of expiredFiles.flatMap(({ fileId }) => pathsByFileId[fileId] ?? [])) {
    await fileStorage.delete(businessId, path);
  }
}

/** Makes `fileIds` the business's unused files. One that was already unused keeps its `unusedSince`. */
async function recordUnusedFiles(
  { database, clock }: Dependencies,
  businessId: string,
  fileIds: string[],
): Promise<void> {
  await sql`delete from unused_files where business_id = ${businessId} and file_id != all(${fileIds})`.execute(
    database,
  );
  await sql`
    insert into unused_files (business_id, file_id, unused_since)
    select id, unnest(${fileIds}::uuid[]), ${clock.now()} from businesses where id = ${businessId}
    on conflict do nothing
  `.execute(database);
}
