import { expect, test } from 'vitest';
import { shiftTimes } from './visit-moves.ts';

function buildHour(startText: string) {
  const startMs = Date.parse(startText);
  return { startAt: new Date(startMs).toISOString(), endAt: new Date(startMs + 3_600_000).toISOString() };
}

test.each([
  ['moves the day and the time', '2027-01-12T09:00+11:00', 2, 45, '2027-01-14T09:45+11:00'],
  ['carries forward past midnight', '2027-01-12T23:00+11:00', 0, 90, '2027-01-13T00:30+11:00'],
  ['carries back past midnight', '2027-01-12T00:30+11:00', 0, -60, '2027-01-11T23:30+11:00'],
  ['keeps the local time when daylight saving ends', '2027-04-02T09:00+11:00', 3, 0, '2027-04-05T09:00+10:00'],
  ['keeps the local time when daylight saving starts', '2027-10-01T09:00+10:00', 3, 0, '2027-10-04T09:00+11:00'],
  ['moves a skipped time forward', '2027-10-02T02:30+10:00', 1, 0, '2027-10-03T03:30+11:00'],
  ['takes the first of a repeated time', '2027-04-03T02:30+11:00', 1, 0, '2027-04-04T02:30+11:00'],
])('shiftTimes %s', (_description, startText, dayCount, minuteCount, expectedStartText) => {
  const times = shiftTimes(buildHour(startText), { dayCount, minuteCount }, 'Australia/Sydney');

  expect(times).toEqual(buildHour(expectedStartText));
});
