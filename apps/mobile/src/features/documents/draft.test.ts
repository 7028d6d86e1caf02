import { shortTextSchema } from '@trade-service/domain';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createDraft } from './draft.ts';

function setUpDraft({ isStored }: { isStored: boolean }) {
  const create = vi.fn(() => Promise.resolve());
  const update = vi.fn(() => Promise.resolve());
  const schema = z.object({ title: shortTextSchema, notes: shortTextSchema });
  return {
    draft: createDraft({ schema, initialFields: { title: 'Old', notes: '' }, isStored, create, update }),
    create,
    update,
  };
}

test('overlapping saves of a new draft create it once', async () => {
  const { draft, create } = setUpDraft({ isStored: false });

  await Promise.all([draft.saveFields(), draft.saveFields()]);
  await draft.saveFields();

  expect(create).toHaveBeenCalledTimes(1);
});

test('a save writes the changed fields only', async () => {
  const { draft, update } = setUpDraft({ isStored: true });
  draft.editFields({ title: 'New ' });

  await draft.saveFields();

  expect(update).toHaveBeenCalledWith({ title: 'New' }, { title: 'Old', notes: '' });
});

test('a stored change shows in unedited fields, and leaves typing alone', () => {
  const { draft } = setUpDraft({ isStored: true });
  draft.editFields({ title: 'Typing ' });

  draft.receiveStoredFields({ title: 'Remote', notes: 'Remote' });

  expect(draft.state.getState()).toMatchObject({
    fields: { title: 'Typing ', notes: 'Remote' },
    base: { title: 'Old', notes: 'Remote' },
  });
});

test('a saved field with a trailing space still takes a stored change', async () => {
  const { draft } = setUpDraft({ isStored: true });
  draft.editFields({ title: 'Tap ' });
  await draft.saveFields();

  draft.receiveStoredFields({ title: 'Remote', notes: '' });

  expect(draft.state.getState().fields).toEqual({ title: 'Remote', notes: '' });
});

test("a draft's own save does not remove the space being typed", async () => {
  const { draft } = setUpDraft({ isStored: true });
  draft.editFields({ title: 'Tap ' });
  await draft.saveFields();

  draft.receiveStoredFields({ title: 'Tap', notes: '' });

  expect(draft.state.getState().fields.title).toBe('Tap ');
});

test('a failed save keeps the edit', async () => {
  const { draft, update } = setUpDraft({ isStored: true });
  update.mockRejectedValueOnce(new Error('disk full'));
  draft.editFields({ title: 'New' });

  await expect(draft.saveFields()).rejects.toThrow('disk full');

  expect(draft.state.getState()).toMatchObject({
    fields: { title: 'New' },
    base: { title: 'Old' },
    hasSaveFailed: true,
  });
});
