import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { DomainError } from '@trade-service/domain';
import { mapKeys } from 'es-toolkit';
import { z } from 'zod';
import { deliveryKeySchema, type DeliveryReportReader } from '../services/delivery-reports.ts';

export const EMAIL_WEBHOOK_USER = 'postmark';

// Soft bounces are left out, because the provider is still retrying them.
const hardBounceSchema = z.object({
  RecordType: z.literal('Bounce'),
  Type: z.enum(['HardBounce', 'BadEmailAddress']),
  // A key keeps the case of its SMTP header, which the mail library capitalises.
  Metadata: z
    .record(z.string(), z.string())
    .transform((metadata) => mapKeys(metadata, (_value, key) => key.toLowerCase())),
});

/** Reads Postmark's bounce webhook and Twilio's status callback. Without its secret, a provider's reports are all refused. */
export function createProviderReportReader({
  emailWebhookPassword,
  twilioAuthToken,
}: {
  emailWebhookPassword?: string;
  twilioAuthToken?: string;
}): DeliveryReportReader {
  return {
    readEmailReport({ authorization }, body) {
      assertSecretMatches(
        authorization,
        emailWebhookPassword && `Basic ${btoa(`${EMAIL_WEBHOOK_USER}:${emailWebhookPassword}`)}`,
      );
      const metadata = hardBounceSchema.safeParse(body).data?.Metadata;
      return (
        deliveryKeySchema.safeParse({ businessId: metadata?.['business-id'], deliveryId: metadata?.['delivery-id'] })
          .data ?? null
      );
    },

    readSmsReport(url, headers, fields) {
      assertSecretMatches(
        headers['x-twilio-signature'],
        twilioAuthToken && signTwilioRequest(twilioAuthToken, url, fields),
      );
      if (fields.MessageStatus !== 'undelivered' && fields.MessageStatus !== 'failed') return null;
      return deliveryKeySchema.safeParse(Object.fromEntries(new URL(url).searchParams)).data ?? null;
    },
  };
}

export function signTwilioRequest(authToken: string, url: string, fields: Record<string, string>): string {
  const sortedFields = Object.keys(fields)
    .sort()
    .map((name) => `${name}${fields[name]}`);
  return createHmac('sha1', authToken)
    .update(url + sortedFields.join(''))
    .digest('base64');
}

// Hashing gives both sides the equal length that a constant-time comparison needs.
function assertSecretMatches(received: unknown, expected: string | undefined): void {
  if (
    !expected ||
    typeof received !== 'string' ||
    !timingSafeEqual(hash('sha256', received, 'buffer'), hash('sha256', expected, 'buffer'))
  ) {
    throw new DomainError('invalid_signature', "The request's credentials do not match");
  }
}
