import { File, Paths } from 'expo-file-system';
import type { FileDownloader } from '../services/file-transfer.ts';

export const nativeFileDownloader: FileDownloader = {
  async download({ url, headers, path, signal, onProgress }) {
    const destination = new File(Paths.cache, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // A background session keeps a long download going on iOS while the phone is locked.
    const task = File.createDownloadTask(url, destination, {
      headers,
      signal,
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    const file = await task.downloadAsync();
    if (!file) throw new Error(`The download to ${path} has state ${task.state}; expected completed`);
    return file.uri;
  },
};
