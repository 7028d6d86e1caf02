import type { FormTemplate } from '@trade-service/domain';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';

/** Returns every template in name order. A business has tens of them at most. */
export async function listTemplates(reader: LocalReader): Promise<FormTemplate[]> {
  const rows = await reader.selectFrom('formTemplates').select('data').orderBy('searchText').orderBy('id').execute();
  return rows.map(({ data }) => parseJsonText(data));
}

export function findTemplate(
  reader: LocalReader,
  { templateId }: { templateId: string },
): Promise<FormTemplate | null> {
  return findRow(reader, 'formTemplates', templateId);
}

export interface TemplateOption {
  template: FormTemplate;
  isAttached: boolean;
}

/** Returns every template, and whether the job has it. A job that is not saved yet has the defaults. */
export async function listTemplateOptions(
  reader: LocalReader,
  { jobId }: { jobId: string },
): Promise<TemplateOption[]> {
  const isJobStored = (await findRow(reader, 'jobs', jobId)) !== null;
  const jobForms = await listRows(reader, 'jobForms', 'jobId', jobId);
  return (await listTemplates(reader)).map((template) => ({
    template,
    isAttached: isJobStored ? jobForms.some(({ templateId }) => templateId === template.id) : template.isDefault,
  }));
}
