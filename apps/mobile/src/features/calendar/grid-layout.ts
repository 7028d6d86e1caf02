import { sizes } from '@trade-service/theme';
import { clamp } from 'es-toolkit/math';
import { assignLanes, getDrawnEndMinute, type LaneAssignment, type MinuteRange } from './assign-lanes.ts';

/** The width of the hour labels. */
export const GUTTER_WIDTH = 52;
/** The space above the midnight line, and left above the hour that the grid opens at. */
export const TOP_PADDING = 14;
/** The space right of the blocks. */
export const END_PADDING = 14;

const BLOCK_GAP = 2;
const DEFAULT_HOUR_HEIGHT = 64;
/** A block that shares its width has its title, client and status on separate lines. */
const MIN_OVERLAPPED_HEIGHT = 64;
const DEFAULT_OPENING_MINUTE = 7 * 60;
const MAX_VISIBLE_PAST_MINUTES = 2 * 60;
/** The narrowest block with room for two details on a line, at the default text size. */
const MIN_WIDE_BLOCK_WIDTH = 200;

export interface GridMetrics {
  hourHeight: number;
  /** The width that overlapping blocks share. */
  columnWidth: number;
}

export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the distance from the top of the grid to `minute`. */
export function getMinuteY(minute: number, hourHeight: number): number {
  return TOP_PADDING + (minute / 60) * hourHeight;
}

export function getBlockFrame(
  { item, laneIndex, laneCount }: LaneAssignment<MinuteRange>,
  { hourHeight, columnWidth }: GridMetrics,
): Frame {
  const laneWidth = columnWidth / laneCount;
  const top = getMinuteY(item.startMinute, hourHeight) + BLOCK_GAP;
  return {
    top,
    left: GUTTER_WIDTH + laneIndex * laneWidth + BLOCK_GAP,
    width: laneWidth - BLOCK_GAP,
    height: getMinuteY(getDrawnEndMinute(item), hourHeight) - top,
  };
}

export function isWideBlock(width: number, blockScale: number): boolean {
  return width >= MIN_WIDE_BLOCK_WIDTH * blockScale;
}

/** Returns the default hour height, increased until each of `ranges` is as tall as a touch target and shows its status. */
export function getHourHeight(ranges: MinuteRange[]): number {
  const requiredHeights = assignLanes(ranges).map(({ item, laneCount }) => {
    const minHeight = laneCount > 1 ? MIN_OVERLAPPED_HEIGHT : sizes.touchTarget;
    return (minHeight * 60) / (getDrawnEndMinute(item) - item.startMinute);
  });
  return Math.ceil(Math.max(DEFAULT_HOUR_HEIGHT, ...requiredHeights));
}

/**
 * Returns the hour to scroll to: that of the first visit, kept within the two hours before `nowMinute`, but never
 * after the last visit. `nowMinute` is null unless the grid shows today.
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
