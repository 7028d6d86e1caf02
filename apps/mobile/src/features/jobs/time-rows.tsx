import {
  addDays,
  addMinutes,
  countMinutesBetween,
  formatTime,
  getLocalDate,
  getLocalTime,
  joinDetails,
  moveStart,
  moveToDate,
  toInstant,
  type TimeRange,
} from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { DateRow, PickerRow } from '../../ui/inputs/picker-row.tsx';

const START_SHORTCUTS = ['07:00', '08:00', '09:00', '10:00', '12:00', '13:00', '15:00'];
const DURATION_SHORTCUT_MINUTES = [30, 60, 120, 180, 240, 480];

// The card rows for a visit's date, start and finish. Changing the date or the start keeps its length.

interface TimeRowProps {
  times: TimeRange;
  onChange: (times: TimeRange) => void;
}

export function VisitDateRow({ label, times, onChange }: TimeRowProps & { label: string }): ReactElement {
  const { timezone } = useBusiness();
  return (
    <DateRow
      label={label}
      today={useToday()}
      dayOffsets={[0, 1, 2, 7]}
      value={getLocalDate(times.startAt, timezone)}
      onChange={(date) => onChange(moveToDate(times, date, timezone))}
    />
  );
}

export function StartTimeRow({ times, onChange }: TimeRowProps): ReactElement {
  const { timezone } = useBusiness();
  const date = getLocalDate(times.startAt, timezone);
  return (
    <PickerRow
      label="Start"
      mode="time"
      value={getLocalTime(times.startAt, timezone)}
      displayValue={formatTime(times.startAt, timezone)}
      shortcuts={START_SHORTCUTS.map((time) => ({
        value: time,
        label: formatTime(toInstant(date, time, timezone), timezone),
      }))}
      onChange={(time) => onChange(moveStart(times, toInstant(date, time, timezone)))}
    />
  );
}

export function FinishTimeRow({ times: { startAt, endAt }, onChange }: TimeRowProps): ReactElement {
  const { timezone } = useBusiness();
  const date = getLocalDate(startAt, timezone);

  // A finish at or before the start is on the next day, as on a late call-out.
  function moveEnd(time: string): void {
    const sameDayEndAt = toInstant(date, time, timezone);
    onChange({ startAt, endAt: sameDayEndAt > startAt ? sameDayEndAt : toInstant(addDays(date, 1), time, timezone) });
  }

  return (
    <PickerRow
      label="Finish"
      mode="time"
      value={getLocalTime(endAt, timezone)}
      displayValue={joinDetails(
        formatDuration(countMinutesBetween(startAt, endAt)),
        formatTime(endAt, timezone),
        getLocalDate(endAt, timezone) > date && 'next day',
      )}
      shortcuts={DURATION_SHORTCUT_MINUTES.map((minutes) => ({
        value: getLocalTime(addMinutes(startAt, minutes), timezone),
        label: formatDuration(minutes),
      }))}
      onChange={moveEnd}
    />
  );
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
