import { useEffect, useState } from 'react';
import { useAccount, useSyncStatus } from '../../sync/account-context.ts';
import { getFileUri, getThumbnailUri } from '../../sync/files.ts';

const RETRY_INTERVAL_MS = 15_000;

export type StoredFile = { status: 'loading' | 'unavailable' } | { status: 'ready'; uri: string };

/** Returns a file's local URI, downloading it if needed. It is unavailable offline, and until its device uploads it. */
export function useStoredFile(fileId: string | null, { isThumbnail = false } = {}): StoredFile {
  const account = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [result, setResult] = useState<{ fileId: string; file: StoredFile } | null>(null);

  useEffect(() => {
    if (fileId === null) return;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const loadFile = async (): Promise<void> => {
      const uri = await (isThumbnail ? getThumbnailUri : getFileUri)(account, fileId).catch(() => null);
      if (!isCurrent) return;
      setResult({ fileId, file: uri === null ? { status: 'unavailable' } : { status: 'ready', uri } });
      if (uri === null && isOnline) retryTimer = setTimeout(() => void loadFile(), RETRY_INTERVAL_MS);
    };
    void loadFile();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [account, fileId, isThumbnail, isOnline]);

  if (fileId === null) return { status: 'unavailable' };
  return result?.fileId === fileId ? result.file : { status: 'loading' };
}
