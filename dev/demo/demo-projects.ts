import { randomUUID } from 'node:crypto';
import type { DemoClientIds } from './demo-clients.ts';
import { buildMaterial, DEMO_TIMEZONE, type DemoWriter } from './demo-writer.ts';
import { addJobItem, getLocalDate, updateJob, type LineItem } from '@trade-service/domain';

interface DemoProject {
  clientId: string;
  name: string;
  milestones: [title: string, day: number, isDone: boolean][];
  /** The titles of the client's jobs to link, each with the materials to add to it. */
  materialsByJobTitle: Record<string, LineItem[]>;
}

/** Two projects made of the jobs that are already there: one on time, and one with an overdue milestone. */
export async function seedProjects(demo: DemoWriter, clients: DemoClientIds): Promise<void> {
  await addProject(demo, -40, {
    clientId: clients.sam,
    name: 'Kitchen and ensuite renovation',
    milestones: [
      ['Kitchen plumbed', -32, true],
      ['Ensuite layout agreed', -5, true],
      ['Rough-in inspected', 9, false],
      ['Fit-off and handover', 24, false],
    ],
    materialsByJobTitle: {
      'Kitchen replumb': [buildMaterial('PEX pipe and fittings', 0, 1240), buildMaterial('Sink and tapware', 0, 860)],
      'Measure up ensuite': [],
    },
  });
  await addProject(demo, -14, {
    clientId: clients.strata,
    name: 'Plant room upgrade',
    milestones: [
      ['New pump running', -4, true],
      ['Compliance certificate lodged', -1, false],
      ['Handover to the building manager', 14, false],
    ],
    materialsByJobTitle: { 'Pump replacement': [buildMaterial('Booster pump', 0, 1980)] },
  });
}

async function addProject(demo: DemoWriter, day: number, project: DemoProject): Promise<void> {
  const { clientId, name, milestones, materialsByJobTitle } = project;
  const projectId = randomUUID();
  const createdAt = demo.getInstant(day, '09:00');
  await demo.mutate(createdAt, 'createProject', { projectId, clientId, name });
  for (const [title, dueDay, isDone] of milestones) {
    const dueOn = getLocalDate(demo.getInstant(dueDay, '09:00'), DEMO_TIMEZONE);
    await demo.mutate(createdAt, 'addMilestone', { projectId, milestone: { id: randomUUID(), title, dueOn, isDone } });
  }
  await demo.write(createdAt, async (context) => {
    for (const { id: jobId, title } of await context.store.list('jobs', 'clientId', clientId)) {
      const materials = materialsByJobTitle[title];
      if (!materials) continue;
      await updateJob(context, { jobId, changes: { projectId }, baseItemsHash: null });
      for (const item of materials) await addJobItem(context, { jobId, item });
    }
  });
}
