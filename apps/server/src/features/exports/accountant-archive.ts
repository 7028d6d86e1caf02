import { getReceiptName, type DateRange } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { loadViewContext } from '../documents/load-document.ts';
import { listAccountantCsvs } from './accountant-csvs.ts';
import type { ArchiveContents, FileSource } from './archive-contents.ts';
import { listDocumentFiles } from './document-files.ts';
import { loadImageFile } from './image-file.ts';
import { createPathAllocator } from './path-allocator.ts';

/** Lists the CSVs, invoices, adjustment notes and receipts of `range`. */
export async function listAccountantContents(
  dependencies: Dependencies,
  businessId: string,
  range: DateRange,
): Promise<ArchiveContents> {
  const context = await loadViewContext(dependencies, businessId);
  return {
    csvs: await listAccountantCsvs(dependencies.database, context.business, range),
    files: [
      ...(await listDocumentFiles(dependencies, context, { table: 'invoices', range })),
      ...(await listDocumentFiles(dependencies, context, { table: 'adjustmentNotes', range })),
      ...(await listReceiptFiles(dependencies, businessId, range)),
    ],
  };
}

async function listReceiptFiles(
  { database, fileStorage }: Dependencies,
  businessId: string,
  { firstDate, lastDate }: DateRange,
): Promise<FileSource[]> {
  const expenses = await database
    .selectFrom('expenses')
    .select(['id', 'date', 'supplier', 'receiptFileId'])
    .where('businessId', '=', businessId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .orderBy('date')
    .execute();

  const allocatePath = createPathAllocator();
  return expenses.flatMap(({ receiptFileId: fileId, ...expense }) => {
    if (fileId === null) return [];
    const path = allocatePath(`Receipts/${getReceiptName(expense)}`);
    return [() => loadImageFile(fileStorage, { businessId, fileId }, path)];
  });
}
