import { MINUTES_PER_DAY } from '@trade-service/domain';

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
  translationY: number;
  /** How far edge scrolling has moved the content since the drag started. */
  scrollDistance: number;
}

/** A block of the day view, whose drag changes its time. */
interface TimeOrigin {
  axis: 'time';
  /** The visit's start, in minutes from midnight of the shown date. Negative if it started on an earlier date. */
  startMinute: number;
  hourHeight: number;
}

/** A block of the week view, whose drag changes its date. */
interface DateOrigin {
  axis: 'date';
  rowIndex: number;
  /** One for each date, from the top. */
  rows: { top: number; height: number }[];
}

export type DragOrigin = TimeOrigin | DateOrigin;

export interface DropOffset {
  dayCount: number;
  minuteCount: number;
}

// A worklet captures the functions that it calls when it is defined, so each one comes before its callers.
export function clampOnUi(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the distance to the nearest quarter hour of the shown date. */
function getMinuteCount(motion: DragMotion, { startMinute, hourHeight }: TimeOrigin): number {
  'worklet';
  const draggedMinutes = ((motion.translationY + motion.scrollDistance) / hourHeight) * 60;
  // A visit at 9:10 keeps that time when it is dropped where it was.
  if (Math.abs(draggedMinutes) < SNAP_MINUTES / 2) return 0;

  const snappedMinute = Math.round((startMinute + draggedMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
  const earliestMinute = startMinute < 0 ? -Infinity : 0;
  return clampOnUi(snappedMinute, earliestMinute, MINUTES_PER_DAY - SNAP_MINUTES) - startMinute;
}

/** Returns the distance to the row under the finger. */
function getDayCount(motion: DragMotion, { rowIndex, rows }: DateOrigin): number {
  'worklet';
  const fingerY = motion.startScrollY + motion.scrollDistance + motion.startY + motion.translationY;
  return Math.max(rows.filter(({ top }) => top <= fingerY).length - 1, 0) - rowIndex;
}

/** Returns how far a drop would move the visit. */
export function getDropOffset(motion: DragMotion, origin: DragOrigin): DropOffset {
  'worklet';
  return origin.axis === 'time'
    ? { dayCount: 0, minuteCount: getMinuteCount(motion, origin) }
    : { dayCount: getDayCount(motion, origin), minuteCount: 0 };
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

export function exceedsDragSlop({ translationY }: DragMotion): boolean {
  'worklet';
  return Math.abs(translationY) >= DRAG_SLOP;
}
