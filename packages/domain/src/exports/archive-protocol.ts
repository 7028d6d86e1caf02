import { z } from 'zod';
import { dateSchema } from '../time/time-schemas.ts';

export const archiveRequestSchema = z.discriminatedUnion('scope', [
  z
    .object({ scope: z.literal('accountant'), firstDate: dateSchema, lastDate: dateSchema })
    .refine(({ firstDate, lastDate }) => firstDate <= lastDate, 'lastDate is before firstDate'),
  z.object({ scope: z.literal('everything') }),
]);
export type ArchiveRequest = z.infer<typeof archiveRequestSchema>;

export const archiveEstimateSchema = z.object({ estimatedByteCount: z.int() });
