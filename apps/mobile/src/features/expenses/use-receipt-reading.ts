import { useRef, useState } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useToday } from '../../sync/account-context.ts';
import { getFileUri } from '../../sync/files.ts';
import { applyReceiptDetails } from './expense-form-values.ts';
import { readReceipt } from './read-receipt.ts';
import type { ExpenseForm } from './use-expense-form.ts';

export type ReadingStatus = 'idle' | 'reading' | 'read' | 'unreadable';

/** Returns the function that attaches a receipt, or removes it when given null, and fills the form from its text. */
export function useReceiptReading({ form, updateValues }: ExpenseForm): {
  status: ReadingStatus;
  changeReceipt: (fileId: string | null) => Promise<void>;
} {
  const { textRecognizer } = useServices();
  const account = useAccount();
  const today = useToday();
  const [status, setStatus] = useState<ReadingStatus>('idle');
  const latestFileIdRef = useRef<string | null>(null);

  async function recognizeLines(fileId: string): Promise<string[]> {
    try {
      return await textRecognizer.recognizeText(await getFileUri(account, fileId));
    } catch (error) {
      // Android fails until Play services has downloaded its model. The user is told to type the details.
      console.warn(`Text recognition failed for file ${fileId}`, error);
      return [];
    }
  }

  async function changeReceipt(fileId: string | null): Promise<void> {
    latestFileIdRef.current = fileId;
    updateValues({ receiptFileId: fileId });
    if (fileId === null) return setStatus('idle');

    setStatus('reading');
    const details = await readReceipt(account.database.reader, await recognizeLines(fileId), today);
    if (latestFileIdRef.current !== fileId) return;
    updateValues(applyReceiptDetails(form.getValues(), details, today));
    setStatus(Object.keys(details).length > 0 ? 'read' : 'unreadable');
  }
  return { status, changeReceipt };
}
