import { sortBy } from 'es-toolkit/array';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface LaneAssignment<Item> {
  item: Item;
  laneIndex: number;
  /** The number of lanes in the item's cluster of overlapping items. */
  laneCount: number;
}

/** A shorter visit is drawn at this length, so that it can be read and tapped. */
const MIN_DRAWN_MINUTES = 30;

/** Puts each item in the leftmost lane that is free at its start, so that overlapping items are side by side. */
export function assignLanes<Item extends MinuteRange>(items: Item[]): LaneAssignment<Item>[] {
  return groupOverlaps(items).flatMap((cluster) => {
    const laneEndMinutes: number[] = [];
    const assignments = cluster.map((item) => {
      const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= item.startMinute);
      const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
      laneEndMinutes[laneIndex] = getDrawnEndMinute(item);
      return { item, laneIndex };
    });
    return assignments.map((assignment) => ({ ...assignment, laneCount: laneEndMinutes.length }));
  });
}

export function getDrawnEndMinute({ startMinute, endMinute }: MinuteRange): number {
  return Math.max(endMinute, startMinute + MIN_DRAWN_MINUTES);
}

/** Returns clusters of items that overlap directly or through other items, in start order with the longest first. */
function groupOverlaps<Item extends MinuteRange>(items: Item[]): Item[][] {
  const clusters: Item[][] = [];
  let clusterEndMinute = -Infinity;
  for (const item of sortBy(items, ['startMinute', ({ endMinute }) => -endMinute])) {
    if (item.startMinute >= clusterEndMinute) clusters.push([]);
    clusters.at(-1)?.push(item);
    clusterEndMinute = Math.max(clusterEndMinute, getDrawnEndMinute(item));
  }
  return clusters;
}
