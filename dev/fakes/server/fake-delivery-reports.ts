import { EMAIL_WEBHOOK_USER, signTwilioRequest } from '../../../apps/server/src/adapters/provider-report-reader.ts';
import {
  EMAIL_REPORT_PATH,
  getSmsReportUrl,
  type DeliveryKey,
} from '../../../apps/server/src/services/delivery-reports.ts';

export const FAKE_REPORT_SECRETS = {
  emailWebhookPassword: 'fake-email-password',
  twilioAuthToken: 'fake-twilio-token',
};

/** Posts a bounce as Postmark would, and returns the response's status. */
export async function reportBounce(
  publicUrl: string,
  { businessId, deliveryId }: DeliveryKey,
  { type = 'HardBounce', password = FAKE_REPORT_SECRETS.emailWebhookPassword } = {},
): Promise<number> {
  const response = await fetch(publicUrl + EMAIL_REPORT_PATH, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Basic ${btoa(`${EMAIL_WEBHOOK_USER}:${password}`)}`,
    },
    body: JSON.stringify({
      RecordType: 'Bounce',
      Type: type,
      Metadata: { 'Business-ID': businessId, 'Delivery-ID': deliveryId },
    }),
  });
  return response.status;
}

/** Posts a status callback as Twilio would, and returns the response's status. */
export async function reportSmsStatus(
  publicUrl: string,
  deliveryKey: DeliveryKey,
  { status = 'undelivered', authToken = FAKE_REPORT_SECRETS.twilioAuthToken } = {},
): Promise<number> {
  const url = getSmsReportUrl(publicUrl, deliveryKey);
  const fields = { MessageSid: 'SM00000000000000000000000000000001', MessageStatus: status };
  const headers = { 'x-twilio-signature': signTwilioRequest(authToken, url, fields) };
  return (await fetch(url, { method: 'POST', headers, body: new URLSearchParams(fields) })).status;
}
