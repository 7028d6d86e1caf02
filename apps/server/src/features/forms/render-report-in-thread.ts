import type { PdfThread } from '../../pdf/pdf-thread.ts';
import type { renderFormReport } from './render-form-report.ts';

export function renderReportInThread(
  pdfThread: PdfThread,
  businessId: string,
  ...parameters: Parameters<typeof renderFormReport>
): Promise<Buffer> {
  const moduleUrl = import.meta.resolve('./render-form-report.ts');
  return pdfThread.render(businessId, { moduleUrl, exportName: 'renderFormReport', parameters });
}
