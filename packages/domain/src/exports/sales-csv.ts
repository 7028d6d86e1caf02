import { capitalize } from 'es-toolkit/string';
import type { Business } from '../business/business.ts';
import { getDisplayTitle } from '../documents/document-content.ts';
import type { AdjustmentNote } from '../invoices/adjustment-note.ts';
import { getBalanceCents, getInvoicePricing, type Invoice, type Payment } from '../invoices/invoice.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { splitByGstCode, sumPortions } from '../money/gst-portions.ts';
import type { GstCode } from '../money/line-item.ts';
import { listCashSales } from '../reports/cash-sales.ts';
import { sumFigure, type FigureName } from '../reports/figures.ts';
import { buildLedger } from '../reports/ledger.ts';
import type { DateRange } from '../reports/report-period.ts';
import { getPaymentKind, saleKindLabels, type InvoiceHistory } from '../reports/sale.ts';
import { getLocalDate } from '../time/local-time.ts';
import { defineAmountColumn, defineGstColumn, type CsvColumn } from './format-csv.ts';

const statusLabels: Record<Invoice['status'], string> = {
  draft: 'Draft',
  sent: 'Unpaid',
  partially_paid: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};

export function listInvoiceColumns(business: Business, range: DateRange): CsvColumn<InvoiceHistory>[] {
  const detailColumns = listInvoiceDetailColumns(business).map(({ getCell, ...column }) => ({
    ...column,
    getCell: ({ invoice }: InvoiceHistory) => getCell(invoice),
  }));
  return [...detailColumns, ...listAccrualColumns(business, range)];
}

function listInvoiceDetailColumns(business: Business): CsvColumn<Invoice>[] {
  function getCodeTotalCents(invoice: Invoice, gstCode: GstCode): number {
    const pricing = getInvoicePricing(invoice, business);
    const portions = splitByGstCode(pricing).filter(
      (portion) => (pricing.gstRegistered ? portion.gstCode : 'NONE') === gstCode,
    );
    return sumPortions(portions).totalCents;
  }

  return [
    { heading: 'Number', getCell: ({ number }) => number },
    { heading: 'Issue date', getCell: ({ issueDate }) => issueDate },
    { heading: 'Due date', getCell: ({ dueDate }) => dueDate },
    { heading: 'Client', getCell: ({ buyer }) => buyer?.name ?? null },
    { heading: 'Description', getCell: getDisplayTitle },
    { heading: 'Status', getCell: ({ status }) => statusLabels[status] },
    { heading: 'Voided on', getCell: ({ voidedAt }) => voidedAt && getLocalDate(voidedAt, business.timezone) },
    defineGstColumn('Amount ex GST', (invoice) => calculateTotals(getInvoicePricing(invoice, business)).subtotalCents),
    defineGstColumn('GST', (invoice) => calculateTotals(getInvoicePricing(invoice, business)).gstCents),
    defineAmountColumn('Total', ({ totalCents }) => totalCents ?? 0),
    defineGstColumn('GST-free items', (invoice) => getCodeTotalCents(invoice, 'FREE')),
    defineGstColumn('No GST items', (invoice) => getCodeTotalCents(invoice, 'NONE')),
    defineAmountColumn('Adjusted', ({ adjustedCents }) => adjustedCents),
    defineAmountColumn('Paid', ({ paidCents }) => paidCents),
    defineAmountColumn('Balance', getBalanceCents),
  ];
}

/** An invoice's effect on the accrual figures of `range`, without its adjustment notes. A void makes it 0 or negative. */
function listAccrualColumns(business: Business, range: DateRange): CsvColumn<InvoiceHistory>[] {
  function sumAccrualFigure(history: InvoiceHistory, figure: FigureName): number {
    const records = { histories: [{ ...history, notes: [] }], expenses: [] };
    return sumFigure(buildLedger(records, { business, basis: 'accrual', range }), figure);
  }

  return [
    defineAmountColumn('Income on the accrual basis', (history) => sumAccrualFigure(history, 'income')),
    defineGstColumn('GST on the accrual basis', (history) => sumAccrualFigure(history, 'gstOnSales')),
  ];
}

export function listPaymentColumns(business: Business): CsvColumn<{ row: Payment; history: InvoiceHistory }>[] {
  return [
    { heading: 'Date', getCell: ({ row }) => getLocalDate(row.receivedAt, business.timezone) },
    { heading: 'Invoice', getCell: ({ history }) => history.invoice.number },
    { heading: 'Invoice date', getCell: ({ history }) => history.invoice.issueDate },
    { heading: 'Client', getCell: ({ history }) => history.invoice.buyer?.name ?? null },
    { heading: 'Type', getCell: ({ row }) => saleKindLabels[getPaymentKind(row)] },
    { heading: 'Method', getCell: ({ row }) => capitalize(row.method) },
    defineAmountColumn('Amount', ({ row }) => row.amountCents),
    defineCashGstColumn(business),
    { heading: 'Stripe or Xero reference', getCell: ({ row }) => row.externalRef },
  ];
}

/** A note's amounts are negative, since they come off sales. */
export function listAdjustmentNoteColumns(
  business: Business,
): CsvColumn<{ row: AdjustmentNote; history: InvoiceHistory }>[] {
  return [
    { heading: 'Number', getCell: ({ row }) => row.number },
    { heading: 'Date', getCell: ({ row }) => row.issueDate },
    { heading: 'Invoice', getCell: ({ history }) => history.invoice.number },
    { heading: 'Client', getCell: ({ history }) => history.invoice.buyer?.name ?? null },
    { heading: 'Reason', getCell: ({ row }) => row.reason },
    defineGstColumn('Amount ex GST', ({ row }) => -sumPortions(row.portions).subtotalCents),
    defineGstColumn('GST', ({ row }) => -sumPortions(row.portions).gstCents),
    defineAmountColumn('Total', ({ row }) => -sumPortions(row.portions).totalCents),
    defineCashGstColumn(business),
  ];
}

function defineCashGstColumn(business: Business): CsvColumn<{ row: { id: string }; history: InvoiceHistory }> {
  return defineGstColumn('GST on the cash basis', ({ row, history }) => {
    const sale = listCashSales(history, business).find(({ sourceId }) => sourceId === row.id);
    return sumPortions(sale?.portions ?? []).gstCents;
  });
}
