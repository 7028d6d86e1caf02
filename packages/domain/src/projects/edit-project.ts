import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { projectSchema } from './project.ts';

export const projectIdInputSchema = z.object({ projectId: idSchema });
export const renameProjectInputSchema = projectIdInputSchema.extend({ name: projectSchema.shape.name });
export const createProjectInputSchema = renameProjectInputSchema.extend({ clientId: idSchema });

export async function createProject(
  { store, createdAt }: MutationContext,
  { projectId, clientId, name }: z.infer<typeof createProjectInputSchema>,
): Promise<void> {
  await store.get('clients', clientId);
  await store.insert('projects', { id: projectId, clientId, name, milestones: [], createdAt });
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
