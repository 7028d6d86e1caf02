import type { PdfThread } from '../../pdf/pdf-thread.ts';
import type { renderDocumentPdf } from './pdf/render-document-pdf.ts';

export function renderDocumentInThread(
  pdfThread: PdfThread,
  businessId: string,
  ...parameters: Parameters<typeof renderDocumentPdf>
): Promise<Buffer> {
  const moduleUrl = import.meta.resolve('./pdf/render-document-pdf.ts');
  return pdfThread.render(businessId, { moduleUrl, exportName: 'renderDocumentPdf', parameters });
}
