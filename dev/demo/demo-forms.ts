import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { DemoClientIds } from './demo-clients.ts';
import type { DemoWriter } from './demo-writer.ts';
import {
  addJobForm,
  addMinutes,
  answerFormField,
  completeFormEntry,
  createFormTemplate,
  getJobFormId,
  insertStarterForms,
  type FormEntryReference,
  type FormField,
  type FormTemplate,
  type Job,
  type MutationContext,
  type SingleAnswer,
} from '@trade-service/domain';
import { buildEntryReference } from '@trade-service/domain/testing';

/** Adds the starter templates, two forms on today's main job, and a weekly log with its past readings. */
export async function seedForms(demo: DemoWriter, clients: DemoClientIds): Promise<void> {
  await demo.write(demo.getInstant(-180, '09:00'), (context) => insertStarterForms(context, context.business.id));

  await demo.write(demo.getInstant(-1, '15:20'), async (context) => {
    const job = await getJob(context, clients.priya, 'Hot water replacement');
    const safetyCheck = await attachTemplate(context, job, 'Site safety check');
    const answers = [true, false, false, true, true, true, true, 'Old unit is heavy. Use the trolley on the steps.'];
    await completeEntry(context, buildEntryReference(safetyCheck, job.id), answers);
    await attachTemplate({ ...context, createdAt: addMinutes(context.createdAt, 1) }, job, 'Completion sign-off');
  });

  await demo.write(demo.getInstant(-12, '09:00'), async (context) => {
    const job = await getJob(context, clients.strata, 'Pump room check');
    await createFormTemplate(context, {
      templateId: randomUUID(),
      name: 'Pump log',
      isDefault: false,
      isEveryVisit: true,
      fields: [
        buildField('number', 'Outlet pressure (kPa)', true),
        buildField('number', 'Hours run', true),
        buildField('yes_no', 'Any leaks?', true),
        buildField('text', 'Comments', false),
      ],
    });
    const pumpLog = await attachTemplate(context, job, 'Pump log');
    const visits = sortBy(await context.store.list('visits', 'jobId', job.id), ['startAt']);
    for (const [index, visit] of visits.filter(({ state }) => state === 'done').entries()) {
      const readings = [480 - 15 * index, 1204 + 38 * index, false];
      await completeEntry(
        { ...context, createdAt: visit.endAt },
        buildEntryReference(pumpLog, job.id, visit),
        readings,
      );
    }
  });
}

function buildField(type: FormField['type'], label: string, isRequired: boolean): FormField {
  return { id: randomUUID(), type, label, isRequired };
}

async function getJob({ store }: MutationContext, clientId: string, title: string): Promise<Job> {
  const job = (await store.list('jobs', 'clientId', clientId)).find((candidate) => candidate.title === title);
  if (!job) throw new Error(`Client ${clientId} has no job with title ${title}`);
  return job;
}

async function attachTemplate(context: MutationContext, { id: jobId }: Job, name: string): Promise<FormTemplate> {
  const templates = await context.store.list('formTemplates', 'isDefault', false);
  const template = templates.find((candidate) => candidate.name === name);
  if (!template) throw new Error(`No template has name ${name}`);
  await addJobForm(context, { jobFormId: getJobFormId(jobId, template.id), jobId, templateId: template.id });
  return template;
}

/** `answers` are in the order of the fields. */
async function completeEntry(
  context: MutationContext,
  entry: FormEntryReference,
  answers: SingleAnswer[],
): Promise<void> {
  for (const [index, { id: fieldId }] of entry.fields.entries()) {
    const answer = answers[index];
    if (answer !== undefined) await answerFormField(context, { entry, fieldId, answer });
  }
  await completeFormEntry(context, { entry });
}
