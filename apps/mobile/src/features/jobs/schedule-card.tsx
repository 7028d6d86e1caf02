import {
  addDays,
  addMinutes,
  countMinutesBetween,
  formatTime,
  getLocalDate,
  getLocalTime,
  joinDetails,
  toInstant,
  type Schedule,
} from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { DateRow, PickerRow } from '../../ui/inputs/picker-row.tsx';
import { Card } from '../../ui/lists/card.tsx';

const START_SHORTCUTS = ['07:00', '08:00', '09:00', '10:00', '12:00', '13:00', '15:00'];
const DURATION_SHORTCUT_MINUTES = [30, 60, 120, 180, 240, 480];

/** The date, start and finish of a visit. Changing the date or the start keeps its length. */
export function ScheduleCard({
  schedule,
  onChange,
}: {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const { startAt, endAt } = schedule;
  const date = getLocalDate(startAt, timezone);
  const startTime = getLocalTime(startAt, timezone);
  const durationMinutes = countMinutesBetween(startAt, endAt);

  function moveStart(newDate: string, newTime: string): void {
    const newStartAt = toInstant(newDate, newTime, timezone);
    onChange({ startAt: newStartAt, endAt: addMinutes(newStartAt, durationMinutes) });
  }

  // A finish at or before the start is on the next day, as on a late call-out.
  function moveEnd(endTime: string): void {
    onChange({ startAt, endAt: toInstant(endTime > startTime ? date : addDays(date, 1), endTime, timezone) });
  }

  return (
    <Card>
      <DateRow
        label="Date"
        today={today}
        dayOffsets={[0, 1, 2, 7]}
        value={date}
        onChange={(newDate) => moveStart(newDate, startTime)}
      />
      <PickerRow
        label="Start"
        mode="time"
        value={startTime}
        displayValue={formatTime(startAt, timezone)}
        shortcuts={START_SHORTCUTS.map((time) => ({
          value: time,
          label: formatTime(toInstant(date, time, timezone), timezone),
        }))}
        onChange={(time) => moveStart(date, time)}
      />
      <PickerRow
        label="Finish"
        mode="time"
        value={getLocalTime(endAt, timezone)}
        displayValue={joinDetails(
          formatDuration(durationMinutes),
          formatTime(endAt, timezone),
          getLocalDate(endAt, timezone) > date && 'next day',
        )}
        shortcuts={DURATION_SHORTCUT_MINUTES.map((minutes) => ({
          value: getLocalTime(addMinutes(startAt, minutes), timezone),
          label: formatDuration(minutes),
        }))}
        onChange={moveEnd}
      />
    </Card>
  );
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
