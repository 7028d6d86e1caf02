import type { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import { attachDefaultForms, formChoicesSchema } from '../forms/choose-job-forms.ts';
import { refreshLeadStatus } from '../leads/refresh-lead-status.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { resolveJobProjectId } from '../projects/job-project.ts';
import { buildDraftJob, jobFieldsSchema } from './job.ts';
import { scheduleJob } from './schedule-job.ts';
import { scheduleSchema } from './schedule.ts';

export const createJobInputSchema = jobFieldsSchema.extend({
  jobId: idSchema,
  leadId: idSchema.nullish(),
  billing: jobFieldsSchema.shape.billing.default('per_visit'),
  projectId: jobFieldsSchema.shape.projectId.default(null),
  schedule: scheduleSchema.nullable(),
  formChoices: formChoicesSchema.optional(),
});

export async function createJob(
  context: MutationContext,
  { jobId, leadId, schedule, formChoices, ...fields }: z.infer<typeof createJobInputSchema>,
): Promise<void> {
  await assertValidContent(context, fields);
  const projectId = await resolveJobProjectId(context.store, fields);
  // The job is kept even if another device has deleted its lead.
  const lead = leadId ? await context.store.find('leads', leadId) : null;
  await context.store.insert('jobs', {
    ...buildDraftJob(jobId, { ...fields, projectId }, context.createdAt),
    leadId: lead?.id ?? null,
  });
  if (lead) await refreshLeadStatus(context.store, lead.id);
  await attachDefaultForms(context, jobId, formChoices);
  if (schedule) await scheduleJob(context, { jobId, schedule });
}
