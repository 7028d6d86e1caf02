import { randomUUID } from 'node:crypto';
import type { TestOwner } from '../test-owner.ts';
import type { MutationInput } from '@trade-service/domain';
import { buildItem, insertJob } from '@trade-service/domain/testing';

type ProjectMutationName =
  | 'createProject'
  | 'renameProject'
  | 'deleteProject'
  | 'addMilestone'
  | 'updateMilestone'
  | 'deleteMilestone'
  | 'addJobItem'
  | 'linkMaterial';

export type ProjectInputs = { [Name in ProjectMutationName]: MutationInput<Name> };

/** Returns an input for each project and material mutation that names the rows of `owner`. */
export async function buildForeignProjectInputs(owner: TestOwner): Promise<ProjectInputs> {
  const { id: jobId, clientId } = await owner.write((context) => insertJob(context, null));
  const projectId = randomUUID();
  const milestone = { id: randomUUID(), title: 'Rough-in', dueOn: null, isDone: false };
  const item = buildItem({ kind: 'material' });
  await owner.push(
    owner.buildMutation('createProject', { projectId, clientId, name: 'Bathroom' }),
    owner.buildMutation('addMilestone', { projectId, milestone }),
    owner.buildMutation('addJobItem', { jobId, item }),
  );

  return {
    createProject: { projectId: randomUUID(), clientId, name: 'Kitchen' },
    renameProject: { projectId, name: 'Changed' },
    deleteProject: { projectId },
    addMilestone: { projectId, milestone: { ...milestone, id: randomUUID() } },
    updateMilestone: { projectId, milestoneId: milestone.id, changes: { isDone: true } },
    deleteMilestone: { projectId, milestoneId: milestone.id },
    addJobItem: { jobId, item },
    linkMaterial: { table: 'jobs', documentId: jobId, lineId: item.id, expenseId: null },
  };
}
