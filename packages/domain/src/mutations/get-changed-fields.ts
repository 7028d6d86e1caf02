import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** Returns the fields of `edited` that differ from `original`, so that an update overwrites nothing else. */
export function getChangedFields<Fields extends object>(original: NoInfer<Fields>, edited: Fields): Partial<Fields> {
  return pickBy(edited, (value, field) => !isEqual(value, Reflect.get(original, field)));
}
