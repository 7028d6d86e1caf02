import * as fc from 'fast-check';
import { listLeaves, replaceAtPath } from '../json-paths.ts';
import type { JsonSchema } from '../route-schemas.ts';
import { anyJsonArbitrary, buildSchemaArbitrary, type Hints } from './schema-arbitrary.ts';

/** Generates inputs of the shape of `schema`. In one of four, one part is replaced by any JSON value. */
export function buildInputArbitrary(schema: JsonSchema, hints: Hints): fc.Arbitrary<unknown> {
  const shapedInput = buildSchemaArbitrary(schema, hints);
  const corruptedInput = fc
    .tuple(shapedInput, fc.nat(), fc.nat(1), anyJsonArbitrary)
    .map(([input, leafIndex, parentCount, replacement]) => {
      const leaves = listLeaves(input);
      const path = leaves[leafIndex % leaves.length]?.path ?? [];
      return replaceAtPath(input, path.slice(0, path.length - parentCount), replacement);
    });
  return fc.oneof({ arbitrary: shapedInput, weight: 3 }, corruptedInput);
}

/** Groups the values in `examples` by the name of their field. The elements of an array go under the array's name. */
export function collectValuesByField(examples: unknown): Map<string, unknown[]> {
  const valuesByField = new Map<string, unknown[]>();
  for (const { path, value } of listLeaves(examples)) {
    const field = path.findLast((key) => !/^\d+$/.test(key)) ?? '';
    valuesByField.set(field, [...(valuesByField.get(field) ?? []), value]);
  }
  return valuesByField;
}
