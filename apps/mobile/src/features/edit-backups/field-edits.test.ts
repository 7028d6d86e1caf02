import { clientFieldsSchema } from '@trade-service/domain';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { collectEdits, selectRestorableValues } from './field-edits.ts';

const schema = z.object({
  name: z.string().min(1),
  kind: z.enum(['service', 'material']),
  lines: z.array(z.object({ text: z.string() })),
  isUrgent: z.boolean().optional(),
});
const base = { name: 'Sam', kind: 'service', lines: [{ text: 'Tap' }] };
const nameEdit = { field: 'name', value: 'Sam Lee', baseValue: 'Sam' };
const linesEdit = { field: 'lines', value: [{ text: 'Valve' }], baseValue: [] };

test('collectEdits returns only the edited fields', () => {
  expect(collectEdits({ base, values: { ...base, name: 'Sam Lee' } })).toEqual([nameEdit]);
});

test('collectEdits adds contextFields to an edit', () => {
  const edits = collectEdits({ base, values: { ...base, name: 'Sam Lee' } }, ['kind']);

  expect(edits).toEqual([{ field: 'kind', value: 'service', baseValue: 'service' }, nameEdit]);
});

test('collectEdits returns null for contextFields alone', () => {
  expect(collectEdits({ base, values: base }, ['kind'])).toBeNull();
});

test.for([
  { name: 'a removed field', field: 'nickname', value: 'Sammy' },
  { name: 'a value of another type', field: 'isUrgent', value: 'yes' },
  { name: 'a removed option', field: 'kind', value: 'labour' },
  { name: 'a list of another shape', field: 'lines', value: [{ label: 'Tap' }] },
])('$name is not restored, and the other fields are', async ({ field, value }) => {
  const edits = [nameEdit, { field, value, baseValue: Reflect.get(base, field) as unknown }];

  expect(await selectRestorableValues(edits, base, { schema })).toEqual({ name: 'Sam Lee' });
});

test('an optional field that base lacks is restored', async () => {
  const edits = [{ field: 'isUrgent', value: true, baseValue: undefined }];

  expect(await selectRestorableValues(edits, base, { schema })).toEqual({ isUrgent: true });
});

test('half-typed text is restored', async () => {
  const client = { name: 'Sam', phone: '', email: '', notes: '' };
  const typedValues = { name: '', phone: '0491 5', email: 'sam@' };
  const edits = collectEdits({ base: client, values: { ...client, ...typedValues } }) ?? [];

  expect(await selectRestorableValues(edits, client, { schema: clientFieldsSchema })).toEqual(typedValues);
});

test('edited text is restored although its stored value has changed since', async () => {
  expect(await selectRestorableValues([nameEdit], { ...base, name: 'Samuel' }, { schema })).toEqual({
    name: 'Sam Lee',
  });
});

test('an edited list is not restored if the stored list has changed since', async () => {
  expect(await selectRestorableValues([linesEdit], base, { schema })).toEqual({});
});

test('a chosen file is not restored if another has been stored since', async () => {
  const edits = [{ field: 'receiptFileId', value: 'first', baseValue: null }];
  const fileSchema = z.object({ receiptFileId: z.string().nullable() });

  expect(await selectRestorableValues(edits, { receiptFileId: 'retaken' }, { schema: fileSchema })).toEqual({});
});

test("a new record's list is restored although its default has changed", async () => {
  const values = await selectRestorableValues([linesEdit], base, { schema, isNewRecord: true });

  expect(values).toEqual({ lines: [{ text: 'Valve' }] });
});
