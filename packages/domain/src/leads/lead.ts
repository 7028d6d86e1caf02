import { z } from 'zod';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';
import { phoneSchema } from '../fields/phone.ts';
import { allowBlank, shortTextSchema, textSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const leadFieldsSchema = z.object({
  name: shortTextSchema.min(1, 'Enter a name.'),
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  /** May be empty. */
  address: shortTextSchema,
  message: textSchema,
});
export type LeadFields = z.infer<typeof leadFieldsSchema>;

export const leadStatusSchema = z.enum(['new', 'contacted', 'quoted', 'won', 'lost']);
export type LeadStatus = z.infer<typeof leadStatusSchema>;

export const leadSchema = leadFieldsSchema.extend({
  id: idSchema,
  source: z.enum(['manual', 'website']),
  status: leadStatusSchema,
  /** Null until the lead is converted, and again if that client is deleted. */
  clientId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Lead = z.infer<typeof leadSchema>;
