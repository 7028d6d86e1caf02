import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addJobHistory } from './add-job-history.ts';
import { createRandom, type Random } from './random.ts';
import type { RowsByTable, SampleContext, Site } from './sample-context.ts';
import { catalogue, pickAddress, pickContact, pickExtraLines, pickItems } from './sample-text.ts';
import {
  addDays,
  addMinutes,
  getSavedItemFields,
  insertStarterForms,
  MINUTES_PER_DAY,
  runMutation,
  type Business,
  type MutationContext,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildSeriesSchedule,
  createTestContext,
  listJobVisits,
  TEST_NOW,
  TEST_TIMES,
} from '@trade-service/domain/testing';

const JOBS_PER_CLIENT = 5;
const JOBS_PER_DAY = 5.5;
const FUTURE_DAY_COUNT = 14;
const OPEN_SERIES_COUNT = 8;
/** Exceeds the number of jobs, so that two seeds share no job. */
const JOB_SEED_STRIDE = 1_000_003;

export interface SampleOptions {
  seed: number;
  /** 2,000 clients come with five years of work: about 10,000 jobs, 25,000 visits, 10,000 invoices and 8,000 expenses. */
  clientCount: number;
}

/**
 * Returns the rows of a business at `TEST_NOW`. The seed decides everything but the ids.
 * Work goes back in time at one daily rate, so a larger business has a longer history and an equally busy present.
 */
export async function generateRows(
  { seed, clientCount }: SampleOptions,
  business?: Partial<Business>,
): Promise<RowsByTable> {
  const random = createRandom(seed);
  const mutationContext = await createTestContext({ business });
  await insertStarterForms(mutationContext, mutationContext.business.id);
  for (const index of range(OPEN_SERIES_COUNT)) await insertOpenSeries(mutationContext, random, index);

  const rows = mutationContext.store.getAllRows() as RowsByTable;
  const context = { random, business: mutationContext.business, rows };
  for (const item of catalogue) {
    const fields = getSavedItemFields(item, 'exclusive');
    rows.savedItems.push({ ...fields, id: randomUUID(), useCount: random.pickInteger(1, 99), createdAt: TEST_NOW });
  }

  const jobCount = clientCount * JOBS_PER_CLIENT;
  const createdAt = addMinutes(TEST_NOW, -Math.ceil(jobCount / JOBS_PER_DAY) * MINUTES_PER_DAY);
  const sites = range(clientCount).flatMap(() => addClient(context, createdAt));
  for (const index of range(jobCount)) {
    const laterJobCount = jobCount - 1 - index;
    const dayOffset = FUTURE_DAY_COUNT - Math.floor(laterJobCount / JOBS_PER_DAY);
    // Each job has its own generator, so that the latest jobs are the same in every size of business.
    const jobContext = { ...context, random: createRandom(seed * JOB_SEED_STRIDE + laterJobCount) };
    addJobHistory(jobContext, { site: random.pickItem(sites), dayOffset, sequence: index + 1 });
  }
  return rows;
}

/** Inserts a weekly job that began four weeks ago, and whose done visits await billing. */
async function insertOpenSeries(context: MutationContext, random: Random, index: number): Promise<void> {
  const location = { label: '', address: pickAddress(random), accessNotes: '' };
  const client = buildClientInput({ ...pickContact(random), location });
  await runMutation(context, 'createClient', client);

  const jobId = randomUUID();
  const startAt = `${addDays('2026-12-14', index % 5)}${TEST_TIMES.startAt.slice(10)}`;
  await runMutation(context, 'createJob', {
    ...buildContent(client.clientId, { title: 'Weekly pump check', items: pickItems(random) }),
    jobId,
    billing: index % 4 === 0 ? 'per_visit' : 'monthly',
    schedule: buildSeriesSchedule('FREQ=WEEKLY', { startAt, endAt: addMinutes(startAt, 60) }),
  });
  for (const visit of await listJobVisits(context.store, jobId)) {
    if (visit.startAt >= TEST_NOW) continue;
    await runMutation(context, 'completeVisit', { visit });
    for (const item of pickExtraLines(random)) {
      await runMutation(context, 'saveExtraItem', { visit, item, taxMode: 'exclusive' });
    }
  }
}

function addClient({ random, rows }: SampleContext, createdAt: string): Site[] {
  const contact = pickContact(random);
  const client = {
    ...contact,
    id: randomUUID(),
    notes: random.isWithin(20) ? 'Prefers a text before arrival. Dog in the back yard.' : '',
    bouncedEmail: random.isWithin(1) ? contact.email : null,
    isArchived: random.isWithin(5),
    createdAt,
  };
  const locations = range(random.isWithin(10) ? 2 : 1).map((index) => ({
    id: randomUUID(),
    clientId: client.id,
    label: index === 0 ? '' : 'Rental',
    address: pickAddress(random),
    accessNotes: random.isWithin(15) ? 'Side gate, key in the meter box.' : '',
    coordinates: null,
    isArchived: false,
    createdAt: addMinutes(createdAt, index),
  }));
  rows.clients.push(client);
  rows.locations.push(...locations);
  return locations.map((location) => ({ client, location }));
}
