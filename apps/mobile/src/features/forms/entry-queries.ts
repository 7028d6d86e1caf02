import {
  buildBlankEntry,
  getFormEntryId,
  idSchema,
  toInstant,
  type Delivery,
  type FormEntry,
  type FormEntryKey,
  type Job,
  type JobForm,
  type Visit,
} from '@trade-service/domain';
import { orderBy, sortBy, uniqBy } from 'es-toolkit/array';
import type { SelectQueryBuilder } from 'kysely';
import { parseJsonText, type JsonText } from '../../database/json-text.ts';
import type { LocalReader, LocalSchema } from '../../database/local-schema.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import { findParties, listDeliveries, type Parties } from '../documents/document-queries.ts';

const PREVIOUS_ENTRY_COUNT = 3;

interface BusinessDay {
  today: string;
  timezone: string;
}

export interface JobFormSummary extends Pick<JobForm, 'id' | 'name' | 'templateId' | 'isEveryVisit'> {
  /** The job's entry, or the current visit's. Null on an every-visit form of a job that has no visits. */
  entry: FormEntry | null;
}

/** Returns a job's forms in the order they were added, then those that were removed but have answers. */
export async function listJobForms(
  reader: LocalReader,
  { jobId, ...day }: BusinessDay & { jobId: string },
): Promise<JobFormSummary[]> {
  const jobForms = await listAttachedForms(reader, jobId);
  const visit = jobForms.some(({ isEveryVisit }) => isEveryVisit) ? await findCurrentVisit(reader, jobId, day) : null;
  const summaries: JobFormSummary[] = [];

  for (const jobForm of jobForms) {
    const { id, name, templateId, isEveryVisit } = jobForm;
    const entry = (await findFormEntry(reader, jobForm, visit)) ?? (await findLatestEntry(reader, id));
    summaries.push({ id, name: entry?.name ?? name, templateId, isEveryVisit, entry });
  }
  for (const id of await listRemovedFormIds(reader, jobId)) {
    const entry = await findLatestEntry(reader, id);
    if (entry) {
      summaries.push({
        id,
        name: entry.name,
        templateId: entry.templateId,
        isEveryVisit: entry.visitId !== null,
        entry,
      });
    }
  }
  return summaries;
}

/** Returns the entries that can be filled in during a visit: its own, and those for the whole job. */
export async function listOpenEntries(reader: LocalReader, { visitId }: { visitId: string }): Promise<FormEntry[]> {
  const visit = await findRow(reader, 'visits', visitId);
  if (!visit || visit.state === 'skipped') return [];
  const entries: FormEntry[] = [];
  for (const jobForm of await listAttachedForms(reader, visit.jobId)) {
    const entry = await findFormEntry(reader, jobForm, visit);
    if (entry?.completedAt === null) entries.push(entry);
  }
  return entries;
}

export interface EntryDetail extends Parties {
  entry: FormEntry;
  job: Job;
  /** False until the first answer. */
  isStored: boolean;
  /** False once the form has been removed from the job. */
  isAttached: boolean;
  /** The entries of earlier visits, latest first. */
  previousEntries: FormEntry[];
  deliveries: Delivery[];
}

export async function findEntryDetail(reader: LocalReader, key: FormEntryKey): Promise<EntryDetail | null> {
  if (!idSchema.safeParse(key.jobFormId).success) return null;
  const jobForm = await findRow(reader, 'jobForms', key.jobFormId);
  const visit = await findRow(reader, 'visits', key.visitId);
  const storedEntry = await findStoredEntry(reader, key, visit);
  const entry = storedEntry ?? (jobForm && (await findFormEntry(reader, jobForm, visit)));
  const job = entry && (await findRow(reader, 'jobs', entry.jobId));
  const parties = job && (await findParties(reader, job));
  if (!parties) return null;

  return {
    ...parties,
    entry,
    job,
    isStored: storedEntry !== null,
    isAttached: jobForm !== null,
    previousEntries: await listPreviousEntries(reader, entry),
    deliveries: await listDeliveries(reader, entry.id),
  };
}

/** Returns the name of a job's form, or null if it was removed and has no answers. */
export async function findJobFormName(
  reader: LocalReader,
  { jobFormId }: { jobFormId: string },
): Promise<string | null> {
  const form = (await findRow(reader, 'jobForms', jobFormId)) ?? (await findLatestEntry(reader, jobFormId));
  return form?.name ?? null;
}

/** Returns, latest first, every answered entry of an every-visit form, and a blank one for each other visit so far. */
export async function listVisitEntries(
  reader: LocalReader,
  { jobFormId, limit, ...day }: BusinessDay & { jobFormId: string; limit: number },
): Promise<FormEntry[]> {
  const entries = await listLatestEntries(reader, jobFormId, { limit });
  const jobForm = await findRow(reader, 'jobForms', jobFormId);
  const currentVisit = jobForm && (await findCurrentVisit(reader, jobForm.jobId, day));
  if (!currentVisit) return entries;

  const rows = await selectActiveVisits(reader, jobForm.jobId)
    .where('startAt', '<=', currentVisit.startAt)
    .orderBy('startAt', 'desc')
    .limit(limit)
    .execute();
  const currentForm = await applyCurrentTemplate(reader, jobForm);
  const visitEntries = rows.map(({ data }) => {
    const visit = parseJsonText(data);
    const storedEntry = entries.find(({ visitId }) => visitId === visit.id);
    return storedEntry ? applyVisitTime(storedEntry, visit) : buildBlankVisitEntry(currentForm, visit);
  });
  const allEntries = uniqBy([...visitEntries, ...entries], ({ id }) => id);
  return orderBy(allEntries, [({ visitStartAt }) => visitStartAt], ['desc']).slice(0, limit);
}

async function listAttachedForms(reader: LocalReader, jobId: string): Promise<JobForm[]> {
  return sortBy(await listRows(reader, 'jobForms', 'jobId', jobId), ['createdAt', 'name']);
}

async function listRemovedFormIds(reader: LocalReader, jobId: string): Promise<string[]> {
  const rows = await reader
    .selectFrom('formEntries')
    .select('jobFormId')
    .distinct()
    .where('jobId', '=', jobId)
    .where('jobFormId', 'not in', reader.selectFrom('jobForms').select('id').where('jobId', '=', jobId))
    .execute();
  return rows.map(({ jobFormId }) => jobFormId);
}

/** Returns the stored or blank entry of a form. An every-visit form has none without a `visit`. */
async function findFormEntry(reader: LocalReader, jobForm: JobForm, visit: Visit | null): Promise<FormEntry | null> {
  const { id: jobFormId, isEveryVisit } = jobForm;
  if (!isEveryVisit) {
    const key = { jobFormId, visitId: null };
    return (await findStoredEntry(reader, key, null)) ?? buildBlankEntry({ ...jobForm, ...key, visitStartAt: null });
  }
  if (visit?.jobId !== jobForm.jobId) return null;
  const storedEntry = await findStoredEntry(reader, { jobFormId, visitId: visit.id }, visit);
  return storedEntry ?? buildBlankVisitEntry(await applyCurrentTemplate(reader, jobForm), visit);
}

/** A series can run for years, so each new visit's entry starts from the template as it is now. */
async function applyCurrentTemplate(reader: LocalReader, jobForm: JobForm): Promise<JobForm> {
  const { name, fields } = (await findRow(reader, 'formTemplates', jobForm.templateId)) ?? jobForm;
  return { ...jobForm, name, fields };
}

function buildBlankVisitEntry(jobForm: JobForm, visit: Visit): FormEntry {
  return buildBlankEntry({ ...jobForm, jobFormId: jobForm.id, visitId: visit.id, visitStartAt: visit.startAt });
}

async function findStoredEntry(reader: LocalReader, key: FormEntryKey, visit: Visit | null): Promise<FormEntry | null> {
  const entry = await findRow(reader, 'formEntries', getFormEntryId(key));
  return entry && visit ? applyVisitTime(entry, visit) : entry;
}

/** An entry follows its visit's moves until it is completed. */
function applyVisitTime(entry: FormEntry, { startAt }: Visit): FormEntry {
  return entry.completedAt === null ? { ...entry, visitStartAt: startAt } : entry;
}

async function findLatestEntry(reader: LocalReader, jobFormId: string): Promise<FormEntry | null> {
  const [entry] = await listLatestEntries(reader, jobFormId, { limit: 1 });
  return entry ?? null;
}

async function listPreviousEntries(reader: LocalReader, entry: FormEntry): Promise<FormEntry[]> {
  if (entry.visitStartAt === null) return [];
  const options = { before: entry.visitStartAt, limit: PREVIOUS_ENTRY_COUNT };
  // An entry whose visit has moved later is stored under its earlier time.
  return (await listLatestEntries(reader, entry.jobFormId, options)).filter(({ id }) => id !== entry.id);
}

async function listLatestEntries(
  reader: LocalReader,
  jobFormId: string,
  { before, limit }: { before?: string; limit: number },
): Promise<FormEntry[]> {
  let query = reader.selectFrom('formEntries').select('data').where('jobFormId', '=', jobFormId);
  if (before) query = query.where('visitStartAt', '<', before);
  const rows = await query.orderBy('visitStartAt', 'desc').limit(limit).execute();
  return rows.map(({ data }) => parseJsonText(data));
}

/** Returns the first visit from today on, or else the job's last. */
async function findCurrentVisit(
  reader: LocalReader,
  jobId: string,
  { today, timezone }: BusinessDay,
): Promise<Visit | null> {
  const visits = selectActiveVisits(reader, jobId).limit(1);
  const row =
    (await visits
      .where('startAt', '>=', toInstant(today, '00:00', timezone))
      .orderBy('startAt')
      .executeTakeFirst()) ?? (await visits.orderBy('startAt', 'desc').executeTakeFirst());
  return parseJsonText(row?.data ?? null);
}

function selectActiveVisits(
  reader: LocalReader,
  jobId: string,
): SelectQueryBuilder<LocalSchema, 'visits', { data: JsonText<Visit> }> {
  return reader.selectFrom('visits').select('data').where('jobId', '=', jobId).where('state', '!=', 'skipped');
}
