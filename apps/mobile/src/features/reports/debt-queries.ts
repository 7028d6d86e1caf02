import { debtAges, getDebtAge, type DebtAge } from '@trade-service/domain';
import { groupBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';
import type { LocalReader } from '../../database/local-schema.ts';
import { UNPAID_STATUSES } from '../invoices/invoice-queries.ts';

export interface Debt {
  invoiceId: string;
  number: string | null;
  clientId: string;
  clientName: string;
  dueDate: string;
  balanceCents: number;
  age: DebtAge;
}

export interface AgeTotal {
  age: DebtAge;
  invoiceCount: number;
  balanceCents: number;
}

export async function listAgeTotals(reader: LocalReader, { today }: { today: string }): Promise<AgeTotal[]> {
  const allDebts = await listDebts(reader, today);
  return debtAges.map((age) => {
    const debts = allDebts.filter((debt) => debt.age === age);
    return { age, invoiceCount: debts.length, balanceCents: sumBy(debts, ({ balanceCents }) => balanceCents) };
  });
}

export interface Debtor {
  clientId: string;
  clientName: string;
  balanceCents: number;
  /** Oldest first. */
  debts: Debt[];
}

/** Returns the clients who owe money, or who have debts of one `age`, the largest balance first. */
export async function listDebtors(
  reader: LocalReader,
  { today, age }: { today: string; age?: DebtAge },
): Promise<Debtor[]> {
  const matchingDebts = (await listDebts(reader, today)).filter((debt) => age === undefined || debt.age === age);
  const debtors = Object.entries(groupBy(matchingDebts, ({ clientId }) => clientId)).map(([clientId, debts]) => ({
    clientId,
    clientName: debts[0]?.clientName ?? '',
    balanceCents: sumBy(debts, ({ balanceCents }) => balanceCents),
    debts,
  }));
  return orderBy(debtors, ['balanceCents'], ['desc']);
}

async function listDebts(reader: LocalReader, today: string): Promise<Debt[]> {
  const rows = await reader
    .selectFrom('invoices')
    .innerJoin('clients', 'clients.id', 'invoices.clientId')
    .select([
      'invoices.id as invoiceId',
      'number',
      'clientId',
      'clients.name as clientName',
      'dueDate',
      sql<number>`totalCents - paidCents - adjustedCents`.as('balanceCents'),
    ])
    .where('status', 'in', UNPAID_STATUSES)
    .orderBy('dueDate')
    .$narrowType<{ dueDate: string }>()
    .execute();
  return rows.map((row) => ({ ...row, age: getDebtAge(row.dueDate, today) }));
}
