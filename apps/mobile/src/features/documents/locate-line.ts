import type { LineItem } from '@trade-service/domain';

/** A line as it was when its form opened. `item` is null for a new line. */
export interface EditedLine {
  item: LineItem | null;
}

/** Returns the line's index in `items`, which a sync may have changed since. A new or removed line goes at the end. */
export function locateLine(items: LineItem[], { item }: EditedLine): number {
  const index = items.findIndex(({ id }) => id === item?.id);
  return index === -1 ? items.length : index;
}
