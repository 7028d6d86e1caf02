import { randomUUID } from 'node:crypto';
import type { SampleContext } from './sample-context.ts';
import { suppliers } from './sample-text.ts';
import {
  buildBlankEntry,
  calculateIncludedGst,
  expenseCategorySchema,
  type FormAnswers,
  type Job,
} from '@trade-service/domain';
import { buildEntryReference } from '@trade-service/domain/testing';

interface RecordOptions {
  job: Job;
  completedAt: string;
  date: string;
}

/** Adds, each by chance, a completed job's expense, project, form and note. */
export function addJobRecords(context: SampleContext, options: RecordOptions): void {
  const { random, rows } = context;
  const { job, completedAt } = options;
  if (random.isWithin(82)) addExpense(context, options);
  if (random.isWithin(10)) addForm(context, job);
  if (random.isWithin(15)) {
    const text = 'Isolated the water and tested. Old fittings may need replacing next time.';
    rows.jobNotes.push({ id: randomUUID(), jobId: job.id, text, createdAt: completedAt });
  }
  if (random.isWithin(2)) {
    job.projectId = randomUUID();
    const name = random.pickItem(['Bathroom renovation', 'Kitchen renovation', 'Extension', 'Strata upgrade']);
    rows.projects.push({ id: job.projectId, clientId: job.clientId, name, milestones: [], createdAt: job.createdAt });
  }
}

function addExpense({ random, rows }: SampleContext, { job, completedAt, date }: RecordOptions): void {
  const amountCents = random.pickInteger(800, 60_000);
  const isForJob = random.isWithin(60);
  rows.expenses.push({
    id: randomUUID(),
    supplier: random.pickItem(suppliers),
    date,
    amountCents,
    gstCents: calculateIncludedGst(amountCents),
    category: isForJob ? 'materials' : random.pickItem(expenseCategorySchema.options),
    notes: '',
    jobId: isForJob ? job.id : null,
    projectId: null,
    receiptFileId: null,
    createdAt: completedAt,
  });
}

function addForm({ random, rows }: SampleContext, job: Job): void {
  const reference = buildEntryReference(random.pickItem(rows.formTemplates), job.id);
  const { jobFormId, jobId, templateId, name, fields } = reference;
  const answers: FormAnswers = Object.fromEntries(
    fields.filter(({ type }) => type === 'checkbox' || type === 'yes_no').map(({ id }) => [id, true]),
  );
  rows.jobForms.push({ id: jobFormId, jobId, templateId, name, fields, isEveryVisit: false, createdAt: job.createdAt });
  rows.formEntries.push({ ...buildBlankEntry(reference), answers });
}
