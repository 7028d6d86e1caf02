import { expect, test } from 'vitest';
import { splitByDate } from './visit-segments.ts';

const SYDNEY = 'Australia/Sydney';

test.each([
  [SYDNEY, 600],
  ['Australia/Perth', 420],
])('a visit is positioned by the wall clock of %s', (timezone, startMinute) => {
  const times = { startAt: '2027-01-11T23:00:00.000Z', endAt: '2027-01-12T00:00:00.000Z' };

  expect(splitByDate(times, timezone)).toEqual([
    { date: '2027-01-12', startMinute, endMinute: startMinute + 60, isContinuation: false },
  ]);
});

test('a visit that crosses midnight has a segment on both dates', () => {
  const times = { startAt: '2027-01-12T22:00+11:00', endAt: '2027-01-13T01:30+11:00' };

  expect(splitByDate(times, SYDNEY)).toEqual([
    { date: '2027-01-12', startMinute: 1320, endMinute: 1440, isContinuation: false },
    { date: '2027-01-13', startMinute: 0, endMinute: 90, isContinuation: true },
  ]);
});

test('a visit that ends at midnight has no segment on the next date', () => {
  const times = { startAt: '2027-01-12T22:00+11:00', endAt: '2027-01-13T00:00+11:00' };

  expect(splitByDate(times, SYDNEY).map(({ date }) => date)).toEqual(['2027-01-12']);
});

test('a visit across the start of daylight saving ends at its wall-clock time', () => {
  const times = { startAt: '2027-10-03T01:00+10:00', endAt: '2027-10-03T04:00+11:00' };

  expect(splitByDate(times, SYDNEY)).toMatchObject([{ startMinute: 60, endMinute: 240 }]);
});
