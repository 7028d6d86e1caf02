import { z } from 'zod';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';

export const emailFormReportRequestSchema = z.object({
  /** The idempotency key: a repeat returns the first attempt's outcome and sends nothing. */
  deliveryId: idSchema,
  recipient: emailSchema,
  /** Without this, a report is refused while one of its photos or signatures has not been uploaded. */
  shouldAllowMissingFiles: z.boolean(),
});
export type EmailFormReportRequest = z.infer<typeof emailFormReportRequestSchema>;

/** Returns a file name of ASCII letters, digits and dashes, which needs no escaping in a path or a header. */
export function getFormReportFileName(formName: string): string {
  const words = formName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[a-z\d]+/gi) ?? ['Report'];
  return `${words.join('-').slice(0, 60)}.pdf`;
}
