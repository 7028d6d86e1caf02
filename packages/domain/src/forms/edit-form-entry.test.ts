import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildFormField, createTestContext, insertJobWithForm, TEST_NOW, type TestContext } from '../testing/index.ts';
import { getFormEntryId, type FormEntry, type FormEntryReference } from './form-entry.ts';
import type { FormField } from './form-template.ts';

interface TestForm {
  context: TestContext;
  entry: FormEntryReference;
  fieldId: string;
  /** Runs a mutation on the form's first field. */
  mutate: (name: string, input?: object) => Promise<void>;
  getEntry: () => Promise<FormEntry>;
}

async function createForm(type: FormField['type'], otherFields: FormField[] = []): Promise<TestForm> {
  const context = await createTestContext();
  const field = buildFormField(type, { isRequired: true });
  const entry = await insertJobWithForm(context, [field, ...otherFields]);
  const entryId = getFormEntryId(entry);
  return {
    context,
    entry,
    fieldId: field.id,
    mutate: (name, input) => runMutation(context, name, { entry, entryId, fieldId: field.id, ...input }),
    getEntry: () => context.store.get('formEntries', entryId),
  };
}

test.each([
  ['number', 0],
  ['yes_no', false],
  ['checkbox', true],
  ['text', 'Done'],
  ['signature', { fileId: createId(), signedAt: TEST_NOW }],
] as const)('a required %s field is satisfied by %j', async (type, answer) => {
  const { mutate, getEntry, fieldId } = await createForm(type);
  await mutate('answerFormField', { answer });

  await mutate('completeFormEntry');

  expect(await getEntry()).toMatchObject({ completedAt: TEST_NOW, answers: { [fieldId]: answer } });
});

test.each([
  [true, true],
  [false, undefined],
])('answering %s after a No was signed sets hasLaterChanges to %s', async (answer, hasLaterChanges) => {
  const signatureField = buildFormField('signature');
  const { mutate, getEntry } = await createForm('yes_no', [signatureField]);
  const signature = { fileId: createId(), signedAt: TEST_NOW };
  await mutate('answerFormField', { answer: false });
  await mutate('answerFormField', { fieldId: signatureField.id, answer: signature });

  await mutate('answerFormField', { answer });

  expect((await getEntry()).answers[signatureField.id]).toEqual({ ...signature, hasLaterChanges });
});

test.each(['checkbox', 'yes_no', 'text', 'number', 'photo', 'signature'] as const)(
  'an unanswered required %s field blocks completion',
  async (type) => {
    const { mutate } = await createForm(type);

    await expect(mutate('completeFormEntry')).rejects.toMatchObject({ code: 'form_incomplete' });
  },
);

test.each([
  ['checkbox', false],
  ['text', '   '],
  ['number', '7'],
  ['yes_no', 0],
  ['signature', 'Priya'],
  ['photo', null],
] as const)('a %s field refuses the answer %j', async (type, answer) => {
  const { mutate } = await createForm(type);

  await expect(mutate('answerFormField', { answer })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a null answer clears the field', async () => {
  const { mutate, getEntry } = await createForm('number');
  await mutate('answerFormField', { answer: 7 });

  await mutate('answerFormField', { answer: null });

  expect((await getEntry()).answers).toEqual({});
});

test('removing the last photo leaves the field unanswered', async () => {
  const { mutate, getEntry } = await createForm('photo');
  const fileId = createId();
  await mutate('addFormPhoto', { fileId });

  await mutate('removeFormPhoto', { fileId });

  expect((await getEntry()).answers).toEqual({});
});

test('an entry refuses its 61st photo', async () => {
  const { mutate } = await createForm('photo');
  for (let index = 0; index < 60; index += 1) await mutate('addFormPhoto', { fileId: createId() });

  const result = mutate('addFormPhoto', { fileId: createId() });

  await expect(result).rejects.toMatchObject({ code: 'form_photo_limit_reached' });
});

test('an entry refuses the answer that takes it over 1 MB', async () => {
  const otherFields = Array.from({ length: 33 }, () => buildFormField('text'));
  const { mutate } = await createForm('text', otherFields);
  const answer = '王'.repeat(10_000);
  for (const { id } of otherFields) await mutate('answerFormField', { fieldId: id, answer });

  await expect(mutate('answerFormField', { answer })).rejects.toMatchObject({ code: 'too_large' });
});

test.each(['answerFormField', 'addFormPhoto', 'removeFormPhoto', 'deleteFormEntry'])(
  'a completed entry refuses %s',
  async (name) => {
    const { mutate } = await createForm('photo');
    await mutate('addFormPhoto', { fileId: createId() });
    await mutate('completeFormEntry');

    await expect(mutate(name, { fileId: createId(), answer: null })).rejects.toMatchObject({ code: 'form_completed' });
  },
);

test('a second completion keeps the time of the first', async () => {
  const { context, entry, mutate, getEntry } = await createForm('checkbox');
  await mutate('answerFormField', { answer: true });
  await mutate('completeFormEntry');

  await runMutation({ ...context, createdAt: '2027-01-13T00:00:00.000Z' }, 'completeFormEntry', { entry });

  expect((await getEntry()).completedAt).toBe(TEST_NOW);
});

test("a completed entry keeps the job's title from then", async () => {
  const { context, entry, mutate, getEntry } = await createForm('checkbox');
  const { title } = await context.store.get('jobs', entry.jobId);
  await mutate('answerFormField', { answer: true });
  await mutate('completeFormEntry');

  await runMutation(context, 'updateJob', { jobId: entry.jobId, changes: { title: 'Other' }, baseItemsHash: null });

  expect((await getEntry()).subject).toMatchObject({ jobTitle: title, client: { name: 'Priya Raman' } });
});

test('an entry gains a field that was answered from another version of its template', async () => {
  const { entry, fieldId, mutate, getEntry } = await createForm('text');
  await mutate('answerFormField', { answer: 'First' });
  const newField = buildFormField('number');

  await mutate('answerFormField', { entry: { ...entry, fields: [newField] }, fieldId: newField.id, answer: 7 });

  expect(await getEntry()).toMatchObject({
    fields: [...entry.fields, newField],
    answers: { [fieldId]: 'First', [newField.id]: 7 },
  });
});
