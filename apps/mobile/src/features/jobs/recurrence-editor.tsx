import {
  addMonths,
  describeDays,
  describeInterval,
  describeRecurrence,
  formatDate,
  formatRecurrenceRule,
  getLocalDate,
  getWeekday,
  listOccurrenceDates,
  parseRecurrenceRule,
  weekdayNames,
  WEEKDAYS,
  type Recurrence,
  type RecurrenceRule,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { xor } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { DateRow } from '../../ui/inputs/picker-row.tsx';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { DayToggle } from './day-toggle.tsx';
import { getMonthlyDay, listOrdinals } from './monthly-day.ts';

const intervals = (
  [
    ['DAILY', [1]],
    ['WEEKLY', [1, 2, 3, 4, 6, 8]],
    ['MONTHLY', [1, 2, 3, 6]],
    ['YEARLY', [1, 2]],
  ] as const
).flatMap(([frequency, counts]) => counts.map((interval) => ({ frequency, interval })));
const intervalOptions = intervals.map((value) => ({ value: describeInterval(value), label: describeInterval(value) }));

const endOptions = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After some visits' },
] as const;
type EndKind = (typeof endOptions)[number]['value'];

const countOptions = [2, 3, 4, 5, 6, 8, 10, 12, 20, 26, 52].map((value) => ({ value, label: `${value} visits` }));

interface RecurrenceEditorProps {
  recurrence: Recurrence;
  onChange: (rrule: string) => void;
}

/** Picks a rule in plain words, and shows the next five dates that it gives. */
export function RecurrenceEditor({ recurrence, onChange }: RecurrenceEditorProps): ReactElement {
  const today = useToday();
  const rule = parseRecurrenceRule(recurrence.rrule);
  const startDate = getLocalDate(recurrence.startAt, recurrence.timezone);
  const changeRule = (changes: Partial<RecurrenceRule>): void =>
    onChange(formatRecurrenceRule({ ...rule, ...changes }));
  const nextDates = listOccurrenceDates(recurrence, { firstDate: today, limit: 5 });

  function changeInterval(description: string): void {
    const chosen = intervals.find((candidate) => describeInterval(candidate) === description);
    changeRule(chosen?.frequency === rule.frequency ? chosen : { ...chosen, weekdays: [], ordinal: null });
  }

  function changeEnd(endKind: EndKind): void {
    const until = addMonths(startDate > today ? startDate : today, 3);
    changeRule({
      until: endKind === 'until' ? (rule.until ?? until) : null,
      count: endKind === 'count' ? (rule.count ?? 10) : null,
    });
  }

  return (
    <Card>
      <SelectRow label="Repeats" options={intervalOptions} value={describeInterval(rule)} onChange={changeInterval} />
      {rule.frequency === 'WEEKLY' && <WeekdayToggles rule={rule} startDate={startDate} onChange={changeRule} />}
      {rule.frequency === 'MONTHLY' && (
        <SelectRow
          label="Day"
          options={listOrdinals(startDate).map((ordinal) => ({
            value: ordinal,
            label: upperFirst(describeDays({ ...rule, ...getMonthlyDay(startDate, ordinal) }, startDate)),
          }))}
          value={rule.ordinal}
          onChange={(ordinal) => changeRule(getMonthlyDay(startDate, ordinal))}
        />
      )}
      <SelectRow label="Ends" options={endOptions} value={getEndKind(rule)} onChange={changeEnd} />
      {rule.until !== null && (
        <DateRow
          label="Last day"
          today={today}
          dayOffsets={[28, 91, 182, 364]}
          value={rule.until}
          onChange={(until) => changeRule({ until })}
        />
      )}
      {rule.count !== null && (
        <SelectRow
          label="After"
          options={countOptions}
          value={rule.count}
          onChange={(count) => changeRule({ count })}
        />
      )}
      <Row
        leading={<IconTile icon={Repeat} tone="info" />}
        title={describeRecurrence(recurrence)}
        subtitle={describeNextDates(nextDates, today)}
        lineCount={0}
      />
    </Card>
  );
}

function describeNextDates(nextDates: string[], today: string): string {
  if (nextDates.length === 0) return 'No visits to come';
  const dateTexts = nextDates.map((date) => formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full'));
  return `Next: ${dateTexts.join(', ')}`;
}

function WeekdayToggles({
  rule,
  startDate,
  onChange,
}: {
  rule: RecurrenceRule;
  startDate: string;
  onChange: (changes: Partial<RecurrenceRule>) => void;
}): ReactElement {
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(startDate)];
  return (
    <View style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <DayToggle
          key={weekday}
          text={weekday.charAt(0)}
          accessibleName={weekdayNames[weekday]}
          isChecked={weekdays.includes(weekday)}
          onPress={() => onChange({ weekdays: xor(weekdays, [weekday]) })}
        />
      ))}
    </View>
  );
}

function getEndKind({ until, count }: RecurrenceRule): EndKind {
  if (count !== null) return 'count';
  return until === null ? 'never' : 'until';
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
