import { z } from 'zod';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';
import { phoneSchema } from '../fields/phone.ts';
import { allowBlank, shortTextSchema, textSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const clientFieldsSchema = z.object({
  name: shortTextSchema.min(1, "Enter the client's name."),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  notes: textSchema,
});

export const clientSchema = clientFieldsSchema.extend({
  id: idSchema,
  /** The last address that bounced. Changing `email` to another one ends the warning. */
  bouncedEmail: z.string().nullable(),
  isArchived: z.boolean(),
  createdAt: instantSchema,
});
export type Client = z.infer<typeof clientSchema>;

export function hasInvalidEmail({ email, bouncedEmail }: Client): boolean {
  return email !== null && email === bouncedEmail;
}

export const locationFieldsSchema = z.object({
  label: shortTextSchema,
  address: shortTextSchema.min(1, 'Enter the address.'),
  accessNotes: textSchema,
});

export const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const locationSchema = locationFieldsSchema.extend({
  /** Null until a phone has geocoded the address. */
  coordinates: coordinatesSchema.nullable(),
  id: idSchema,
  clientId: idSchema,
  /** A removed location is archived, because past work still refers to it. */
  isArchived: z.boolean(),
  createdAt: instantSchema,
});
export type Location = z.infer<typeof locationSchema>;

/** Shortens "14 Kent St, Newtown NSW 2042" to "14 Kent St". */
export function formatStreet(address: string): string {
  return formatShortAddress(address).replace(/,[^,\d]*$/, '');
}

/** Shortens "14 Kent St, Newtown NSW 2042" to "14 Kent St, Newtown". */
export function formatShortAddress(address: string): string {
  return address.replace(/,?\s+(NSW|VIC|QLD|SA|WA|TAS|NT|ACT),?(\s+\d{4})?$/, '');
}
