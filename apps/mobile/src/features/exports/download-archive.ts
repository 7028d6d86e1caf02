import { archiveEstimateSchema, DomainError, type ArchiveRequest } from '@trade-service/domain';
import type { FileDownloader } from '../../services/file-transfer.ts';
import type { Account } from '../../sync/account.ts';
import { uploadFiles } from '../../sync/files.ts';
import { abortOnStall } from './abort-on-stall.ts';

export interface DownloadProgress {
  byteCount: number;
  estimatedByteCount: number;
}

export interface ArchiveDownload {
  request: ArchiveRequest;
  /** Without an extension. */
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** Sends the pending edits and files, then downloads an archive in place of the previous one and returns its URI. */
export async function downloadArchive(
  account: Account,
  fileDownloader: FileDownloader,
  { request, fileName, signal, onProgress }: ArchiveDownload,
): Promise<string> {
  const { api, fileStorage, userId, createId } = account;
  await account.sync.flush();
  await uploadFiles(account);
  assertNotAborted(signal);
  const { estimatedByteCount } = await api.post('/api/exports/estimate', request, archiveEstimateSchema);
  assertNotAborted(signal);

  const archivesDirectory = `${userId}/exports/zip`;
  await fileStorage.deleteDirectory(archivesDirectory);
  // A cancelled download cleans up only its own directory, because the next one may have started.
  const directory = `${archivesDirectory}/${createId()}`;
  onProgress({ byteCount: 0, estimatedByteCount });
  try {
    return await abortOnStall(fileDownloader).download({
      ...api.buildRequest(`/api/exports/archive?${new URLSearchParams(request).toString()}`),
      path: `${directory}/${fileName}.zip`,
      signal,
      onProgress: (byteCount) => onProgress({ byteCount, estimatedByteCount }),
    });
  } catch (error) {
    await fileStorage.deleteDirectory(directory);
    throw new DomainError('download_failed', `The ${request.scope} archive did not download`, { cause: error });
  }
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new DomainError('download_failed', 'signal was aborted before the download started');
}
