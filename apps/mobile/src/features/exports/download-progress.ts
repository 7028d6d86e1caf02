import type { DownloadProgress } from './download-archive.ts';

// The size is an estimate, so the bar stays short of full until the download ends.
const MAX_FRACTION = 0.97;

export function getProgressFraction({ byteCount, estimatedByteCount }: DownloadProgress): number {
  return Math.min(MAX_FRACTION, byteCount / Math.max(1, estimatedByteCount));
}

/** Formats progress as "3.2 MB of about 12.0 MB", or as "12.4 MB" once it passes the estimate. */
export function describeProgress({ byteCount, estimatedByteCount }: DownloadProgress): string {
  if (byteCount >= estimatedByteCount) return formatSize(byteCount);
  return `${formatSize(byteCount)} of about ${formatSize(estimatedByteCount)}`;
}

function formatSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(2)} GB`;
  return byteCount >= 1e6 ? `${(byteCount / 1e6).toFixed(1)} MB` : `${Math.floor(byteCount / 1e3)} KB`;
}
