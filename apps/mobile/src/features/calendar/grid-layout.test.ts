import { expect, test } from 'vitest';
import { getBlockFrame, getFreeMinute, getHourHeight, getOpeningHour } from './grid-layout.ts';

const metrics = { hourHeight: 64, columnWidth: 300 };

test('a block is positioned by its times and its lane', () => {
  const assignment = { item: { startMinute: 540, endMinute: 630 }, laneIndex: 1, laneCount: 2 };

  expect(getBlockFrame(assignment, metrics)).toEqual({ top: 592, left: 204, width: 148, height: 94 });
});

test('a 5-minute visit is drawn as tall as half an hour', () => {
  const assignment = { item: { startMinute: 540, endMinute: 545 }, laneIndex: 0, laneCount: 1 };

  expect(getBlockFrame(assignment, metrics).height).toBe(30);
});

test.each([
  [[], 64],
  [[45, 180], 64],
  [[30, 180], 96],
  [[5], 96],
])('visits of %j minutes give an hour height of %i', (durations, expected) => {
  const ranges = durations.map((duration, index) => ({ startMinute: index * 60, endMinute: index * 60 + duration }));

  expect(getHourHeight(ranges)).toBe(expected);
});

test('overlapping visits of 30 minutes get the height of three lines', () => {
  const range = { startMinute: 540, endMinute: 570 };

  expect(getHourHeight([range, range])).toBe(128);
});

test.each([
  ['an empty day', [], null, 7],
  ['a day whose first visit is at 1:45 pm', [930, 825], null, 13],
  ['today, just after its first visit', [450], 540, 7],
  ['today, long after its first visit', [450, 960], 930, 13],
  ['today, long after its last visit', [450, 930], 1200, 15],
  ['today, long before its first visit', [900], 490, 8],
  ['today, just after midnight', [], 20, 0],
])('the opening hour of %s', (_description, startMinutes, nowMinute, expected) => {
  expect(getOpeningHour(startMinutes, nowMinute)).toBe(expected);
});

test.each([
  ['is free', 600, 660, 540],
  ['starts with the end of a visit', 480, 570, 570],
  ['has a visit in its second half', 570, 585, 540],
  ['is fully booked', 480, 660, 540],
])('the free minute of an hour that %s', (_description, startMinute, endMinute, expected) => {
  expect(getFreeMinute(9, [{ startMinute, endMinute }])).toBe(expected);
});
