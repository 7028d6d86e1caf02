import {
  deliveryOutcomeSchema,
  emailFormReportRequestSchema,
  getFormReportFileName,
  idSchema,
} from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { emailFormReport } from './email-form-report.ts';
import { loadFormReport } from './load-form-report.ts';
import { renderReportInThread } from './render-report-in-thread.ts';

const params = z.object({ entryId: idSchema });
const querystring = z.object({ shouldAllowMissingFiles: z.stringbool().default(false) });

export function registerFormReportRoutes(app: App, dependencies: Dependencies): void {
  app.get('/api/formEntries/:entryId/pdf', { schema: { params, querystring } }, async (request, reply) => {
    const businessId = getBusinessId(request);
    const report = await loadFormReport(dependencies, { businessId, ...request.params, ...request.query });
    return reply
      .type('application/pdf')
      .header('cache-control', 'no-store')
      .header('content-disposition', `inline; filename="${getFormReportFileName(report.name)}"`)
      .send(await renderReportInThread(dependencies.workerThread, businessId, report));
  });

  app.post(
    '/api/formEntries/:entryId/email',
    { schema: { params, body: emailFormReportRequestSchema, response: { 200: deliveryOutcomeSchema } } },
    (request) =>
      emailFormReport(dependencies, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );
}
