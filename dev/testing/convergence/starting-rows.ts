import { randomUUID } from 'node:crypto';
import { addMinutes, requestReschedule, runMutation, type MutationContext } from '@trade-service/domain';
import {
  buildExpenseInput,
  buildFormField,
  buildItem,
  buildSeriesSchedule,
  insertDraftInvoice,
  insertDraftQuote,
  insertIssuedInvoice,
  insertJob,
  insertPaymentFor,
  insertSentQuote,
  insertVisit,
  listJobVisits,
} from '@trade-service/domain/testing';

/** Inserts rows that both phones have from the start, so that their edits conflict. */
export async function insertStartingRows(context: MutationContext): Promise<void> {
  const { id: jobId, clientId } = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=3'));
  await runMutation(context, 'addJobItem', { jobId, item: buildItem({ description: 'Valve', kind: 'material' }) });
  const [visit, secondVisit] = await listJobVisits(context.store, jobId);
  await runMutation(context, 'skipVisit', { visit: secondVisit });
  await runMutation(context, 'saveExtraItem', {
    visit,
    item: buildItem({ description: 'Acid' }),
    taxMode: 'exclusive',
  });
  await runMutation(context, 'createProject', { projectId: randomUUID(), clientId, name: 'Bathroom' });
  await runMutation(context, 'createExpense', buildExpenseInput());
  await runMutation(context, 'createFormTemplate', {
    templateId: randomUUID(),
    name: 'Site notes',
    fields: [buildFormField('text', { isRequired: false })],
    isDefault: false,
    isEveryVisit: false,
  });
  await insertDraftQuote(context, { clientId, title: 'Draft quote' });
  await insertSentQuote(context, { clientId, title: 'Sent quote' });
  await insertDraftInvoice(context, { clientId, title: 'Draft invoice' });
  await insertIssuedInvoice(context, { clientId, title: 'Issued invoice' });
  await insertPaymentFor(context, await insertIssuedInvoice(context, { clientId, title: 'Overpaid invoice' }), 12_000);

  const { id: visitId, startAt, endAt } = await insertVisit(context);
  await requestReschedule(context, { visitId, startAt, endAt, requestedTime: addMinutes(startAt, 120) });
}
