import { spacing } from '@trade-service/theme';
import { END_PADDING, isWideBlock, type Frame } from './grid-layout.ts';

/** The width of the dates, left of the blocks. */
export const DATE_COLUMN_WIDTH = 68;
export const ROW_PADDING = spacing.sm;

const BLOCK_GAP = spacing.xs;
/** A wide block has two lines of text, and a narrow one has four. */
const BLOCK_HEIGHTS = { wide: 48, narrow: 78 };

/** One date of the week view. */
export interface WeekRow {
  top: number;
  height: number;
  /** One for each visit, in time order. */
  frames: Frame[];
}

/** Stacks a row for each of `visitCounts`. A row with no visits is as tall as one with a single visit. */
export function layOutWeek(visitCounts: number[], windowWidth: number, blockScale: number): WeekRow[] {
  const width = windowWidth - DATE_COLUMN_WIDTH - END_PADDING;
  const blockHeight = BLOCK_HEIGHTS[isWideBlock(width, blockScale) ? 'wide' : 'narrow'] * blockScale;
  const rows: WeekRow[] = [];
  let top = 0;
  for (const visitCount of visitCounts) {
    const frames = Array.from({ length: visitCount }, (_value, index) => ({
      top: top + ROW_PADDING + index * (blockHeight + BLOCK_GAP),
      left: DATE_COLUMN_WIDTH,
      width,
      height: blockHeight,
    }));
    const height = 2 * ROW_PADDING + Math.max(visitCount, 1) * (blockHeight + BLOCK_GAP) - BLOCK_GAP;
    rows.push({ top, height, frames });
    top += height;
  }
  return rows;
}
