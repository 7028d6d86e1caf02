import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { QueryView, type QueryState } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { shiftDate } from './calendar-period.ts';
import { END_PADDING, GUTTER_WIDTH } from './grid-layout.ts';
import { SwipeArea } from './swipe-area.tsx';
import { TimeGrid } from './time-grid.tsx';
import { getLoadedSegments } from './use-visit-segments.ts';
import type { CalendarViewProps } from './view-props.ts';
import type { VisitSegment } from './visit-segments.ts';
import { WeekStrip } from './week-strip.tsx';

/** One date on the time grid. A swipe changes the day on the grid, and the week on the strip above it. */
export function DayView({ selectedDate, dates, query, onSelect }: CalendarViewProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SwipeArea onSwipe={(step) => onSelect(shiftDate(selectedDate, 'week', step))} style={styles.dayStrip}>
        <WeekStrip dates={dates} segments={getLoadedSegments(query)} selectedDate={selectedDate} onSelect={onSelect} />
      </SwipeArea>
      <View style={styles.panel}>
        <SwipeArea onSwipe={(step) => onSelect(shiftDate(selectedDate, 'day', step))} style={styles.fill}>
          <GridContent dates={[selectedDate]} query={query} />
        </SwipeArea>
      </View>
    </>
  );
}

interface WeekViewProps extends CalendarViewProps {
  onOpenDay: (date: string) => void;
}

/** Seven dates on the time grid, each below its date. */
export function WeekView({ selectedDate, dates, query, onSelect, onOpenDay }: WeekViewProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <SwipeArea onSwipe={(step) => onSelect(shiftDate(selectedDate, 'week', step))} style={styles.fill}>
      <View style={styles.weekStrip}>
        <WeekStrip dates={dates} segments={getLoadedSegments(query)} selectedDate={today} onSelect={onOpenDay} />
      </View>
      <View style={styles.panel}>
        <GridContent dates={dates} query={query} />
      </View>
    </SwipeArea>
  );
}

function GridContent({ dates, query }: { dates: string[]; query: QueryState<VisitSegment[]> }): ReactElement {
  const styles = useStyles();
  if (query.status !== 'success') {
    return (
      <ScrollBody>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollBody>
    );
  }

  const segments = query.data.filter(({ date }) => dates.includes(date));
  return (
    <>
      <TimeGrid key={dates[0]} dates={dates} segments={segments} />
      {segments.length === 0 && (
        <View style={styles.emptyHint}>
          <Text variant="heading" isCentered>
            Nothing booked
          </Text>
          <Text variant="secondary" color="textSecondary" isCentered>
            Tap a time to add a job.
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  dayStrip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  weekStrip: { paddingLeft: GUTTER_WIDTH, paddingRight: END_PADDING.week, paddingBottom: spacing.sm },
  panel: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  emptyHint: {
    position: 'absolute',
    top: '30%',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
