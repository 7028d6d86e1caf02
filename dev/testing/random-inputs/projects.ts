import { randomUUID } from 'node:crypto';
import type { ProjectInputs } from '../foreign-inputs/projects.ts';
import type { PickRow } from '../pick-row.ts';
import { buildItem } from '@trade-service/domain/testing';

export function buildRandomProjectInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in keyof ProjectInputs]: ProjectInputs[Name] | undefined } {
  const [client, job, project] = [pickRow('clients'), pickRow('jobs'), pickRow('projects')];
  const text = `Text ${choice}`;
  const milestone = project?.milestones[choice % project.milestones.length];
  const milestoneInput = project && milestone && { projectId: project.id, milestoneId: milestone.id };
  const item = buildItem({ id: randomUUID(), description: 'Valve', kind: 'material', unitCostCents: choice });
  const material = job?.items.find(({ kind }) => kind === 'material') ?? item;

  return {
    createProject: client && { projectId: randomUUID(), clientId: client.id, name: text },
    renameProject: project && { projectId: project.id, name: text },
    deleteProject: project && { projectId: project.id },
    addMilestone: project && {
      projectId: project.id,
      milestone: { id: randomUUID(), title: text, dueOn: null, isDone: false },
    },
    updateMilestone: milestoneInput && {
      ...milestoneInput,
      changes: choice % 2 === 0 ? { title: text } : { isDone: true },
    },
    deleteMilestone: milestoneInput,
    addJobItem: job && { jobId: job.id, item },
    linkMaterial: job && {
      table: 'jobs',
      documentId: job.id,
      lineId: material.id,
      expenseId: pickRow('expenses')?.id ?? null,
    },
  };
}
