import { randomUUID } from 'node:crypto';
import type { DemoClientIds } from './demo-clients.ts';
import { buildMaterial, DEMO_TIMEZONE, type DemoWriter } from './demo-writer.ts';
import { addJobItem, createJobNote, getLocalDate, updateJob, type LineItem } from '@trade-service/domain';

interface DemoProject {
  clientId: string;
  name: string;
  milestones: [title: string, day: number, isDone: boolean][];
  /** The client's jobs to link, by title, and what to add to each. */
  jobs: Record<string, { materials: LineItem[]; note: string }>;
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
    jobs: {
      'Kitchen replumb': {
        materials: [buildMaterial('PEX pipe and fittings', 0, 1240), buildMaterial('Sink and tapware', 0, 860)],
        note: 'Capped the old ensuite feed under the floor, ready for stage two.',
      },
      'Measure up ensuite': { materials: [], note: 'Sam wants a wall-hung toilet. Check the stud spacing.' },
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
    jobs: { 'Pump replacement': { materials: [buildMaterial('Booster pump', 0, 1980)], note: 'Pump set to 450 kPa.' } },
  });
}

async function addProject(demo: DemoWriter, day: number, project: DemoProject): Promise<void> {
  const { clientId, name, milestones, jobs } = project;
  const projectId = randomUUID();
  const createdAt = demo.getInstant(day, '09:00');
  await demo.mutate(createdAt, 'createProject', { projectId, clientId, name });
  for (const [title, dueDay, isDone] of milestones) {
    const dueOn = getLocalDate(demo.getInstant(dueDay, '09:00'), DEMO_TIMEZONE);
    await demo.mutate(createdAt, 'addMilestone', { projectId, milestone: { id: randomUUID(), title, dueOn, isDone } });
  }
  await demo.write(createdAt, async (context) => {
    for (const { id: jobId, title } of await context.store.list('jobs', 'clientId', clientId)) {
      const additions = jobs[title];
      if (!additions) continue;
      await updateJob(context, { jobId, changes: { projectId }, baseItemsHash: null });
      for (const item of additions.materials) await addJobItem(context, { jobId, item });
      await createJobNote(context, {
        jobNoteId: randomUUID(),
        jobId,
        text: additions.note,
        createdAt: demo.getInstant(-4, '15:30'),
      });
    }
  });
}
