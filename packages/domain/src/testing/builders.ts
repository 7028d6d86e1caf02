import { v4 as createId, NIL as NIL_UUID } from 'uuid';
import type { BusinessSetup } from '../business/business.ts';
import type { DocumentContent } from '../documents/document-content.ts';
import { deriveId } from '../fields/id.ts';
import type { Schedule, TimeRange } from '../jobs/schedule.ts';
import type { LineItem } from '../money/line-item.ts';
import type { MutationInput } from '../mutations/phone-mutations.ts';

/** Tuesday 12 January 2027, 9:00 am in Sydney, when it is still the 11th in UTC. */
export const TEST_NOW = '2027-01-11T22:00:00.000Z';

/** 10 to 11 am on the day of `TEST_NOW`. */
export const TEST_TIMES: TimeRange = { startAt: '2027-01-11T23:00:00.000Z', endAt: '2027-01-12T00:00:00.000Z' };

export function buildSeriesSchedule(rrule: string, times = TEST_TIMES): Schedule {
  return { ...times, scheduleType: 'recurring', rrule, dates: [] };
}

export const businessSetup: BusinessSetup = {
  name: 'Harbour Plumbing',
  abn: '51824753556',
  gstRegistered: true,
  defaultGstCode: 'GST',
  logoFileId: null,
  email: 'hello@example.com',
  phone: '+61491570006',
  invoicePrefix: 'INV-',
  timezone: 'Australia/Sydney',
};

/** By default, $100.00 plus $10.00 GST. The default `id` is derived from `description`, so equal calls build one line. */
export function buildItem({ description = 'Labour', ...overrides }: Partial<LineItem> = {}): LineItem {
  const id = deriveId(NIL_UUID, JSON.stringify(description));
  return { id, description, kind: 'service', qty: 1, unitPriceCents: 10_000, gstCode: 'GST', ...overrides };
}

export function buildContent(clientId: string, overrides: Partial<DocumentContent> = {}): DocumentContent {
  return {
    clientId,
    locationId: null,
    title: 'Hot water replacement',
    items: [buildItem()],
    taxMode: 'exclusive',
    notes: '',
    ...overrides,
  };
}

export function buildClientInput(
  overrides: Partial<MutationInput<'createClient'>> = {},
): MutationInput<'createClient'> {
  return {
    clientId: createId(),
    name: 'Priya Raman',
    email: 'priya@example.com',
    phone: '+61491570156',
    notes: '',
    location: { label: '', address: '14 Kent St, Newtown NSW 2042', accessNotes: '' },
    ...overrides,
  };
}
