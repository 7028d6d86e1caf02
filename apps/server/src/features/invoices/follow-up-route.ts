import { deliveryOutcomeSchema, followUpRequestSchema, idSchema } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { sendFollowUp } from './send-follow-up.ts';

const schema = {
  params: z.object({ documentId: idSchema }),
  body: followUpRequestSchema,
  response: { 200: deliveryOutcomeSchema },
};

export function registerFollowUpRoute(app: App, dependencies: Dependencies): void {
  app.post('/api/invoices/:documentId/follow-up', { schema }, (request) =>
    sendFollowUp(dependencies, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );
}
