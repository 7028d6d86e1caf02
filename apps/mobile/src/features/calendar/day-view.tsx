import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { shiftDate } from './calendar-period.ts';
import { SwipeArea } from './swipe-area.tsx';
import { SwipePanel } from './swipe-panel.tsx';
import { TimeGrid } from './time-grid.tsx';
import { getLoadedSegments } from './use-visit-segments.ts';
import type { CalendarViewProps } from './view-props.ts';
import { filterByDate } from './visit-segments.ts';
import { WeekStrip } from './week-strip.tsx';

/** One date on the time grid. A swipe changes the day on the grid, and the week on the strip above it. */
export function DayView({ selectedDate, dates, query, onSelect }: CalendarViewProps): ReactElement {
  const styles = useStyles();
  const weekSegments = getLoadedSegments(query);
  const segments = filterByDate(weekSegments, selectedDate);
  return (
    <>
      <SwipeArea onSwipe={(step) => onSelect(shiftDate(selectedDate, 'week', step))} style={styles.strip}>
        <WeekStrip dates={dates} segments={weekSegments} selectedDate={selectedDate} onSelect={onSelect} />
      </SwipeArea>
      <SwipePanel query={query} onSwipe={(step) => onSelect(shiftDate(selectedDate, 'day', step))}>
        {() => (
          <>
            <TimeGrid key={selectedDate} date={selectedDate} segments={segments} />
            {segments.length === 0 && <EmptyHint />}
          </>
        )}
      </SwipePanel>
    </>
  );
}

function EmptyHint(): ReactElement {
  return (
    <View style={useStyles().emptyHint}>
      <Text variant="heading" isCentered>
        Nothing booked
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        Tap a time to add a job.
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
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
