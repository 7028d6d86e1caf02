import {
  addMinutes,
  DomainError,
  getErrorCode,
  limits,
  MINUTES_PER_DAY,
  type ErrorCode,
  type PushedMutation,
} from '@trade-service/domain';
import { toJsonText } from '../database/json-text.ts';
import type { LocalReader, LocalTransaction } from '../database/local-schema.ts';
import type { Bytes } from '../services/services.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

/** The `name` of a sync issue that records a refused upload. Its `id` is the file's. */
export const UPLOAD_ISSUE_NAME = 'uploadFile';

const PERMANENT_ERROR_CODES: ErrorCode[] = ['invalid_image', 'invalid_input', 'too_large', 'not_found'];

/** A third of the time that the server keeps an unused file, which leaves room for a wrong clock. */
const RESTORE_AGE_MINUTES = (limits.unusedFileDays / 3) * MINUTES_PER_DAY;
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Writes a file to permanent storage and queues its upload. Returns the id to store in a row. */
export async function saveFile(dependencies: SyncDependencies, content: Bytes): Promise<string> {
  const fileId = dependencies.createId();
  await dependencies.fileStorage.write(getFilePath(dependencies, fileId), content).catch((error: unknown) => {
    throw new DomainError('file_not_saved', `Cannot write the ${content.length} bytes of file ${fileId}`, {
      cause: error,
    });
  });
  await dependencies.database.write((transaction) => enqueueUpload(transaction, fileId));
  return fileId;
}

export async function enqueueUpload(transaction: LocalTransaction, fileId: string): Promise<void> {
  await transaction.insertInto('uploads').orIgnore().values({ fileId }).execute();
}

export async function isUploadQueued(reader: LocalReader, { fileId }: { fileId: string }): Promise<boolean> {
  const upload = await reader.selectFrom('uploads').select('fileId').where('fileId', '=', fileId).executeTakeFirst();
  return upload !== undefined;
}

export async function uploadFiles(dependencies: SyncDependencies): Promise<void> {
  for (const { fileId } of await dependencies.database.reader.selectFrom('uploads').select('fileId').execute()) {
    await uploadFileIfQueued(dependencies, fileId);
  }
}

/** A refused file moves to Sync issues. Any other failure throws, and the file stays queued. */
export async function uploadFileIfQueued(dependencies: SyncDependencies, fileId: string): Promise<void> {
  const { database, clock } = dependencies;
  if (!(await isUploadQueued(database.reader, { fileId }))) return;

  const errorCode = await uploadFile(dependencies, fileId);
  await database.write(async (transaction) => {
    await transaction.deleteFrom('uploads').where('fileId', '=', fileId).execute();
    if (errorCode === null) return;
    const issue = { id: fileId, name: UPLOAD_ISSUE_NAME, input: toJsonText({}), writtenIds: toJsonText([]) };
    await transaction
      .insertInto('syncIssues')
      .orIgnore()
      .values({ ...issue, createdAt: clock.now(), errorCode })
      .execute();
  });
}

/** Returns the local URI of a file, downloading it first if another device saved it. */
export async function getFileUri(dependencies: SyncDependencies, fileId: string): Promise<string> {
  const { api, fileStorage } = dependencies;
  const path = getFilePath(dependencies, fileId);
  return (await fileStorage.getUri(path)) ?? fileStorage.write(path, await api.download(`/api/files/${fileId}`));
}

/** Returns the local URI of an image's thumbnail, downloading it first, or of the image itself if the phone has it. */
export async function getThumbnailUri(dependencies: SyncDependencies, fileId: string): Promise<string> {
  const { api, fileStorage, userId } = dependencies;
  const path = `${userId}/thumbnails/${fileId}`;
  const storedUri = (await fileStorage.getUri(path)) ?? (await fileStorage.getUri(getFilePath(dependencies, fileId)));
  return storedUri ?? fileStorage.write(path, await api.download(`/api/files/${fileId}?size=thumbnail`));
}

/**
 * Returns the phone's files that old mutations refer to. The server may have deleted them as unused while the mutations
 * waited in the outbox or under Sync issues.
 */
export async function listFilesToRestore(
  dependencies: SyncDependencies,
  mutations: PushedMutation[],
): Promise<string[]> {
  const thresholdAt = addMinutes(dependencies.clock.now(), -RESTORE_AGE_MINUTES);
  const oldInputs = mutations.filter(({ createdAt }) => createdAt < thresholdAt).map(({ input }) => input);
  const fileIds: string[] = [];
  for (const id of new Set(JSON.stringify(oldInputs).match(UUID_PATTERN))) {
    if (await dependencies.fileStorage.getUri(getFilePath(dependencies, id))) fileIds.push(id);
  }
  return fileIds;
}

/** Returns null on success, and the error code of a permanent refusal. */
async function uploadFile(dependencies: SyncDependencies, fileId: string): Promise<ErrorCode | null> {
  try {
    const content = await dependencies.fileStorage.read(getFilePath(dependencies, fileId));
    if (!content) throw new DomainError('not_found', `File ${fileId} is missing from local storage`);
    await dependencies.api.upload(`/api/files/${fileId}`, content);
    return null;
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
    return getErrorCode(error);
  }
}

function getFilePath({ userId }: SyncDependencies, fileId: string): string {
  return `${userId}/files/${fileId}`;
}
