import { getChangedFields } from '@trade-service/domain';
import { omitBy, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import type { FieldEdits } from '../../database/local-schema.ts';

export interface FormSnapshot<Values> {
  /** The values before any edit. */
  base: Values;
  values: Values;
}

export interface RestoreRules {
  schema: z.ZodType;
  /** True if no other device can have changed `base`, since the record does not exist yet. */
  isNewRecord?: boolean;
}

/** Returns the edited fields together with `contextFields`, or null if no field is edited. */
export function collectEdits<Values extends object>(
  { base, values }: FormSnapshot<Values>,
  contextFields: (keyof Values)[] = [],
): FieldEdits | null {
  const changes = getChangedFields(base, values);
  if (Object.keys(changes).length === 0) return null;
  return Object.entries({ ...pick(values, contextFields), ...changes }).map(([field, value]) => ({
    field,
    value,
    baseValue: Reflect.get(base, field),
  }));
}

/** Returns the values of `edits` that still fit the form. They can be incomplete, as they were when typed. */
export async function selectRestorableValues<Values extends object>(
  edits: FieldEdits,
  base: Values,
  { schema, isNewRecord = false }: RestoreRules,
): Promise<Partial<Values>> {
  const knownFields = Object.keys({ ...base, ...(schema instanceof z.ZodObject && schema.shape) });
  const entries = edits
    .filter(({ field }) => knownFields.includes(field))
    .filter((edit) => isNewRecord || !wouldRevertOtherEdit(edit, Reflect.get(base, edit.field)))
    .map(({ field, value }): [string, unknown] => [field, value]);
  const values = Object.fromEntries(entries);

  const { error } = await schema.safeParseAsync({ ...base, ...values }, { reportInput: true });
  const mismatchedFields = error?.issues.filter(isShapeMismatch).map(({ path }) => path[0]) ?? [];
  return omitBy(values, (_value, field) => mismatchedFields.includes(field)) as Partial<Values>;
}

/**
 * A list or an object is stored whole, with parts that the user did not edit, and those may have changed since.
 * A file id changes when `PhotoRecovery` attaches a photo that was taken after the backup.
 */
function wouldRevertOtherEdit({ field, value, baseValue }: FieldEdits[number], currentBaseValue: unknown): boolean {
  const isListOrObject = typeof value === 'object' && value !== null;
  return (isListOrObject || field.endsWith('FileId')) && !isEqual(baseValue, currentBaseValue);
}

/** Half-typed text can fail every option of a union, and still belongs in its field. */
function isShapeMismatch({ code, input }: z.core.$ZodIssue): boolean {
  return code === 'invalid_type' || code === 'invalid_value' || (code === 'invalid_union' && typeof input !== 'string');
}
