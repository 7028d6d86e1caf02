import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { DocumentContent } from '../documents/document-content.ts';
import { getExtraLine, sortExtraItems, type ExtraItem } from '../extra-items/extra-item.ts';
import { buildExtraItemLinks, type ExtraItemLinks } from '../extra-items/link-extra-items.ts';
import { deriveId } from '../fields/id.ts';
import { limits } from '../limits.ts';
import { calculateLineAmount } from '../money/calculate-totals.ts';
import type { LineItem, TaxMode } from '../money/line-item.ts';
import { formatDate } from '../time/format-time.ts';
import { getLocalDate } from '../time/local-time.ts';
import { getVisitPricing, type JobVisit } from './visit-billing.ts';
import type { Visit } from './visit.ts';

/** Matches a result of `getVisitDatePrefix`, such as "Tue 12 Jan: ". */
const VISIT_DATE_PATTERN = /^[A-Z][a-z]{2} \d{1,2} [A-Z][a-z]{2,3}: /;

/** A visit with something to bill. If it is on an invoice already, that is only its `extraItems`. */
export interface BillableVisit extends JobVisit {
  /** The visit's extra items that are on no invoice. */
  extraItems: ExtraItem[];
}

export interface InvoiceSettings {
  timezone: string;
  gstRegistered: boolean;
}

export interface VisitInvoice extends ExtraItemLinks {
  content: DocumentContent;
  visitIds: string[];
}

/**
 * Returns an invoice for visits of recurring jobs: each visit's items and extra items, under its date. The visits are in
 * time order and share a client. Those that are on no invoice share a tax mode.
 */
export function buildVisitInvoice(
  billableVisits: [BillableVisit, ...BillableVisit[]],
  business: InvoiceSettings,
): VisitInvoice {
  const { job: firstJob } = billableVisits[0];
  const unbilledVisits = billableVisits.filter(({ visit }) => visit.invoiceId === null);
  const taxMode = getInvoiceTaxMode(billableVisits);
  const titles = uniq(billableVisits.map(({ job }) => job.title));
  const hasOneLocation = billableVisits.every(({ job }) => job.locationId === firstJob.locationId);

  const items = billableVisits.flatMap((billableVisit) => [
    ...(billableVisit.visit.invoiceId === null ? listRegularLines(billableVisit, business.timezone) : []),
    ...listExtraLines(billableVisit, taxMode, business),
  ]);
  return {
    content: {
      clientId: firstJob.clientId,
      locationId: hasOneLocation ? firstJob.locationId : null,
      title: titles.length === 1 ? firstJob.title : 'Regular services',
      items,
      taxMode,
      notes: '',
    },
    visitIds: unbilledVisits.map(({ visit }) => visit.id),
    ...buildExtraItemLinks(billableVisits.flatMap(({ extraItems }) => extraItems)),
  };
}

/**
 * Returns the tax mode of the first visit that is unbilled, or else has a late charge due. A late discount can't have an
 * invoice of its own, so it takes the tax mode of the series' next visit.
 */
export function getInvoiceTaxMode(billableVisits: [BillableVisit, ...BillableVisit[]]): TaxMode {
  const dueVisit =
    billableVisits.find(({ visit }) => visit.invoiceId === null) ??
    billableVisits.find((billableVisit) => isLateChargeDue([billableVisit]));
  return (dueVisit ? getVisitPricing(dueVisit) : billableVisits[0].job).taxMode;
}

/** Splits visits, in order, into groups whose lines fit on one invoice. */
export function splitByLineLimit<Billable extends BillableVisit>(billableVisits: Billable[]): Billable[][] {
  const groups: { visits: Billable[]; lineCount: number }[] = [];
  for (const billableVisit of billableVisits) {
    const regularLineCount = billableVisit.visit.invoiceId === null ? getVisitPricing(billableVisit).items.length : 0;
    const lineCount = regularLineCount + billableVisit.extraItems.length;
    const group = groups.at(-1);
    if (group && group.lineCount + lineCount <= limits.lineCount) {
      group.visits.push(billableVisit);
      group.lineCount += lineCount;
    } else {
      groups.push({ visits: [billableVisit], lineCount });
    }
  }
  return groups.map(({ visits }) => visits);
}

/** Returns the invoice lines of the items that a series has on every visit. */
export function listRegularLines({ job, visit }: JobVisit, timezone: string): LineItem[] {
  return getVisitPricing({ job, visit }).items.map((item) => ({
    ...addVisitDate(item, visit, timezone),
    id: getVisitLineId(visit, item),
    visitId: visit.id,
  }));
}

export function listExtraLines(
  { visit, extraItems }: BillableVisit,
  taxMode: TaxMode,
  { timezone, gstRegistered }: InvoiceSettings,
): LineItem[] {
  return sortExtraItems(extraItems).map((extraItem) =>
    addVisitDate(getExtraLine(extraItem, { taxMode, gstRegistered }), visit, timezone),
  );
}

/** Returns true if the visit is started or done, and on an invoice that lacks some of its extra items. */
export function hasLateCharges({ visit, extraItems }: BillableVisit): boolean {
  const hasStarted = visit.state === 'started' || visit.state === 'done';
  return hasStarted && visit.invoiceId !== null && extraItems.length > 0;
}

/** Returns true if the late charges add up to more than 0. Otherwise they wait for the invoice of another visit. */
export function isLateChargeDue(billableVisits: BillableVisit[]): boolean {
  const lateItems = billableVisits.filter(hasLateCharges).flatMap(({ extraItems }) => extraItems);
  return sumBy(lateItems, ({ item }) => calculateLineAmount(item)) > 0;
}

/** An invoice has a copy of a series' line for each visit, and each copy needs an id of its own. */
export function getVisitLineId(visit: Visit, item: LineItem): string {
  return deriveId(visit.id, `line ${item.id}`);
}

export function addVisitDate(item: LineItem, visit: Visit, timezone: string): LineItem {
  return { ...item, description: getVisitDatePrefix(visit, timezone) + item.description };
}

/** Reverses `addVisitDate`. It accepts any date, because the visit may have moved since. */
export function removeVisitDate(item: LineItem): LineItem {
  return { ...item, description: item.description.replace(VISIT_DATE_PATTERN, '') };
}

export function getVisitDatePrefix({ startAt }: Visit, timezone: string): string {
  return `${formatDate(getLocalDate(startAt, timezone), 'day')}: `;
}
