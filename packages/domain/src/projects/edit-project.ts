import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { updateJob } from '../jobs/update-job.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { projectSchema } from './project.ts';

export const projectIdInputSchema = z.object({ projectId: idSchema });
export const renameProjectInputSchema = projectIdInputSchema.extend({ name: projectSchema.shape.name });
export const createProjectInputSchema = renameProjectInputSchema.extend({
  clientId: idSchema,
  /** A job of the client's that joins the project. */
  jobId: idSchema.optional(),
});

export async function createProject(
  context: MutationContext,
  { projectId, clientId, name, jobId }: z.infer<typeof createProjectInputSchema>,
): Promise<void> {
  const { store, createdAt } = context;
  await store.get('clients', clientId);
  await store.insert('projects', { id: projectId, clientId, name, milestones: [], createdAt });
  if (jobId !== undefined) await updateJob(context, { jobId, changes: { projectId }, baseItemsHash: null });
}

export async function renameProject(
  { store }: MutationContext,
  { projectId, name }: z.infer<typeof renameProjectInputSchema>,
): Promise<void> {
  await store.update('projects', projectId, { name });
}

/** Deletes a project with its milestones. Its jobs and expenses stay, unlinked. */
export async function deleteProject(
  { store }: MutationContext,
  { projectId }: z.infer<typeof projectIdInputSchema>,
): Promise<void> {
  for (const table of ['jobs', 'expenses'] as const) {
    for (const { id } of await store.list(table, 'projectId', projectId)) {
      await store.update(table, id, { projectId: null });
    }
  }
  await store.delete('projects', projectId);
}
