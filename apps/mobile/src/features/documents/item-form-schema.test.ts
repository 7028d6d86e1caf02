import { randomUUID } from 'node:crypto';
import { buildMaterial } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { getItemFormValues, lineItemFormSchema } from './item-form-schema.ts';

const material = buildMaterial({ expenseId: randomUUID() });

test('editing a material keeps its link to a receipt', () => {
  expect(lineItemFormSchema.parse({ ...getItemFormValues(material), qty: '2' })).toEqual({
    ...material,
    qty: 2,
  });
});

test("editing an invoice's line keeps its visit", () => {
  const visitId = randomUUID();

  expect(lineItemFormSchema.parse(getItemFormValues({ ...material, visitId }))).toMatchObject({ visitId });
});

test('a material that becomes a service loses its link', () => {
  const item = lineItemFormSchema.parse({ ...getItemFormValues(material), kind: 'service' });

  expect(item).not.toHaveProperty('expenseId');
});

test('an invalid cost is reported together with the other errors', () => {
  const values = { ...getItemFormValues(material), unitPriceCents: '', unitCostCents: 'lots' };

  const { error } = lineItemFormSchema.safeParse(values);

  expect(error?.issues.map(({ path }) => path[0])).toEqual(['unitPriceCents', 'unitCostCents']);
});
