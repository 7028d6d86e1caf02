import { z } from 'zod';

export const csvLimits = { byteCount: 10_000_000, rowCount: 20_000 } as const;

export const CSV_TOO_LARGE_WORDING =
  'This file is bigger than 10 MB. Split it into smaller files, and import each one.';

/** The server has validated these fields, so the phone does not parse each phone number again. */
const previewClientSchema = z.object({
  clientId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  addresses: z.array(z.string()),
  notes: z.string(),
});

const csvProblemSchema = z.object({
  /** As a spreadsheet numbers it. Null for a problem with the whole file. */
  rowNumber: z.int().nullable(),
  /** In the user's wording. */
  message: z.string(),
  /** False if the row is imported despite the problem. */
  isSkipped: z.boolean(),
});
export type CsvProblem = z.infer<typeof csvProblemSchema>;

const csvColumnsSchema = z.object({
  name: z.array(z.string()),
  phone: z.array(z.string()),
  email: z.array(z.string()),
  address: z.array(z.string()),
  notes: z.array(z.string()),
  ignored: z.array(z.string()),
});
/** The headers of the columns that hold data, by the client field that they fill. */
export type CsvColumns = z.infer<typeof csvColumnsSchema>;

export const csvPreviewSchema = z.object({
  columns: csvColumnsSchema,
  newClients: z.array(previewClientSchema),
  /** Rows that share a phone or email with a client of another name. The owner decides whether to import them. */
  similarClients: z.array(
    z.object({ client: previewClientSchema, existingName: z.string(), reason: z.enum(['phone', 'email', 'name']) }),
  ),
  /** Rows that are an existing client, or that were merged into the client of an earlier row. */
  duplicates: z.array(z.object({ rowNumber: z.int(), name: z.string(), mergedRowNumber: z.int().nullable() })),
  problems: z.array(csvProblemSchema),
});
export type CsvPreview = z.infer<typeof csvPreviewSchema>;
