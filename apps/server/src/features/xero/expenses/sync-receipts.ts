import { getErrorCode } from '@trade-service/domain';
import { isEqual } from 'es-toolkit';
import { readImage } from '../../files/images.ts';
import type { SyncBatch } from '../sync-batch.ts';

/** Attaches each expense's receipt to its bank transaction. One that a phone has yet to upload stays in the queue. */
export async function syncReceipts(batch: SyncBatch, expenseIds: string[]): Promise<void> {
  const { dependencies, key, store, ledger, links, report } = batch;
  const receiptLinks = await links.load('receipt', expenseIds);

  for (const [recordId, { xeroId }] of await links.load('expense', expenseIds)) {
    const expense = await store.find('expenses', recordId);
    const fileId = expense?.receiptFileId;
    if (!fileId || isEqual(receiptLinks.get(recordId), { xeroId, snapshot: { fileId } })) continue;

    const image = await readImage(dependencies.fileStorage, { businessId: key.businessId, fileId }).catch(
      (error: unknown) => {
        if (getErrorCode(error) !== 'not_found') throw error;
        return null;
      },
    );
    if (!image) {
      report.deferredIds.add(recordId);
      continue;
    }

    const record = { recordKind: 'receipt' as const, recordId, recordName: expense.supplier };
    // A fixed name makes a repeated upload replace the attachment.
    const fileName = `receipt.${image.contentType.replace('image/', '')}`;
    const rejection = await ledger.attachFile(xeroId, { ...image, fileName });
    report.addProblem(record, rejection);
    if (rejection) continue;
    await links.save('receipt', recordId, { xeroId, snapshot: { fileId } });
    report.addEvent(record, 'created');
  }
}
