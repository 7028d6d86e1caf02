import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes, getLocalDate } from '../time/local-time.ts';
import { timezoneSchema } from '../time/time-schemas.ts';
import { createMonthResolver } from './month-resolver.ts';

test('around the end of a month, the resolver agrees with getLocalDate in every time zone', async () => {
  await fc.assert(
    fc.property(
      fc.constantFrom(...timezoneSchema.options),
      fc.integer({ min: 0, max: 24 }),
      fc.integer({ min: -48, max: 4 }),
      (timezone, monthIndex, quarterHourCount) => {
        const instant = addMinutes(new Date(Date.UTC(2026, monthIndex)).toISOString(), quarterHourCount * 15);

        expect(createMonthResolver(timezone)(instant)).toBe(getLocalDate(instant, timezone).slice(0, 7));
      },
    ),
    { numRuns: 500 },
  );
});
