import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext, insertJob, TEST_NOW } from '../testing/index.ts';

const EARLIER = '2026-12-01T00:00:00.000Z';

test('an edited note keeps its date', async () => {
  const context = await createTestContext();
  const note = { jobNoteId: createId(), jobId: (await insertJob(context, null)).id, text: 'Isolated the mains' };
  await runMutation({ ...context, createdAt: EARLIER }, 'createJobNote', note);

  await runMutation(context, 'updateJobNote', { ...note, text: 'Mains back on' });

  expect(await context.store.get('jobNotes', note.jobNoteId)).toMatchObject({
    text: 'Mains back on',
    createdAt: EARLIER,
  });
});

test('a blank note is refused', async () => {
  const context = await createTestContext();
  const { id: jobId } = await insertJob(context, null);

  const result = runMutation(context, 'createJobNote', { jobNoteId: createId(), jobId, text: ' \n' });

  await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
});

test.for([
  { name: 'a new photo is dated now', createdAt: undefined, expectedCreatedAt: TEST_NOW },
  { name: 'a restored photo keeps its date', createdAt: EARLIER, expectedCreatedAt: EARLIER },
])('$name', async ({ createdAt, expectedCreatedAt }) => {
  const context = await createTestContext();
  const photo = { jobPhotoId: createId(), jobId: (await insertJob(context, null)).id, fileId: createId(), createdAt };

  await runMutation(context, 'createJobPhoto', photo);

  expect((await context.store.get('jobPhotos', photo.jobPhotoId)).createdAt).toBe(expectedCreatedAt);
});
