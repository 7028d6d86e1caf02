import {
  addDays,
  buildOneOffSchedule,
  countMinutesBetween,
  getLocalDate,
  moveToDate,
  toInstant,
  type Schedule,
  type TimeRange,
} from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import type { Option } from '../../ui/inputs/choice.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { DaysPicker } from './days-picker.tsx';
import { alignRuleWithStart } from './monthly-day.ts';
import { RecurrenceEditor } from './recurrence-editor.tsx';
import { SUGGESTED_DURATION_MINUTES } from './suggest-times.ts';
import { FinishTimeRow, StartTimeRow, VisitDateRow } from './time-rows.tsx';

/** Replaces the suggested duration when a job becomes multi-day. */
const WORKDAY = { start: '07:00', end: '15:00' };

const typeOptions: Option<Schedule['scheduleType']>[] = [
  { value: 'oneoff', label: 'One-off' },
  { value: 'multiday', label: 'Multi-day' },
  { value: 'recurring', label: 'Recurring' },
];

interface ScheduleEditorProps {
  schedule: Schedule;
  canBeOneOff: boolean;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleEditor({ schedule, canBeOneOff, onChange }: ScheduleEditorProps): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const { scheduleType, rrule, dates } = schedule;
  const startDate = getLocalDate(schedule.startAt, timezone);

  function changeType(newType: Schedule['scheduleType']): void {
    if (newType === scheduleType) return;
    // A series that began long ago does not make those days the multi-day job's.
    const firstDate = newType === 'multiday' && startDate < today ? today : startDate;
    const isShort = countMinutesBetween(schedule.startAt, schedule.endAt) <= SUGGESTED_DURATION_MINUTES;
    const times =
      newType === 'multiday' && isShort
        ? { startAt: toInstant(firstDate, WORKDAY.start, timezone), endAt: toInstant(firstDate, WORKDAY.end, timezone) }
        : moveToDate(schedule, firstDate, timezone);
    onChange({
      ...buildOneOffSchedule(times),
      scheduleType: newType,
      rrule: newType === 'recurring' ? 'FREQ=WEEKLY' : null,
      dates: newType === 'multiday' ? [firstDate, addDays(firstDate, 1)] : [],
    });
  }

  function changeTimes(times: TimeRange): void {
    const newStartDate = getLocalDate(times.startAt, timezone);
    onChange({
      ...schedule,
      ...times,
      rrule: rrule !== null && newStartDate !== startDate ? alignRuleWithStart(rrule, newStartDate) : rrule,
    });
  }

  function changeDates(newDates: string[]): void {
    onChange({ ...schedule, ...moveToDate(schedule, newDates[0] ?? startDate, timezone), dates: newDates });
  }

  return (
    <>
      <SegmentedControl
        label="Kind of job"
        options={typeOptions.filter(({ value }) => canBeOneOff || value !== 'oneoff')}
        value={scheduleType}
        onChange={changeType}
      />
      <Card>
        {scheduleType === 'multiday' ? (
          <DaysPicker initialDate={startDate} dates={dates} onChange={changeDates} />
        ) : (
          <VisitDateRow
            label={scheduleType === 'recurring' ? 'From' : 'Date'}
            times={schedule}
            onChange={changeTimes}
          />
        )}
        <StartTimeRow times={schedule} onChange={changeTimes} />
        <FinishTimeRow times={schedule} onChange={changeTimes} />
      </Card>
      {rrule !== null && (
        <RecurrenceEditor
          recurrence={{ rrule, startAt: schedule.startAt, timezone }}
          onChange={(newRrule) => onChange({ ...schedule, rrule: newRrule })}
        />
      )}
    </>
  );
}
