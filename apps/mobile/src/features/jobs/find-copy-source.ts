import type { FormChoices, Job } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow } from '../../database/synced-rows.ts';
import { listTemplateOptions } from '../forms/template-queries.ts';

/** Returns a job, and the choices that give a copy of it the same forms. */
export async function findCopySource(
  reader: LocalReader,
  { jobId }: { jobId: string },
): Promise<{ job: Job; formChoices: FormChoices } | null> {
  const job = await findRow(reader, 'jobs', jobId);
  if (!job) return null;
  const attachedOptions = (await listTemplateOptions(reader, { jobId })).filter(({ isAttached }) => isAttached);
  return { job, formChoices: Object.fromEntries(attachedOptions.map(({ template }) => [template.id, true])) };
}
