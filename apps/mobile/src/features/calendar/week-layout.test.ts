import { sizes } from '@trade-service/theme';
import { expect, test } from 'vitest';
import { layOutWeek } from './week-layout.ts';

test('each row starts where the previous one ends, and a free day keeps a row', () => {
  expect(layOutWeek([2, 0, 1], 390, 1)).toMatchObject([
    { top: 0, height: 116, frames: [{ top: 8 }, { top: 60 }] },
    { top: 116, height: 64, frames: [] },
    { top: 180, height: 64, frames: [{ top: 188 }] },
  ]);
});

test('on a 320 pt phone, every block of a day with 12 visits is at least a touch target', () => {
  const frames = layOutWeek([12], 320, 1).flatMap((row) => row.frames);

  expect(Math.min(...frames.flatMap(({ width, height }) => [width, height]))).toBe(sizes.touchTarget);
});

test('at 200% text, a block has the height of four lines', () => {
  expect(layOutWeek([1], 390, 2)).toMatchObject([{ frames: [{ height: 156 }] }]);
});
