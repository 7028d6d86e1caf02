import type {
  Business,
  StoreReader,
  XeroLogEntry,
  XeroProblemCause,
  XeroRecord,
  XeroSettings,
} from '@trade-service/domain';
import type { OrganisationKey } from '../../database/xero-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Clock } from '../../services/services.ts';
import type { BatchWrite, WriteResult, XeroContact, XeroLedger, XeroTotals } from '../../services/xero-gateway.ts';
import type { XeroLinks } from './xero-links.ts';

/** What the sync of one batch of records uses. */
export interface SyncBatch {
  dependencies: Dependencies;
  key: OrganisationKey;
  store: StoreReader;
  business: Business;
  settings: XeroSettings;
  ledger: XeroLedger;
  /** Lists the organisation's contacts once for all batches of a sync. A batch appends those that it creates. */
  getContacts: () => Promise<XeroContact[]>;
  links: XeroLinks;
  report: SyncReport;
}

/** Collects what happened to a batch, for `saveReport`. */
export class SyncReport {
  /** Oldest first. */
  readonly entries: XeroLogEntry[] = [];
  readonly problems = new Map<string, XeroRecord & { cause: XeroProblemCause }>();
  /** The records that stay in the queue. */
  readonly deferredIds = new Set<string>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  addEvent(record: XeroRecord, event: XeroLogEntry['event'], amountCents: number | null = null): void {
    this.entries.push({ ...record, event, amountCents, createdAt: this.clock.now() });
  }

  /** Keeps a record's first problem, since later ones tend to follow from it. A null `cause` is ignored. */
  addProblem(record: XeroRecord, cause: XeroProblemCause | null): void {
    if (cause && !this.problems.has(record.recordId)) this.problems.set(record.recordId, { ...record, cause });
  }
}

/** Sends each item's `input` in one batch, and returns each item with its result. */
export async function writeItems<Item extends { input: Input }, Input, Saved>(
  write: BatchWrite<Input, Saved>,
  items: Item[],
): Promise<(Item & WriteResult<Saved>)[]> {
  const results = await write(items.map(({ input }) => input));
  return items.flatMap((item, index) => (results[index] ? [{ ...item, ...results[index] }] : []));
}

export function compareTotals(local: XeroTotals, remote: XeroTotals): XeroProblemCause | null {
  if (local.totalCents !== remote.totalCents) {
    return { code: 'total_differs', localCents: local.totalCents, xeroCents: remote.totalCents };
  }
  if (local.gstCents !== remote.gstCents) {
    return { code: 'gst_differs', localCents: local.gstCents, xeroCents: remote.gstCents };
  }
  return null;
}
