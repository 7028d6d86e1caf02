import { clientFieldsSchema, shortTextSchema, textSchema } from '@trade-service/domain';
import type { z } from 'zod';

export const newClientSchema = clientFieldsSchema
  .extend({ address: shortTextSchema, accessNotes: textSchema })
  .refine(({ address, accessNotes }) => address !== '' || accessNotes === '', {
    path: ['address'],
    message: 'Enter the address that the access notes are for.',
  });

export type NewClientValues = z.output<typeof newClientSchema>;
