import type { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import { attachDefaultForms, formChoicesSchema } from '../forms/choose-job-forms.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { resolveJobProjectId } from '../projects/job-project.ts';
import { buildDraftJob, jobFieldsSchema } from './job.ts';
import { scheduleJob } from './schedule-job.ts';
import { scheduleSchema } from './schedule.ts';

export const createJobInputSchema = jobFieldsSchema.extend({
  jobId: idSchema,
  billing: jobFieldsSchema.shape.billing.default('per_visit'),
  projectId: jobFieldsSchema.shape.projectId.default(null),
  schedule: scheduleSchema.nullable(),
  formChoices: formChoicesSchema.optional(),
});

export async function createJob(
  context: MutationContext,
  { jobId, schedule, formChoices, ...fields }: z.infer<typeof createJobInputSchema>,
): Promise<void> {
  await assertValidContent(context, fields);
  const projectId = await resolveJobProjectId(context.store, fields);
  await context.store.insert('jobs', buildDraftJob(jobId, { ...fields, projectId }, context.createdAt));
  await attachDefaultForms(context, jobId, formChoices);
  if (schedule) await scheduleJob(context, { jobId, schedule });
}
