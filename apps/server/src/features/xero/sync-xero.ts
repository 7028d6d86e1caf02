import {
  addMinutes,
  MINUTES_PER_DAY,
  xeroRecordKindSchema,
  type XeroConnection,
  type XeroRecordKind,
} from '@trade-service/domain';
import { once } from 'es-toolkit';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { OrganisationKey } from '../../database/xero-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getXeroGateway } from '../../services/optional-services.ts';
import { XeroError, type XeroLedger } from '../../services/xero-gateway.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { syncClients } from './contacts/sync-clients.ts';
import { syncExpenses } from './expenses/sync-expenses.ts';
import { syncReceipts } from './expenses/sync-receipts.ts';
import { syncInvoices } from './invoices/sync-invoices.ts';
import {
  countPendingRecords,
  listNextBatch,
  queueRecords,
  scanChanges,
  type PendingRecord,
} from './pending-records.ts';
import { saveReport } from './save-report.ts';
import { SyncReport, type SyncBatch } from './sync-batch.ts';
import { acquireLease, type SyncLease } from './sync-lease.ts';
import { createXeroLinks } from './xero-links.ts';
import { isUnauthorized } from './xero-tokens.ts';

/** Two requests a poll make 192 a day, of the 1,000 that Xero's smallest plan allows. */
const POLL_INTERVAL_MINUTES = 15;
/** Allows for a difference between Xero's clock and ours. */
const POLL_OVERLAP_MINUTES = 5;
const MAX_BACKOFF_MINUTES = 60;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
/** No batch starts after this long, so that the owner's request is answered and other businesses get their turn. */
const MAX_DURATION_MS = 20_000;
/** How long the owner's request waits for a sync that is under way. */
const LEASE_TIMEOUT_MS = 8000;

const batchHandlers: Record<XeroRecordKind, (batch: SyncBatch, recordIds: string[]) => Promise<void>> = {
  client: syncClients,
  invoice: syncInvoices,
  expense: syncExpenses,
  receipt: syncReceipts,
};

interface SyncRun {
  dependencies: Dependencies;
  key: OrganisationKey;
  lease: SyncLease;
  ledger: XeroLedger;
  getContacts: SyncBatch['getContacts'];
}

type SyncOutcome = Partial<Pick<XeroConnection, 'delay' | 'lastSyncedAt'>> & { failureCount: number };

/**
 * Queues what changed on either side, and makes Xero and the business agree on it. One sync runs at a time.
 * The owner's request polls at once and skips the backoff of an outage, but not the wait that a 429 asked for.
 */
export async function syncXero(
  dependencies: Dependencies,
  businessId: string,
  { isRequestedByOwner }: { isRequestedByOwner: boolean },
): Promise<void> {
  const { database, clock } = dependencies;
  const gateway = getXeroGateway(dependencies);
  const store = createPostgresReader(database, businessId);
  const organisation = (await store.find('xeroConnections', businessId))?.organisation;
  if (!organisation) return;
  const key = { businessId, organisationId: organisation.id };
  const lease = await acquireLease(dependencies, key, isRequestedByOwner ? LEASE_TIMEOUT_MS : 0);
  if (!lease) return;

  const ledger = gateway.openLedger(key.organisationId, lease.authorizer);
  const run = { dependencies, key, lease, ledger, getContacts: once(() => ledger.listAllContacts()) };
  // It is read again, since the sync that held the lease may have met a 429.
  const connection = await store.find('xeroConnections', businessId);
  const delay = connection?.delay ?? null;
  const isDelayed = delay && delay.retryAt > clock.now() && (delay.reason === 'rate_limit' || !isRequestedByOwner);
  let outcome: SyncOutcome = { delay, failureCount: lease.state.failureCount };
  try {
    await scanChanges(database, key);
    if (connection?.status === 'active' && !isDelayed) {
      if (isRequestedByOwner || getNextPollAt(run) <= clock.now()) await pollChanges(run);
      await syncPendingRecords(run);
      outcome = { delay: null, lastSyncedAt: clock.now(), failureCount: 0 };
    }
  } catch (error) {
    outcome = describeFailure(run, error);
  }
  await finishRun(run, outcome);
}

function getNextPollAt({ lease: { state } }: SyncRun): string {
  return state.polledAt === null ? state.startedAt : addMinutes(state.polledAt, POLL_INTERVAL_MINUTES);
}

/** Queues our invoices that changed in Xero. The first poll has nothing to ask, since the first scan queues them all. */
async function pollChanges({ dependencies: { database, clock }, key, lease, ledger }: SyncRun): Promise<void> {
  const polledAt = clock.now();
  if (lease.state.polledAt !== null) {
    const xeroIds = await ledger.listChangedInvoiceIds(addMinutes(lease.state.polledAt, -POLL_OVERLAP_MINUTES));
    const recordIds = await createXeroLinks(database, key).listRecordIds('invoice', xeroIds);
    const records = recordIds.map((recordId) => ({ recordKind: 'invoice' as const, recordId }));
    await queueRecords(database, key, records);
  }
  await lease.savePolledAt(polledAt);
}

async function syncPendingRecords(run: SyncRun): Promise<void> {
  const deadlineMs = performance.now() + MAX_DURATION_MS;
  for (const recordKind of xeroRecordKindSchema.options) {
    let afterSequence = 0;
    while (performance.now() < deadlineMs) {
      const records = await listNextBatch(run.dependencies.database, run.key, { recordKind, afterSequence });
      if (records.length === 0) break;
      await syncBatch(run, recordKind, records);
      afterSequence = Math.max(...records.map(({ sequence }) => sequence));
    }
  }
}

async function syncBatch(
  { dependencies, key, ledger, getContacts }: SyncRun,
  recordKind: XeroRecordKind,
  records: PendingRecord[],
): Promise<void> {
  const { database, clock } = dependencies;
  const store = createPostgresReader(database, key.businessId);
  const connection = await store.find('xeroConnections', key.businessId);
  if (!connection?.settings || connection.organisation?.id !== key.organisationId) {
    throw new XeroError('unauthorized', `Business ${key.businessId} has left organisation ${key.organisationId}`);
  }
  const batch: SyncBatch = {
    dependencies,
    key,
    store,
    ledger,
    getContacts,
    business: await store.get('businesses', key.businessId),
    settings: connection.settings,
    links: createXeroLinks(database, key),
    report: new SyncReport(clock),
  };

  let finishedRecords: PendingRecord[] = [];
  try {
    const recordIds = records.map(({ recordId }) => recordId);
    await batchHandlers[recordKind](batch, recordIds);
    finishedRecords = records.filter(({ recordId }) => !batch.report.deferredIds.has(recordId));
  } finally {
    await saveReport(batch, recordKind, finishedRecords);
  }
}

function describeFailure({ dependencies: { clock, logger }, key, lease }: SyncRun, error: unknown): SyncOutcome {
  const { failureCount } = lease.state;
  if (isUnauthorized(error)) return { delay: null, failureCount };
  if (error instanceof XeroError && error.reason === 'rate_limit') {
    const retryAt = addMinutes(clock.now(), (error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) / 60);
    return { delay: { reason: 'rate_limit', retryAt }, failureCount };
  }
  logger[error instanceof XeroError ? 'warn' : 'error']({ err: error, businessId: key.businessId }, 'Xero sync failed');
  const retryAt = addMinutes(clock.now(), Math.min(2 ** failureCount, MAX_BACKOFF_MINUTES));
  return { delay: { reason: 'outage', retryAt }, failureCount: failureCount + 1 };
}

async function finishRun(run: SyncRun, { failureCount, ...changes }: SyncOutcome): Promise<void> {
  const { dependencies, key, lease } = run;
  const nextSyncAt = await writeBusiness(dependencies, key.businessId, async ({ store, createdAt }, transaction) => {
    const connection = await store.find('xeroConnections', key.businessId);
    if (connection?.organisation?.id !== key.organisationId) return createdAt;
    const waitingCounts = await countPendingRecords(transaction, key);
    await store.update('xeroConnections', key.businessId, { ...changes, waitingCounts });

    if (changes.delay) return changes.delay.retryAt;
    if (connection.status !== 'active') return addMinutes(createdAt, MINUTES_PER_DAY);
    // A receipt may never be uploaded, so it waits for the next sync without hastening it.
    const hasBacklog = Object.keys(waitingCounts).some((recordKind) => recordKind !== 'receipt');
    return hasBacklog ? addMinutes(createdAt, 0.5) : getNextPollAt(run);
  });
  await lease.release({ nextSyncAt, failureCount });
}
