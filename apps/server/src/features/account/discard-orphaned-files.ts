import { createNotFoundError } from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import type { FileStorage } from '../../services/file-storage.ts';

/**
 * Returns a storage in which an upload or a PDF that was in flight during an account's deletion leaves no file.
 * The check follows the write, so either it or the deletion's own cleanup sees the file.
 */
export function discardOrphanedFiles(fileStorage: FileStorage, database: Database): FileStorage {
  return {
    ...fileStorage,
    async write(businessId, path, content) {
      await fileStorage.write(businessId, path, content);
      if (await database.selectFrom('businesses').select('id').where('id', '=', businessId).executeTakeFirst()) return;
      await fileStorage.deleteBusiness(businessId);
      throw createNotFoundError('businesses', businessId);
    },
  };
}
