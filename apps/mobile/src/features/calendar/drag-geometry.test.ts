import { expect, test } from 'vitest';
import { getDropOffset, getEdgeScrollSpeed, type DragMotion } from './drag-geometry.ts';

// One point is one minute.
const weekMetrics = { hourHeight: 60, columnWidth: 50, columnCount: 7 };
const wednesdayAtNine = { columnIndex: 2, startMinute: 540 };

function buildMotion(overrides: Partial<DragMotion>): DragMotion {
  return { startY: 200, startScrollY: 0, translationX: 0, translationY: 0, scrollDistance: 0, ...overrides };
}

test.each([
  [7, 0],
  [8, 15],
  [52, 45],
  [-23, -30],
])('a drag of %i minutes snaps to %i', (translationY, expected) => {
  expect(getDropOffset(buildMotion({ translationY }), wednesdayAtNine, weekMetrics).minuteCount).toBe(expected);
});

test('edge scrolling adds to the finger movement', () => {
  const motion = buildMotion({ translationY: 30, scrollDistance: 120 });

  expect(getDropOffset(motion, wednesdayAtNine, weekMetrics).minuteCount).toBe(150);
});

test('a visit at 9:10 snaps to the quarter hours of the clock', () => {
  const origin = { columnIndex: 2, startMinute: 550 };

  expect(getDropOffset(buildMotion({ translationY: 22 }), origin, weekMetrics).minuteCount).toBe(20);
});

test('a visit at 9:10 keeps its time when dragged straight across', () => {
  const origin = { columnIndex: 2, startMinute: 550 };
  const motion = buildMotion({ translationX: 55, translationY: 3 });

  expect(getDropOffset(motion, origin, weekMetrics)).toEqual({ dayCount: 1, minuteCount: 0 });
});

test.each([
  [-1000, { dayCount: -2, minuteCount: -540 }],
  [1000, { dayCount: 4, minuteCount: 885 }],
])('a diagonal drag of %i points stops at the edges of the grid', (distance, expected) => {
  const motion = buildMotion({ translationX: distance, translationY: distance });

  expect(getDropOffset(motion, wednesdayAtNine, weekMetrics)).toEqual(expected);
});

test('the second day of an overnight visit can be dragged earlier', () => {
  const origin = { columnIndex: 2, startMinute: -120 };

  expect(getDropOffset(buildMotion({ translationY: -30 }), origin, weekMetrics).minuteCount).toBe(-30);
});

test.each([
  ['in the middle', 200, 50, 0],
  ['halfway into the bottom zone', 200, 172, 240],
  ['past the bottom', 200, 300, 480],
  ['past the top', 200, -300, -480],
  ['resting in the bottom zone', 390, 2, 0],
  ['leaving the bottom zone', 390, -20, 0],
])('the edge scroll speed with the finger %s', (_description, startY, translationY, expected) => {
  expect(getEdgeScrollSpeed(buildMotion({ startY, translationY }), 400)).toBe(expected);
});
