import type { WorkerThread } from '../../worker/worker-thread.ts';
import type { renderDocumentPdf } from './pdf/render-document-pdf.ts';

export function renderDocumentInThread(
  workerThread: WorkerThread,
  businessId: string,
  ...parameters: Parameters<typeof renderDocumentPdf>
): Promise<Buffer> {
  const moduleUrl = import.meta.resolve('./pdf/render-document-pdf.ts');
  return workerThread.run(businessId, { moduleUrl, exportName: 'renderDocumentPdf', parameters });
}
