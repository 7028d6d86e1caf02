import type { LineItem } from '../money/line-item.ts';

type LineIdentity = Pick<LineItem, 'id' | 'description'>;

/** Returns whether two lines are versions or copies of one line. A line without an `id` is matched by description. */
export function isSameLine(left: LineIdentity, right: LineIdentity): boolean {
  if (left.id === undefined || right.id === undefined) return left.description === right.description;
  return left.id === right.id;
}

/** Returns the line of `items` that matches `line`, preferring the one at `index`. */
export function findSameLine(items: LineItem[], line: LineIdentity, index: number): LineItem | undefined {
  return [...items.slice(index, index + 1), ...items].find((item) => isSameLine(item, line));
}
