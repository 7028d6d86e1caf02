import { formatDate } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { chunk } from 'es-toolkit/array';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { openVisitJob } from '../jobs/open-visit-job.ts';
import { VisitRow } from '../jobs/visit-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { isSameMonth, shiftDate } from './calendar-period.ts';
import { DayButton } from './day-button.tsx';
import { MoveDayButton } from './move-day-button.tsx';
import { SwipeArea } from './swipe-area.tsx';
import { getLoadedSegments } from './use-visit-segments.ts';
import type { CalendarViewProps } from './view-props.ts';
import { filterByDate, type VisitSegment } from './visit-segments.ts';

/** The dates of a month, above the selected date's visits. */
export function MonthView(props: CalendarViewProps): ReactElement {
  const { selectedDate, query, onSelect } = props;
  const segments = filterByDate(getLoadedSegments(query), selectedDate);
  return (
    <ScrollBody refreshControl={useSyncRefreshControl()}>
      <SwipeArea onSwipe={(step) => onSelect(shiftDate(selectedDate, 'month', step))}>
        <MonthGrid {...props} />
      </SwipeArea>
      <View style={styles.agenda}>
        <Section
          title={formatDate(selectedDate, 'day')}
          trailing={<MoveDayButton date={selectedDate} segments={segments} />}
        >
          <QueryView query={query}>{() => <DayAgenda date={selectedDate} segments={segments} />}</QueryView>
        </Section>
      </View>
    </ScrollBody>
  );
}

function MonthGrid({ selectedDate, dates, query, onSelect }: CalendarViewProps): ReactElement {
  const segments = getLoadedSegments(query);
  return (
    <View role="radiogroup" aria-label="Day">
      <View aria-hidden style={styles.week}>
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {chunk(dates, 7).map((weekDates) => (
        <View key={weekDates[0]} style={styles.week}>
          {weekDates.map((date) => (
            <DayButton
              key={date}
              date={date}
              visitCount={filterByDate(segments, date).length}
              isSelected={date === selectedDate}
              isOutsideMonth={!isSameMonth(date, selectedDate)}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function DayAgenda({ date, segments }: { date: string; segments: VisitSegment[] }): ReactElement {
  const { openNewJob } = useCreateRecord();
  return (
    <Card>
      {segments.length === 0 && <Row title="Nothing booked" subtitle="This day is free." />}
      {segments.map(({ key, summary }) => (
        <VisitRow key={key} summary={summary} onPress={() => openVisitJob(summary.visit)} />
      ))}
      <LinkRow label="Add a job" icon={CirclePlus} onPress={() => openNewJob({ date })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs + 2 },
  // Keeps the last row clear of the Today button.
  agenda: { paddingBottom: spacing.xl },
});
