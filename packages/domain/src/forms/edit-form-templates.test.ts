import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { buildFormField, createTestContext, insertFormTemplate, insertJobWithForm } from '../testing/index.ts';
import { hashFormFields } from './edit-form-templates.ts';

test('a template needs a field', async () => {
  await expect(insertFormTemplate(await createTestContext(), { fields: [] })).rejects.toThrow('Add at least one field');
});

test('a template refuses 101 fields', async () => {
  const fields = Array.from({ length: 101 }, () => buildFormField('text'));

  await expect(insertFormTemplate(await createTestContext(), { fields })).rejects.toThrow('up to 100 fields');
});

test('a template refuses two fields with one id', async () => {
  const field = buildFormField('text');

  await expect(insertFormTemplate(await createTestContext(), { fields: [field, field] })).rejects.toThrow('its own id');
});

test('an edit of fields that another phone has changed is refused', async () => {
  const context = await createTestContext();
  const template = await insertFormTemplate(context);
  const edit = { templateId: template.id, baseItemsHash: hashFormFields(template) };
  await runMutation(context, 'updateFormTemplate', { ...edit, changes: { fields: [buildFormField('text')] } });

  const result = runMutation(context, 'updateFormTemplate', {
    ...edit,
    changes: { fields: [buildFormField('photo')] },
  });

  await expect(result).rejects.toMatchObject({ code: 'stale_items' });
});

test("a rename keeps another phone's change of fields", async () => {
  const context = await createTestContext();
  const template = await insertFormTemplate(context);
  const edit = { templateId: template.id, baseItemsHash: hashFormFields(template) };
  const fields = [buildFormField('text')];
  await runMutation(context, 'updateFormTemplate', { ...edit, changes: { fields } });

  await runMutation(context, 'updateFormTemplate', { ...edit, changes: { name: 'Renamed' } });

  expect(await context.store.get('formTemplates', template.id)).toMatchObject({ name: 'Renamed', fields });
});

test("editing a template leaves a job's copy unchanged", async () => {
  const context = await createTestContext();
  const { templateId, jobFormId, fields } = await insertJobWithForm(context, [buildFormField('text')]);

  const changes = { name: 'Renamed', fields: [buildFormField('photo')] };
  await runMutation(context, 'updateFormTemplate', { templateId, changes, baseItemsHash: null });

  expect(await context.store.get('jobForms', jobFormId)).toMatchObject({ name: 'Checklist', fields });
});
