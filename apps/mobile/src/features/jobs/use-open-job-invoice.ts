import { findRow } from '../../database/synced-rows.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { findJobInvoice } from './billing-queries.ts';

/** Returns a function that opens a new invoice for a job, after asking if that would bill the job a second time. */
export function useOpenJobInvoice(): (jobId: string) => Promise<void> {
  const { feedback } = useServices();
  const { database } = useAccount();
  const { openNewInvoice } = useCreateRecord();

  return async (jobId) => {
    const job = await findRow(database.reader, 'jobs', jobId);
    const invoice = job?.scheduleType === 'recurring' ? null : await findJobInvoice(database.reader, jobId);
    const isConfirmed =
      invoice === null ||
      (await feedback.confirm({
        title: 'Invoice this job again?',
        message: `It already has ${invoice.number ?? 'a draft invoice'}.`,
        confirmLabel: 'Create another',
        cancelLabel: 'Cancel',
        isDestructive: false,
      }));
    if (isConfirmed) openNewInvoice({ jobId });
  };
}
