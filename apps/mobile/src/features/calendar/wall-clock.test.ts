import { addMinutes, getLocalDate, getLocalTime } from '@trade-service/domain';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { toLocalTime } from './minute-of-day.ts';
import { getWallClock } from './wall-clock.ts';

test.for(['Australia/Sydney', 'Australia/Adelaide', 'Australia/Lord_Howe', 'Australia/Perth'])(
  'getWallClock agrees with the domain in %s, through both changes of daylight saving',
  (timezone) => {
    const instants = ['2027-04-02T00:00:00.000Z', '2027-10-01T00:00:00.000Z'].flatMap((firstInstant) =>
      range(0, 3 * 1440, 15).map((minuteCount) => addMinutes(firstInstant, minuteCount)),
    );

    const clocks = instants.map((instant) => getWallClock(instant, timezone));

    expect(clocks.map(({ date, minuteOfDay }) => [date, toLocalTime(minuteOfDay)])).toEqual(
      instants.map((instant) => [getLocalDate(instant, timezone), getLocalTime(instant, timezone)]),
    );
  },
);
