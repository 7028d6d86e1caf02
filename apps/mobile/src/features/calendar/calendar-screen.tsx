import { formatDate } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import type { Option } from '../../ui/inputs/choice.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { getVisibleRange, listDates, type PeriodUnit } from './calendar-period.ts';
import { DayView } from './day-view.tsx';
import { MonthView } from './month-view.tsx';
import { MoveDayButton } from './move-day-button.tsx';
import { PeriodBar } from './period-bar.tsx';
import { TodayButton } from './today-button.tsx';
import { getLoadedSegments, useVisitSegments } from './use-visit-segments.ts';
import { filterByDate } from './visit-segments.ts';
import { WeekView } from './week-view.tsx';

const unitOptions: Option<PeriodUnit>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;
  const dateRange = getVisibleRange(unit, selectedDate);
  const dates = listDates(dateRange);
  const query = useVisitSegments(dateRange);
  const isShowingToday = unit === 'week' ? dates.includes(today) : selectedDate === today;
  const viewProps = { selectedDate, dates, query, onSelect: setPickedDate };

  function openDay(date: string): void {
    setPickedDate(date);
    setUnit('day');
  }

  const toolbar = (
    <>
      <SegmentedControl label="View" options={unitOptions} value={unit} onChange={setUnit} />
      <PeriodBar unit={unit} selectedDate={selectedDate} onSelect={setPickedDate}>
        {unit === 'day' && (
          <MoveDayButton date={selectedDate} segments={filterByDate(getLoadedSegments(query), selectedDate)} />
        )}
      </PeriodBar>
    </>
  );
  const isThisYear = selectedDate.slice(0, 4) === today.slice(0, 4);
  return (
    <TabScreen title={formatDate(selectedDate, isThisYear ? 'month' : 'monthAndYear')} toolbar={toolbar}>
      {unit === 'day' && <DayView {...viewProps} />}
      {unit === 'week' && <WeekView {...viewProps} onOpenDay={openDay} />}
      {unit === 'month' && <MonthView {...viewProps} />}
      {!isShowingToday && <TodayButton onPress={() => setPickedDate(null)} />}
    </TabScreen>
  );
}
