import { formEntryReferenceSchema, getWebsiteId, idSchema } from '@trade-service/domain';
import { z } from 'zod';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import type { Account } from '../../sync/account.ts';

/** What a photo is for, as data that can outlive the screen that asked for it. */
export const photoDestinationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('job'), jobId: idSchema }),
  z.object({ kind: z.literal('formAnswer'), entry: formEntryReferenceSchema, fieldId: z.string() }),
  z.object({ kind: z.literal('expense'), expenseId: idSchema }),
  z.object({ kind: z.literal('newExpense'), jobId: idSchema.nullable(), projectId: idSchema.nullable() }),
  z.object({ kind: z.literal('logo') }),
  z.object({ kind: z.literal('website'), businessId: idSchema }),
]);
export type PhotoDestination = z.infer<typeof photoDestinationSchema>;

/** A destination that can take a photo without more input from the user. */
export type RecordDestination = Exclude<PhotoDestination, { kind: 'newExpense' }>;

export async function attachPhoto(
  { mutate, createId, database }: Account,
  destination: RecordDestination,
  fileId: string,
): Promise<void> {
  switch (destination.kind) {
    case 'job':
      return mutate('createJobPhoto', { jobPhotoId: createId(), jobId: destination.jobId, fileId });
    case 'formAnswer':
      return mutate('addFormPhoto', { entry: destination.entry, fieldId: destination.fieldId, fileId });
    case 'expense':
      return mutate('updateExpense', { expenseId: destination.expenseId, changes: { receiptFileId: fileId } });
    case 'logo':
      return mutate('updateBusiness', { changes: { logoFileId: fileId } });
    case 'website': {
      const website = await createSqliteReader(database.reader).get('websites', getWebsiteId(destination.businessId));
      return mutate('updateWebsite', { changes: { photoFileIds: [...website.photoFileIds, fileId] } });
    }
  }
}
