import { addDays, countDaysBetween, formatDate, formatRelativeDate, moveToDate } from '@trade-service/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { listDates } from './calendar-period.ts';
import { useVisitSegments } from './use-visit-segments.ts';
import { listMovableVisits } from './visit-moves.ts';
import type { VisitSegment } from './visit-segments.ts';

/** Opens the sheet that moves all unfinished visits of `date`. It is hidden when there are none. */
export function MoveDayButton({ date, segments }: { date: string; segments: VisitSegment[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const summaries = listMovableVisits(segments);
  if (summaries.length === 0 && !isOpen) return null;
  return (
    <>
      <TextButton label="Move day" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={`Move ${formatCount(summaries.length, 'visit')}`}
          subtitle={`Everything still to do on ${formatDate(date, 'day')}, at the same times on another day.`}
          onClose={() => setIsOpen(false)}
        >
          <MoveDayForm date={date} summaries={summaries} />
        </Sheet>
      )}
    </>
  );
}

function MoveDayForm({ date, summaries }: { date: string; summaries: VisitSummary[] }): ReactElement {
  const { DateTimePicker } = useServices();
  const { timezone } = useBusiness();
  const { moveVisits, skipVisits } = useVisitActions();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const firstDate = date < today ? today : addDays(date, 1);
  const [targetDate, setTargetDate] = useState(firstDate);
  const shortcuts = listDates({ firstDate, lastDate: addDays(firstDate, 6) }).map((value) => ({
    value,
    label: countDaysBetween(today, value) <= 1 ? formatRelativeDate(value, today) : formatDate(value, 'day'),
  }));

  function moveDay(): void {
    moveVisits(summaries.map((summary) => ({ summary, ...moveToDate(summary.visit, targetDate, timezone) })));
  }

  return (
    <>
      <Chips label="Shortcuts" options={shortcuts} value={targetDate} onChange={setTargetDate} />
      <DateTimePicker mode="date" value={targetDate} onChange={setTargetDate} />
      {targetDate !== date && <TargetDayNotice date={targetDate} />}
      {targetDate === date ? (
        <Button label={`Keep on ${formatDate(date, 'day')}`} variant="secondary" onPress={() => closeSheet()} />
      ) : (
        <Button label={`Move to ${formatDate(targetDate, 'day')}`} onPress={() => closeSheet(moveDay)} />
      )}
      {summaries.every(({ job }) => job.scheduleType === 'recurring') && (
        <Button
          label="Skip the day instead"
          variant="secondary"
          onPress={() => closeSheet(() => skipVisits(summaries))}
        />
      )}
    </>
  );
}

/** Says how much is booked on `date`, since the moved visits keep their times and may overlap it. */
function TargetDayNotice({ date }: { date: string }): ReactElement {
  const query = useVisitSegments({ firstDate: date, lastDate: date });
  const day = formatDate(date, 'day');
  // The notice keeps its height while the date loads, so the button below does not move.
  if (query.status !== 'success') return <Notice tone="neutral" icon={CalendarCheck} title={day} />;
  if (query.data.length === 0) return <Notice tone="success" icon={CalendarCheck} title={`${day} is free`} />;
  return (
    <Notice tone="warning" icon={Layers} title={`${day} already has ${formatCount(query.data.length, 'visit')}`} />
  );
}
