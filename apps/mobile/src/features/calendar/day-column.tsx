import { formatDate } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useBusiness, useNow, useToday } from '../../sync/account-context.ts';
import { createStyles } from '../../ui/theme.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { assignLanes } from './assign-lanes.ts';
import { DraggableVisit } from './draggable-visit.tsx';
import { getBlockFrame, getFreeMinute, getMinuteY, type GridMetrics } from './grid-layout.ts';
import { formatMinuteOfDay, getMinuteOfDay, toLocalTime } from './minute-of-day.ts';
import type { VisitDrag } from './use-visit-drag.ts';
import type { VisitSegment } from './visit-segments.ts';

/** Keeps a slot from highlighting under a finger that is starting to scroll. */
const SLOT_PRESS_DELAY_MS = 100;
const NOW_DOT_SIZE = 8;

interface DayColumnProps {
  date: string;
  segments: VisitSegment[];
  metrics: GridMetrics;
  drag: VisitDrag;
}

/** One date of the time grid: a slot for each hour that adds a job, beneath the visits and the current time. */
export function DayColumn({ date, segments, metrics, drag }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { openNewJob } = useCreateRecord();
  const isToday = date === useToday();
  const dateText = formatDate(date, 'day');

  return (
    <View style={{ width: metrics.columnWidth }}>
      {metrics.columnCount > 1 && <View style={styles.divider} />}
      {range(24).map((hour) => {
        const minute = getFreeMinute(hour, segments);
        return (
          <Pressable
            key={hour}
            role="button"
            aria-label={`Add a job, ${dateText}, ${formatMinuteOfDay(minute)}`}
            unstable_pressDelay={SLOT_PRESS_DELAY_MS}
            onPress={() => openNewJob({ date, time: toLocalTime(minute) })}
            style={({ pressed }) => [{ height: metrics.hourHeight }, pressed && styles.pressedSlot]}
          />
        );
      })}
      {assignLanes(segments).map((assignment) => (
        <DraggableVisit
          key={assignment.item.key}
          segment={assignment.item}
          frame={getBlockFrame(assignment, metrics)}
          drag={drag}
        />
      ))}
      {isToday && <CurrentTimeLine hourHeight={metrics.hourHeight} />}
    </View>
  );
}

function CurrentTimeLine({ hourHeight }: { hourHeight: number }): ReactElement {
  const styles = useStyles();
  const minute = getMinuteOfDay(useNow(), useBusiness().timezone);
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatMinuteOfDay(minute)}`}
      style={[styles.now, { top: getMinuteY(minute, hourHeight) - NOW_DOT_SIZE / 2 }]}
    >
      <View style={styles.nowDot} />
      <View style={styles.nowLine} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  pressedSlot: { borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  now: {
    position: 'absolute',
    left: -NOW_DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: { width: NOW_DOT_SIZE, height: NOW_DOT_SIZE, borderRadius: radii.round, backgroundColor: colors.danger },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
