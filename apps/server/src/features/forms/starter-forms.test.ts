import { formTemplateSchema } from '@trade-service/domain';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';

test('a new business has four valid templates, none of them default', async ({ owner }) => {
  const templates = formTemplateSchema.array().parse((await owner.getAllRows()).formTemplates);

  expect(templates.map(({ name, isDefault }) => [name, isDefault]).sort()).toEqual([
    ['Completion sign-off', false],
    ['Condition report', false],
    ['Inspection report', false],
    ['Site safety check', false],
  ]);
});
