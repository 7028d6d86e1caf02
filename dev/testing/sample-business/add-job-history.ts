import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addInvoice } from './add-invoice.ts';
import { addJobRecords } from './add-job-records.ts';
import { addQuote } from './add-quote.ts';
import type { SampleContext, Site } from './sample-context.ts';
import { pickItems, pickJobTitle } from './sample-text.ts';
import { buildDraftJob, buildPlannedVisit, type Job, type Visit } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

interface JobOptions {
  site: Site;
  /** The day of the last visit, counted from today. */
  dayOffset: number;
  /** Numbers the job's quote and invoice. */
  sequence: number;
}

/** Adds a job with its visits and, by chance, its quote, invoice, expense, project, form and notes. */
export function addJobHistory(context: SampleContext, { site, dayOffset, sequence }: JobOptions): void {
  const { random, rows } = context;
  const isPast = dayOffset < 0;
  const firstDayOffset = dayOffset - (isPast ? random.pickInteger(0, 3) : 0);
  const minuteOffset = 30 * random.pickInteger(0, 14);
  const createdAt = getInstant(Math.min(firstDayOffset, 0) - random.pickInteger(2, 9), random.pickInteger(0, 480));
  const content = {
    clientId: site.client.id,
    locationId: site.location.id,
    title: pickJobTitle(random),
    items: pickItems(random),
    taxMode: 'exclusive' as const,
    notes: '',
  };
  const job = buildDraftJob(randomUUID(), content, createdAt);
  rows.jobs.push(job);
  if (random.isWithin(33)) addQuote(context, { job, content, site, sequence });
  if (!isPast && random.isWithin(10)) return;

  const pastStatus = random.isWithin(2) ? 'cancelled' : 'completed';
  const status = isPast ? pastStatus : 'scheduled';
  const visits = range(firstDayOffset, dayOffset + 1).map((day) => buildVisit(job.id, status, day, minuteOffset));
  rows.visits.push(...visits);
  Object.assign(job, {
    status,
    startAt: getInstant(firstDayOffset, minuteOffset),
    endAt: getInstant(firstDayOffset, minuteOffset + 60),
    ...(visits.length > 1 && { scheduleType: 'multiday', dates: visits.slice(1).map(getVisitDate) }),
  } satisfies Partial<Job>);
  if (status !== 'completed') return;

  if (visits.length > 1 && random.isWithin(3)) {
    Object.assign(job, { scheduleType: 'recurring', rrule: `FREQ=DAILY;COUNT=${visits.length}`, dates: [] });
  }
  const completedAt = getInstant(dayOffset, minuteOffset + 60);
  addJobRecords(context, { job, completedAt, date: getDate(dayOffset) });
  // Some one-off jobs, such as warranty work, are never invoiced.
  if (job.scheduleType !== 'recurring' && random.isWithin(3)) return;
  const date = getDate(dayOffset);
  addInvoice(context, { job, visits, content, site, sequence, completedAt, date, ageDays: -dayOffset });
}

function buildVisit(jobId: string, jobStatus: Job['status'], dayOffset: number, minuteOffset: number): Visit {
  const [startAt, endAt] = [getInstant(dayOffset, minuteOffset), getInstant(dayOffset, minuteOffset + 60)];
  const visit = buildPlannedVisit({ id: randomUUID(), jobId, occurrenceDate: getDate(dayOffset), startAt, endAt });
  if (jobStatus === 'cancelled') return { ...visit, state: 'skipped' };
  if (jobStatus === 'completed') return { ...visit, state: 'done', startedAt: startAt, completedAt: endAt };
  return visit;
}

function getVisitDate({ occurrenceDate }: Visit): string {
  return String(occurrenceDate);
}

/** Both offsets count from `TEST_NOW`, which is 9 am in Sydney. */
function getInstant(dayOffset: number, minuteOffset: number): string {
  return new Date(Date.parse(TEST_NOW) + dayOffset * DAY_MS + minuteOffset * MINUTE_MS).toISOString();
}

function getDate(dayOffset: number): string {
  // At noon in Sydney, the date is the same in UTC.
  return getInstant(dayOffset, 180).slice(0, 10);
}
