import type { LineItem } from '@trade-service/domain';
import { isEqual } from 'es-toolkit/predicate';

/** A line as it was when its form opened. `item` is null for a new line. */
export interface EditedLine {
  item: LineItem | null;
  index: number;
}

/** Returns the line's index in `items`, which a sync may have changed since. A new or vanished line goes at the end. */
export function locateLine(items: LineItem[], { item, index }: EditedLine): number {
  if (isEqual(items[index], item)) return index;
  const equalIndex = items.findIndex((candidate) => isEqual(candidate, item));
  if (equalIndex !== -1) return equalIndex;
  const currentIndex = items.findIndex(({ id }) => id !== undefined && id === item?.id);
  return currentIndex === -1 ? items.length : currentIndex;
}
