import type { WorkerThread } from '../../worker/worker-thread.ts';
import type { renderFormReport } from './render-form-report.ts';

export function renderReportInThread(
  workerThread: WorkerThread,
  businessId: string,
  ...parameters: Parameters<typeof renderFormReport>
): Promise<Buffer> {
  const moduleUrl = import.meta.resolve('./render-form-report.ts');
  return workerThread.run(businessId, { moduleUrl, exportName: 'renderFormReport', parameters });
}
