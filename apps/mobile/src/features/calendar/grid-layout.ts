import { sizes } from '@trade-service/theme';
import { clamp } from 'es-toolkit/math';
import { getDrawnEndMinute, type LaneAssignment, type MinuteRange } from './assign-lanes.ts';

/** The width of the hour labels, left of the first column. */
export const GUTTER_WIDTH = 52;
/** The space above the midnight line, and left above the hour that the grid opens at. */
export const TOP_PADDING = 14;
/** The space below the last hour, which keeps it clear of the Today button and the snackbar. */
export const BOTTOM_PADDING = 80;
/** The space right of the last column. */
export const END_PADDING = { day: 14, week: 4 };

const BLOCK_GAP = 2;
const DEFAULT_HOUR_HEIGHT = 64;
const DEFAULT_OPENING_MINUTE = 7 * 60;
const MAX_VISIBLE_PAST_MINUTES = 2 * 60;

export interface GridMetrics {
  hourHeight: number;
  columnWidth: number;
  columnCount: number;
}

export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the distance from the midnight line to `minute`. */
export function getMinuteY(minute: number, hourHeight: number): number {
  return (minute / 60) * hourHeight;
}

/** Returns a block's frame within its column. */
export function getBlockFrame(
  { item, laneIndex, laneCount }: LaneAssignment<MinuteRange>,
  { hourHeight, columnWidth }: GridMetrics,
): Frame {
  const laneWidth = columnWidth / laneCount;
  return {
    top: getMinuteY(item.startMinute, hourHeight) + BLOCK_GAP,
    left: laneIndex * laneWidth + BLOCK_GAP,
    width: laneWidth - BLOCK_GAP,
    height: getMinuteY(getDrawnEndMinute(item) - item.startMinute, hourHeight) - BLOCK_GAP,
  };
}

/** Returns the default hour height, increased until the shortest of `ranges` is as tall as a touch target. */
export function getHourHeight(ranges: MinuteRange[]): number {
  const shortestMinutes = Math.min(...ranges.map((range) => getDrawnEndMinute(range) - range.startMinute));
  return Math.max(DEFAULT_HOUR_HEIGHT, (sizes.touchTarget * 60) / shortestMinutes);
}

/**
 * Returns the hour to scroll to: that of the first visit, kept within the two hours before `nowMinute`, but never
 * after the last visit. `nowMinute` is null unless the grid shows today alone.
 */
export function getOpeningHour(startMinutes: number[], nowMinute: number | null): number {
  const firstMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_OPENING_MINUTE;
  const minute = nowMinute === null ? firstMinute : clamp(firstMinute, nowMinute - MAX_VISIBLE_PAST_MINUTES, nowMinute);
  const lastMinute = startMinutes.length > 0 ? Math.max(...startMinutes) : minute;
  return Math.floor(Math.min(minute, lastMinute) / 60);
}

/** Returns the first minute of `hour` that none of `ranges` occupies, or the hour's start if it is fully booked. */
export function getFreeMinute(hour: number, ranges: MinuteRange[]): number {
  const hourStart = hour * 60;
  const freeMinutes = [hourStart, ...ranges.map(({ endMinute }) => endMinute)]
    .filter((minute) => minute >= hourStart && minute < hourStart + 60)
    .filter((minute) => !ranges.some(({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute));
  return freeMinutes.length > 0 ? Math.min(...freeMinutes) : hourStart;
}
