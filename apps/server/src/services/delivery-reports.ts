import type { IncomingHttpHeaders } from 'node:http';
import { idSchema } from '@trade-service/domain';
import { z } from 'zod';

export const EMAIL_REPORT_PATH = '/webhooks/email';
export const SMS_REPORT_PATH = '/webhooks/sms';

/** Travels with a message, and comes back in the provider's report on it. */
export const deliveryKeySchema = z.object({ businessId: idSchema, deliveryId: idSchema });
export type DeliveryKey = z.infer<typeof deliveryKeySchema>;

export function getSmsReportUrl(publicUrl: string, deliveryKey: DeliveryKey): string {
  return `${publicUrl}${SMS_REPORT_PATH}?${new URLSearchParams(deliveryKey).toString()}`;
}

/**
 * Each method returns the delivery that has failed for good, or null if the report says anything else.
 * It throws `invalid_signature` unless the provider sent the request.
 */
export interface DeliveryReportReader {
  readEmailReport(headers: IncomingHttpHeaders, body: unknown): DeliveryKey | null;
  readSmsReport(url: string, headers: IncomingHttpHeaders, fields: Record<string, string>): DeliveryKey | null;
}
