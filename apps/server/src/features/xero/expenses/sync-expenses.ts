import { deriveId, type Expense, type XeroRecord, type XeroSettings } from '@trade-service/domain';
import { isEqual, pick, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { NewBankTransaction } from '../../../services/xero-gateway.ts';
import { foldContactName } from '../contacts/contact-names.ts';
import { resolveContacts } from '../contacts/resolve-contacts.ts';
import { queueRecords } from '../pending-records.ts';
import { compareTotals, writeItems, type SyncBatch } from '../sync-batch.ts';
import { getRecordMarker, type XeroLink } from '../xero-links.ts';
import { buildExpenseLines } from './expense-lines.ts';

type ExpenseSettings = NonNullable<XeroSettings['expenses']>;

interface ExpenseItem {
  record: XeroRecord;
  expense: Expense;
  /** Null if Xero has no transaction for the expense. */
  xeroId: string | null;
}

/** A snapshot with only `amountCents` equals no expense, so the next sync sends the expense again. */
const snapshotSchema = z.object({ amountCents: z.int(), supplier: z.string().default('Deleted expense') });

/** Creates, updates or deletes the bank transaction of each expense, and queues its receipt. */
export async function syncExpenses(batch: SyncBatch, expenseIds: string[]): Promise<void> {
  const { dependencies, key, store, settings } = batch;
  if (!settings.expenses) return;
  const expenseLinks = await loadOrRecoverLinks(batch, expenseIds);

  const items: ExpenseItem[] = [];
  const receiptIds: string[] = [];
  for (const recordId of expenseIds) {
    const expense = await store.find('expenses', recordId);
    const link = expenseLinks.get(recordId);
    const sent = link && snapshotSchema.parse(link.snapshot);
    const record = { recordKind: 'expense' as const, recordId, recordName: expense?.supplier ?? sent?.supplier ?? '' };
    // Xero can't turn money spent into money received.
    const isObsolete = link && sent && Math.sign(sent.amountCents) !== Math.sign(expense?.amountCents ?? 0);
    if (isObsolete && !(await deleteTransaction(batch, record, link))) continue;
    if (!expense) continue;

    if (expense.receiptFileId !== null) receiptIds.push(recordId);
    if (!link || isObsolete) items.push({ record, expense, xeroId: null });
    else if (!isEqual(link.snapshot, getSnapshot(expense))) items.push({ record, expense, xeroId: link.xeroId });
  }

  await sendExpenses(batch, settings.expenses, items);
  const receipts = receiptIds.map((recordId) => ({ recordKind: 'receipt' as const, recordId }));
  await queueRecords(dependencies.database, key, receipts);
}

/** Also links a transaction that Xero saved although its response was lost. */
async function loadOrRecoverLinks({ ledger, links }: SyncBatch, expenseIds: string[]): Promise<Map<string, XeroLink>> {
  const expenseLinks = await links.load('expense', expenseIds);
  const unlinkedIds = expenseIds.filter((id) => !expenseLinks.has(id));
  const transactions = await ledger.listBankTransactions(unlinkedIds.map(getRecordMarker));
  for (const expenseId of unlinkedIds) {
    const transaction = transactions.find(({ reference }) => reference === getRecordMarker(expenseId));
    if (!transaction) continue;
    const { id, isRefund, totalCents } = transaction;
    const link = { xeroId: id, snapshot: { amountCents: isRefund ? -totalCents : totalCents } };
    await links.save('expense', expenseId, link);
    expenseLinks.set(expenseId, link);
  }
  return expenseLinks;
}

/** Returns false if Xero refused. */
async function deleteTransaction(
  { ledger, links, report }: SyncBatch,
  record: XeroRecord,
  { xeroId }: XeroLink,
): Promise<boolean> {
  const rejection = await ledger.deleteBankTransaction(xeroId);
  report.addProblem(record, rejection);
  if (rejection) return false;
  await links.delete('receipt', record.recordId);
  await links.delete('expense', record.recordId);
  report.addEvent(record, 'removed');
  return true;
}

async function sendExpenses(batch: SyncBatch, settings: ExpenseSettings, items: ExpenseItem[]): Promise<void> {
  const { business, ledger, links, report } = batch;
  const supplierItems = items.map((item) => {
    const { supplier: name } = item.expense;
    const id = deriveId(business.id, `supplier:${foldContactName(name)}`);
    return { ...item, contact: { id, name, email: null, phone: null } };
  });
  const writes = (await resolveContacts(batch, 'supplier', supplierItems)).map((item) => ({
    ...item,
    input: buildTransaction(item, settings, business.gstRegistered || item.expense.gstCents !== 0),
  }));
  const creations = writes.filter(({ xeroId }) => xeroId === null);
  const updates = writes.flatMap((item) =>
    item.xeroId === null ? [] : [{ ...item, input: { ...item.input, id: item.xeroId } }],
  );

  const results = [
    ...(await writeItems(ledger.createBankTransactions, creations)),
    ...(await writeItems(ledger.updateBankTransactions, updates)),
  ];
  for (const { record, expense, xeroId, input, saved, rejection } of results) {
    report.addProblem(record, rejection);
    if (!saved) continue;
    const gstCents = sumBy(input.lines, (line) => line.gstCents);
    const difference = compareTotals({ totalCents: Math.abs(expense.amountCents), gstCents }, saved);
    const snapshot = difference ? { amountCents: expense.amountCents } : getSnapshot(expense);
    await links.save('expense', expense.id, { xeroId: saved.id, snapshot });
    report.addProblem(record, difference);
    report.addEvent(record, xeroId === null ? 'created' : 'updated', expense.amountCents);
  }
}

function buildTransaction(
  { expense, contactId }: { expense: Expense; contactId: string },
  { bankAccountId, accountCodes }: ExpenseSettings,
  isTaxed: boolean,
): NewBankTransaction {
  return {
    isRefund: expense.amountCents < 0,
    contactId,
    bankAccountId,
    reference: getRecordMarker(expense.id),
    date: expense.date,
    accountCode: accountCodes[expense.category],
    taxMode: isTaxed ? 'inclusive' : null,
    lines: buildExpenseLines(expense),
  };
}

/** The fields that Xero holds. Moving an expense to another job, or changing the settings, sends nothing. */
function getSnapshot(expense: Expense): object {
  return pick(expense, ['supplier', 'date', 'amountCents', 'gstCents', 'category', 'notes']);
}
