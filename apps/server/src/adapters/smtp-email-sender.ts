import { DomainError } from '@trade-service/domain';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { EmailSender } from '../services/email-sender.ts';

// Enhanced status 5.7.x is the relay's policy, and says nothing about the address.
const refusedRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
  response: z.string().refine((response) => !/\b5\.7\.\d/.test(response)),
});

export function createSmtpEmailSender({ url, fromAddress }: { url: string; fromAddress: string }): EmailSender {
  const transport = createTransport({ url, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 15_000 });

  return {
    async send({ fromName, deliveryKey, ...email }) {
      // Postmark returns these in its bounce webhook. Another relay ignores them.
      const headers = deliveryKey && {
        'X-PM-Metadata-business-id': deliveryKey.businessId,
        'X-PM-Metadata-delivery-id': deliveryKey.deliveryId,
      };
      try {
        await transport.sendMail({ ...email, headers, from: { name: fromName, address: fromAddress } });
      } catch (error) {
        if (!refusedRecipientErrorSchema.safeParse(error).success) throw error;
        throw new DomainError('recipient_refused', 'The SMTP server refused the recipient', { cause: error });
      }
    },
  };
}
