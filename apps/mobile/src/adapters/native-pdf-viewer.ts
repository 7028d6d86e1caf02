import { File } from 'expo-file-system';
import type { PdfViewer } from '../services/services.ts';
import { nativeFileSharer } from './native-file-sharer.ts';

const mimeType = 'application/pdf';

export const nativePdfViewer: PdfViewer = {
  async preview(uri) {
    const file = new File(uri);
    // An Android phone may have no PDF app.
    if (await file.canPreview({ mimeType })) await file.preview({ mimeType });
    else await nativePdfViewer.share(uri);
  },

  share: (uri) => nativeFileSharer.share(uri, 'pdf'),
};
