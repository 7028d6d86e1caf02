import { expect, test } from 'vitest';
import { getDropOffset, getEdgeScrollSpeed, type DragMotion, type DragOrigin } from './drag-geometry.ts';

function buildMotion(overrides: Partial<DragMotion>): DragMotion {
  return { startY: 200, startScrollY: 0, translationY: 0, scrollDistance: 0, ...overrides };
}

/** One point is one minute. */
function buildTimeOrigin(startMinute: number): DragOrigin {
  return { axis: 'time', startMinute, hourHeight: 60 };
}

const thirdOfFourRows: DragOrigin = {
  axis: 'date',
  rowIndex: 2,
  rows: [
    { top: 0, height: 60 },
    { top: 60, height: 120 },
    { top: 180, height: 180 },
    { top: 360, height: 60 },
  ],
};

test.each([
  [7, 0],
  [8, 15],
  [52, 45],
  [-23, -30],
])('a drag of %i minutes snaps to %i', (translationY, expected) => {
  expect(getDropOffset(buildMotion({ translationY }), buildTimeOrigin(540)).minuteCount).toBe(expected);
});

test('edge scrolling adds to the finger movement', () => {
  const motion = buildMotion({ translationY: 30, scrollDistance: 120 });

  expect(getDropOffset(motion, buildTimeOrigin(540)).minuteCount).toBe(150);
});

test('a visit at 9:10 snaps to the quarter hours of the clock', () => {
  expect(getDropOffset(buildMotion({ translationY: 22 }), buildTimeOrigin(550)).minuteCount).toBe(20);
});

test('a visit at 9:10 keeps its time when dropped where it was', () => {
  expect(getDropOffset(buildMotion({ translationY: 3 }), buildTimeOrigin(550)).minuteCount).toBe(0);
});

test.each([
  [-1000, -540],
  [1000, 885],
])('a drag of %i minutes stops at the edge of the day', (translationY, minuteCount) => {
  expect(getDropOffset(buildMotion({ translationY }), buildTimeOrigin(540))).toEqual({ dayCount: 0, minuteCount });
});

test('the second day of an overnight visit can be dragged earlier', () => {
  expect(getDropOffset(buildMotion({ translationY: -30 }), buildTimeOrigin(-120)).minuteCount).toBe(-30);
});

test.each([
  ['within its row', 159, 0],
  ['into the next row', 160, 1],
  ['into the previous row', -21, -1],
  ['above the first row', -1000, -2],
  ['below the last row', 1000, 1],
])('a drag in the week %s keeps the time', (_description, translationY, dayCount) => {
  expect(getDropOffset(buildMotion({ translationY }), thirdOfFourRows)).toEqual({ dayCount, minuteCount: 0 });
});

test('a drag in a scrolled week finds the row under the finger', () => {
  const motion = buildMotion({ startY: 100, startScrollY: 100, translationY: 80, scrollDistance: 80 });

  expect(getDropOffset(motion, thirdOfFourRows).dayCount).toBe(1);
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
