import type { GridMetrics } from './grid-layout.ts';
import { MINUTES_PER_DAY } from './minute-of-day.ts';

const SNAP_MINUTES = 15;
/** Finger movement below this distance is not a drag. */
const DRAG_SLOP = 8;
const EDGE_ZONE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_SECOND = 480;

/** The state of a drag, in points. */
export interface DragMotion {
  /** The finger's distance from the top of the viewport when the drag started. */
  startY: number;
  startScrollY: number;
  translationX: number;
  translationY: number;
  /** How far edge scrolling has moved the grid since the drag started. */
  scrollDistance: number;
}

export interface DragOrigin {
  columnIndex: number;
  /** The visit's start, in minutes from midnight of the dragged column. Negative if it started on an earlier date. */
  startMinute: number;
}

export interface DropOffset {
  dayCount: number;
  minuteCount: number;
}

// A worklet captures the functions that it calls when it is defined, so this one comes before its callers.
export function clampOnUi(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns how far a drop would move the visit: to a column of the grid, and to a quarter hour of that day. */
export function getDropOffset(motion: DragMotion, origin: DragOrigin, metrics: GridMetrics): DropOffset {
  'worklet';
  const draggedColumnIndex = origin.columnIndex + Math.round(motion.translationX / metrics.columnWidth);
  const dayCount = clampOnUi(draggedColumnIndex, 0, metrics.columnCount - 1) - origin.columnIndex;

  const draggedMinutes = ((motion.translationY + motion.scrollDistance) / metrics.hourHeight) * 60;
  // A visit at 9:10 keeps that time when it is dragged straight across to another day.
  if (Math.abs(draggedMinutes) < SNAP_MINUTES / 2) return { dayCount, minuteCount: 0 };

  const snappedMinute = Math.round((origin.startMinute + draggedMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
  const earliestMinute = origin.startMinute < 0 ? -Infinity : 0;
  const startMinute = clampOnUi(snappedMinute, earliestMinute, MINUTES_PER_DAY - SNAP_MINUTES);
  return { dayCount, minuteCount: startMinute - origin.startMinute };
}

/** Returns points per second, negative upwards. It is 0 unless the finger has moved towards the edge that it is near. */
export function getEdgeScrollSpeed({ startY, translationY }: DragMotion, viewportHeight: number): number {
  'worklet';
  if (Math.abs(translationY) < DRAG_SLOP) return 0;
  const fingerY = startY + translationY;
  const edgeDistance = translationY < 0 ? fingerY : viewportHeight - fingerY;
  const proximity = clampOnUi(1 - edgeDistance / EDGE_ZONE_HEIGHT, 0, 1);
  return proximity === 0 ? 0 : Math.sign(translationY) * proximity * MAX_SCROLL_POINTS_PER_SECOND;
}

export function exceedsDragSlop({ translationX, translationY }: DragMotion): boolean {
  'worklet';
  return Math.hypot(translationX, translationY) >= DRAG_SLOP;
}
