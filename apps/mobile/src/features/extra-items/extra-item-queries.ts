import { sortExtraItems, type ExtraItem, type Invoice, type Visit } from '@trade-service/domain';
import { compact, uniq } from 'es-toolkit/array';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';

export interface VisitExtras {
  /** Null if a schedule edit has removed it. */
  visit: Visit | null;
  extraItems: ExtraItem[];
  /** The invoices that bill the visit or one of `extraItems`. */
  invoices: Invoice[];
}

export async function getVisitExtras(reader: LocalReader, { visitId }: { visitId: string }): Promise<VisitExtras> {
  const visit = await findRow(reader, 'visits', visitId);
  const extraItems = sortExtraItems(await listRows(reader, 'extraItems', 'visitId', visitId));
  const invoiceIds = uniq([visit, ...extraItems].map((row) => row?.invoiceId ?? null));
  const invoices = await Promise.all(invoiceIds.map((id) => findRow(reader, 'invoices', id)));
  return { visit, extraItems, invoices: compact(invoices) };
}
