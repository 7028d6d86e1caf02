import { DomainError } from '@trade-service/domain';
import { z } from 'zod';
import { getSmsReportUrl } from '../services/delivery-reports.ts';
import type { SmsSender } from '../services/sms-sender.ts';

export interface TwilioOptions {
  baseUrl: string;
  accountSid: string;
  authToken: string;
  fromNumber: string;
  /** The origin that receives status callbacks. */
  publicUrl: string;
}

const REQUEST_TIMEOUT_MS = 15_000;

/** Twilio's codes for an invalid number, a recipient who opted out, and a number that is not a mobile. */
const REFUSED_RECIPIENT_CODES = [21211, 21610, 21614];

const twilioErrorSchema = z.object({ code: z.number() });

export function createTwilioSmsSender({
  baseUrl,
  accountSid,
  authToken,
  fromNumber,
  publicUrl,
}: TwilioOptions): SmsSender {
  return {
    async send({ to, body, deliveryKey, validityMinutes }) {
      const response = await fetch(`${baseUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
        method: 'POST',
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({
          To: to,
          From: fromNumber,
          Body: body,
          SmartEncoded: 'true',
          ...(validityMinutes && { ValidityPeriod: String(validityMinutes * 60) }),
          ...(deliveryKey && { StatusCallback: getSmsReportUrl(publicUrl, deliveryKey) }),
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // The status says that Twilio has the message, so a body that is cut short must not have it sent again.
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) return;

      const code = twilioErrorSchema.safeParse(responseBody).data?.code ?? 0;
      throw new DomainError(
        REFUSED_RECIPIENT_CODES.includes(code) ? 'recipient_refused' : 'delivery_failed',
        `Twilio returned HTTP ${response.status} with code ${code}`,
      );
    },
  };
}
