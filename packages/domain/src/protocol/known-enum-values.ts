import { groupBy } from 'es-toolkit/array';
import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { isTableName, rowSchemas } from '../store/tables.ts';
import type { PullPage } from './sync-protocol.ts';

interface EnumField {
  /** Property names from the row down to the field. An array on the way stands for each of its elements. */
  path: string[];
  values: ReadonlySet<unknown>;
}

/**
 * Throws `update_required` if a row holds an enum value that only a newer version knows, since no screen or rule here
 * can handle it. Unknown tables and fields pass. Parsing whole rows instead would slow a first sync.
 */
export function assertKnownEnumValues(rowsByTable: PullPage['rowsByTable']): void {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    if (!isTableName(table)) continue;
    for (const field of listEnumFields(rowSchemas[table], [])) {
      if (hasUnknownValue(rows, field, 0)) {
        throw new DomainError('update_required', `${table}.${field.path.join('.')} has an unknown value`);
      }
    }
  }
}

function listEnumFields(schema: z.core.$ZodType, path: string[]): EnumField[] {
  if (schema instanceof z.ZodEnum) return [{ path, values: new Set(schema.options) }];
  if (schema instanceof z.ZodLiteral) return [{ path, values: schema.values }];
  if (schema instanceof z.ZodUnion)
    return mergeByPath(schema.options.flatMap((option) => listEnumFields(option, path)));
  if (schema instanceof z.ZodObject) {
    return Object.entries<z.core.$ZodType>(schema.shape).flatMap(([name, field]) =>
      listEnumFields(field, [...path, name]),
    );
  }
  const isWrapper = schema instanceof z.ZodArray || schema instanceof z.ZodNullable || schema instanceof z.ZodOptional;
  return isWrapper ? listEnumFields(schema.unwrap(), path) : [];
}

function mergeByPath(fields: EnumField[]): EnumField[] {
  return Object.values(groupBy(fields, ({ path }) => path.join('.'))).map((group) =>
    group.reduce((merged, { path, values }) => ({ path, values: new Set([...merged.values, ...values]) })),
  );
}

function hasUnknownValue(value: unknown, field: EnumField, depth: number): boolean {
  if (value === null || value === undefined) return false;
  if (Array.isArray(value)) return value.some((element) => hasUnknownValue(element, field, depth));
  const name = field.path[depth];
  if (name === undefined) return !field.values.has(value);
  return typeof value === 'object' && hasUnknownValue(Reflect.get(value, name), field, depth + 1);
}
