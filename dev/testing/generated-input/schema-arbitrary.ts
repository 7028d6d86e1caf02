import * as fc from 'fast-check';
import type { JsonSchema } from '../route-schemas.ts';

/** Known values that satisfy the checks which a JSON schema cannot express. */
export interface Hints {
  /** A valid value for this schema, if one is known. */
  example?: unknown;
  /** Valid values by field name, such as the ids of existing rows. */
  valuesByField: Map<string, unknown[]>;
  field?: string;
}

const EDGE_CASE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e',
  '\r\n',
  '\'"\\%_',
  '__proto__',
  '😀'.repeat(100),
  'NaN',
];
const EDGE_CASE_NUMBERS = [0, -1, 0.001, 0.5, 2 ** 31, 1e9, -1e9, Number.MAX_SAFE_INTEGER, 1e308];
const EDGE_CASE_DATES = [
  '2000-01-01',
  '2099-12-31',
  '2028-02-29',
  '2027-04-04',
  '2027-10-03',
  '0000-01-01',
  '9999-12-31',
];
const MAX_GENERATED_LENGTH = 4;

export const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string(), fc.string({ unit: 'binary' }));
export const anyJsonArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...EDGE_CASE_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates values of the shape of `schema`: hinted ones, arbitrary ones, and those at its bounds. */
export function buildSchemaArbitrary(schema: JsonSchema, hints: Hints): fc.Arbitrary<unknown> {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return fc.oneof(...branches.map((branch) => buildSchemaArbitrary(branch, hints)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => buildSchemaArbitrary({ ...schema, type }, hints)));

  switch (schema.type) {
    case 'object':
      return buildObjectArbitrary(schema, hints);
    case 'array':
      return buildArrayArbitrary(schema, hints);
    case 'string':
      return addHints(buildStringArbitrary(schema), 'string', hints);
    case 'integer':
    case 'number':
      return addHints(buildNumberArbitrary(schema), 'number', hints);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case undefined:
      return anyJsonArbitrary;
  }
}

function buildObjectArbitrary(schema: JsonSchema, hints: Hints): fc.Arbitrary<unknown> {
  const { properties, required = [], propertyNames, additionalProperties } = schema;
  if (!properties) {
    const keys = buildSchemaArbitrary(toSchema(propertyNames), { ...hints, example: undefined }).map(String);
    const values = buildSchemaArbitrary(toSchema(additionalProperties), { valuesByField: hints.valuesByField });
    return fc.dictionary(keys, values, { maxKeys: MAX_GENERATED_LENGTH });
  }
  const fields = Object.entries(properties).map(([field, child]): [string, fc.Arbitrary<unknown>] => [
    field,
    buildSchemaArbitrary(toSchema(child), { ...hints, field, example: getChild(hints.example, field) }),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

function buildArrayArbitrary({ items, minItems = 0, maxItems }: JsonSchema, hints: Hints): fc.Arbitrary<unknown> {
  const item = buildSchemaArbitrary(toSchema(items), { ...hints, example: getChild(hints.example, '0') });
  return fc.array(item, { minLength: minItems, maxLength: Math.min(maxItems ?? Infinity, MAX_GENERATED_LENGTH) });
}

function buildStringArbitrary({ format, maxLength = 300 }: JsonSchema): fc.Arbitrary<string> {
  const instants = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const edgeCaseDates = fc.constantFrom(...EDGE_CASE_DATES);
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'date')
    return fc.oneof(
      edgeCaseDates,
      instants.map((instant) => instant.slice(0, 10)),
    );
  if (format === 'date-time')
    return fc.oneof(
      edgeCaseDates.map((date) => `${date}T16:30:00.000Z`),
      instants,
    );
  return fc.oneof({ arbitrary: textArbitrary, weight: 5 }, fc.constant('W'.repeat(maxLength)));
}

function buildNumberArbitrary({ minimum = 0, maximum = Number.MAX_SAFE_INTEGER }: JsonSchema): fc.Arbitrary<number> {
  return fc.oneof(fc.constantFrom(minimum, maximum, ...EDGE_CASE_NUMBERS), fc.integer({ min: -100, max: 20_000 }));
}

function addHints(arbitrary: fc.Arbitrary<unknown>, type: string, hints: Hints): fc.Arbitrary<unknown> {
  const { example, field = '', valuesByField } = hints;
  const knownValues = (valuesByField.get(field) ?? []).filter((value) => typeof value === type);
  const choices = [{ arbitrary, weight: 2 }];
  if (knownValues.length > 0) choices.push({ arbitrary: fc.constantFrom(...knownValues), weight: 3 });
  if (typeof example === type) choices.push({ arbitrary: fc.constant(example), weight: 6 });
  return fc.oneof(...choices);
}

function getChild(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function toSchema(schema: unknown): JsonSchema {
  return typeof schema === 'object' && schema !== null ? (schema as JsonSchema) : {};
}
