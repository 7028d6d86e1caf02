import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { deleteClient } from '../clients/delete-client.ts';
import { updateJob } from '../jobs/update-job.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext, insertClient } from '../testing/index.ts';
import { insertJobWithItems, insertProject, insertReceipt } from '../testing/margin-fixtures.ts';
import { addMilestone, deleteMilestone, updateMilestone } from './edit-milestones.ts';
import { deleteProject } from './edit-project.ts';
import { MAX_MILESTONE_COUNT, type Milestone } from './project.ts';

async function setUpProject() {
  const context = await createTestContext();
  const clientId = await insertClient(context);
  return { context, clientId, projectId: await insertProject(context, clientId) };
}

const buildMilestone = (): Milestone => ({ id: createId(), title: 'Rough-in', dueOn: '2027-01-19', isDone: false });

test('a project needs a name', async () => {
  const { context, clientId } = await setUpProject();

  await expect(insertProject(context, clientId, ' ')).rejects.toThrow(/Name the project/);
});

test('a project that is started from a job takes that job', async () => {
  const context = await createTestContext();
  const { id: jobId, clientId } = await insertJobWithItems(context, []);
  const projectId = createId();

  await runMutation(context, 'createProject', { projectId, clientId, name: 'Backyard', jobId });

  expect((await context.store.get('jobs', jobId)).projectId).toBe(projectId);
});

test("a project cannot be started from another client's job", async () => {
  const { context, clientId } = await setUpProject();
  const { id: jobId } = await insertJobWithItems(context, []);

  const creation = runMutation(context, 'createProject', { projectId: createId(), clientId, name: 'Backyard', jobId });

  await expect(creation).rejects.toMatchObject({ code: 'project_of_other_client' });
});

test('deleting a project keeps its jobs, unlinked', async () => {
  const { context, clientId, projectId } = await setUpProject();
  const job = await insertJobWithItems(context, [], { clientId, projectId });

  await deleteProject(context, { projectId });

  expect([job.projectId, (await context.store.get('jobs', job.id)).projectId]).toEqual([projectId, null]);
});

test('deleting a project keeps its expenses, unlinked', async () => {
  const { context, projectId } = await setUpProject();
  const expense = await insertReceipt(context, { projectId });

  await deleteProject(context, { projectId });

  expect(await context.store.get('expenses', expense.id)).toEqual({ ...expense, projectId: null });
});

test('a client with a project cannot be deleted', async () => {
  const { context, clientId } = await setUpProject();

  await expect(deleteClient(context, { clientId })).rejects.toMatchObject({ code: 'client_has_work' });
});

test("a new job cannot join another client's project", async () => {
  const { context, projectId } = await setUpProject();

  await expect(insertJobWithItems(context, [], { projectId })).rejects.toMatchObject({
    code: 'project_of_other_client',
  });
});

test("an existing job cannot join another client's project", async () => {
  const { context, projectId } = await setUpProject();
  const job = await insertJobWithItems(context, []);

  const result = updateJob(context, { jobId: job.id, changes: { projectId }, baseItemsHash: null });

  await expect(result).rejects.toMatchObject({ code: 'project_of_other_client' });
});

test('a job that moves to another client leaves its project', async () => {
  const { context, clientId, projectId } = await setUpProject();
  const job = await insertJobWithItems(context, [], { clientId, projectId });

  await updateJob(context, { jobId: job.id, changes: { clientId: await insertClient(context) }, baseItemsHash: null });

  expect((await context.store.get('jobs', job.id)).projectId).toBeNull();
});

test('a new job whose project was deleted meanwhile is saved without it', async () => {
  const { context, clientId, projectId } = await setUpProject();
  await deleteProject(context, { projectId });

  expect((await insertJobWithItems(context, [], { clientId, projectId })).projectId).toBeNull();
});

test('updateMilestone changes only the named fields of one milestone', async () => {
  const { context, projectId } = await setUpProject();
  const [first, second] = [buildMilestone(), buildMilestone()];
  for (const milestone of [first, second]) await addMilestone(context, { projectId, milestone });

  await runMutation(context, 'updateMilestone', { projectId, milestoneId: second.id, changes: { isDone: true } });

  expect((await context.store.get('projects', projectId)).milestones).toEqual([first, { ...second, isDone: true }]);
});

test('updateMilestone refuses a deleted milestone', async () => {
  const { context, projectId } = await setUpProject();
  const milestone = buildMilestone();
  await addMilestone(context, { projectId, milestone });
  await deleteMilestone(context, { projectId, milestoneId: milestone.id });

  const result = updateMilestone(context, { projectId, milestoneId: milestone.id, changes: { title: 'Fit-off' } });

  await expect(result).rejects.toMatchObject({ code: 'not_found' });
});

test('addMilestone refuses one past the limit', async () => {
  const { context, projectId } = await setUpProject();
  await context.store.update('projects', projectId, {
    milestones: Array.from({ length: MAX_MILESTONE_COUNT }, buildMilestone),
  });

  await expect(addMilestone(context, { projectId, milestone: buildMilestone() })).rejects.toMatchObject({
    code: 'too_many_milestones',
  });
});
