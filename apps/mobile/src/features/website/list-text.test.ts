import { expect, test } from 'vitest';
import { listTextSchemas } from './list-text.ts';

test('areas are split on lines and commas, without blanks or repeats', () => {
  expect(listTextSchemas.areas.parse(' Newtown, Glebe\n\nnewtown,\nBalmain ')).toEqual(['Newtown', 'Glebe', 'Balmain']);
});

test('a service keeps its commas', () => {
  expect(listTextSchemas.services.parse('Taps, mixers and showers\nDrains')).toEqual([
    'Taps, mixers and showers',
    'Drains',
  ]);
});

test("an item's error is reported on the whole field", () => {
  expect(listTextSchemas.services.safeParse(`Drains\n${'x'.repeat(61)}`).error?.issues).toMatchObject([
    { path: [], message: 'Keep each service to 60 characters.' },
  ]);
});
