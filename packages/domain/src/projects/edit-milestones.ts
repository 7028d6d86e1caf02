import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { MAX_MILESTONE_COUNT, milestoneSchema } from './project.ts';

// Each mutation names one milestone, so that edits from two phones merge.

export const addMilestoneInputSchema = z.object({ projectId: idSchema, milestone: milestoneSchema });
export const milestoneIdInputSchema = z.object({ projectId: idSchema, milestoneId: idSchema });
export const updateMilestoneInputSchema = milestoneIdInputSchema.extend({
  changes: milestoneSchema.omit({ id: true }).partial(),
});

export async function addMilestone(
  { store }: MutationContext,
  { projectId, milestone }: z.infer<typeof addMilestoneInputSchema>,
): Promise<void> {
  const { milestones } = await store.get('projects', projectId);
  if (milestones.some(({ id }) => id === milestone.id)) {
    throw new DomainError('duplicate_id', `Project ${projectId} already has a milestone with id ${milestone.id}`);
  }
  if (milestones.length >= MAX_MILESTONE_COUNT) {
    throw new DomainError('too_many_milestones', `Project ${projectId} has ${milestones.length} milestones`);
  }
  await store.update('projects', projectId, { milestones: [...milestones, milestone] });
}

export async function updateMilestone(
  { store }: MutationContext,
  { projectId, milestoneId, changes }: z.infer<typeof updateMilestoneInputSchema>,
): Promise<void> {
  const { milestones } = await store.get('projects', projectId);
  if (!milestones.some(({ id }) => id === milestoneId)) {
    throw new DomainError('not_found', `Project ${projectId} has no milestone with id ${milestoneId}`);
  }
  await store.update('projects', projectId, {
    milestones: milestones.map((milestone) =>
      milestone.id === milestoneId ? { ...milestone, ...changes } : milestone,
    ),
  });
}

export async function deleteMilestone(
  { store }: MutationContext,
  { projectId, milestoneId }: z.infer<typeof milestoneIdInputSchema>,
): Promise<void> {
  const { milestones } = await store.get('projects', projectId);
  await store.update('projects', projectId, { milestones: milestones.filter(({ id }) => id !== milestoneId) });
}
