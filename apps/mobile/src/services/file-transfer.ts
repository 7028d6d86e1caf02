export type SharedFileType = 'csv' | 'zip' | 'pdf';

export interface FileSharer {
  /** Opens the system's share sheet for a local file. */
  share(uri: string, type: SharedFileType): Promise<void>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  /** A relative path in the cache. `FileStorage.deleteDirectory` removes it. */
  path: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface FileDownloader {
  /** Streams a response to a file and returns its URI. Rejects on an error status, a cut-off body or an abort. */
  download(download: FileDownload): Promise<string>;
}
