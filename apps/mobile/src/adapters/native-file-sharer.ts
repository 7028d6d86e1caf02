import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileSharer, SharedFileType } from '../services/file-transfer.ts';

const sharingOptions: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const nativeFileSharer: FileSharer = {
  async share(uri, type) {
    await shareAsync(uri, sharingOptions[type]);
  },
};
