import { addDays, addMinutes, toZonedDateTime } from '@trade-service/domain';
import { memoize } from 'es-toolkit/function';

export interface WallClock {
  date: string;
  /** 9:00 am is 540, even on a day of 23 or 25 hours. */
  minuteOfDay: number;
}

// Each offset costs a call to Intl, and a month holds hundreds of visits, so a day's offset is looked up once.
const getDayOffsetFinder = memoize((timezone: string) =>
  memoize((utcDate: string): number | null => {
    const offsetMinutes = toZonedDateTime(utcDate, timezone).offset;
    const isClockChanged = offsetMinutes !== toZonedDateTime(addDays(utcDate, 1), timezone).offset;
    return isClockChanged ? null : offsetMinutes;
  }),
);

/** Returns the date and time that a clock in `timezone` shows at `instant`. */
export function getWallClock(instant: string, timezone: string): WallClock {
  const utcDate = new Date(instant).toISOString().slice(0, 10);
  const offsetMinutes = getDayOffsetFinder(timezone)(utcDate) ?? toZonedDateTime(instant, timezone).offset;
  const localText = addMinutes(instant, offsetMinutes);
  return {
    date: localText.slice(0, 10),
    minuteOfDay: Number(localText.slice(11, 13)) * 60 + Number(localText.slice(14, 16)),
  };
}
