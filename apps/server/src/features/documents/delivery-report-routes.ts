import { recordDeliveryFailure } from '@trade-service/domain';
import { z } from 'zod';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { EMAIL_REPORT_PATH, SMS_REPORT_PATH, type DeliveryKey } from '../../services/delivery-reports.ts';
import { writeBusiness } from '../../sync/write-business.ts';

/** The webhooks through which the email and SMS providers report a message that they accepted but could not deliver. */
export function registerDeliveryReportRoutes(app: App, dependencies: Dependencies): void {
  const { deliveryReportReader, publicUrl } = dependencies;

  app.post(EMAIL_REPORT_PATH, async ({ headers, body }, reply) => {
    await recordUndelivered(dependencies, deliveryReportReader.readEmailReport(headers, body));
    return reply.status(204).send();
  });

  app.post(
    SMS_REPORT_PATH,
    { schema: { body: z.record(z.string(), z.string()) } },
    async ({ url, headers, body }, reply) => {
      await recordUndelivered(dependencies, deliveryReportReader.readSmsReport(publicUrl + url, headers, body));
      return reply.status(204).send();
    },
  );
}

async function recordUndelivered(dependencies: Dependencies, key: DeliveryKey | null): Promise<void> {
  if (!key || !(await createPostgresReader(dependencies.database, key.businessId).find('deliveries', key.deliveryId)))
    return;
  await writeBusiness(dependencies, key.businessId, (context) =>
    recordDeliveryFailure(context, key.deliveryId, 'not_delivered'),
  );
}
