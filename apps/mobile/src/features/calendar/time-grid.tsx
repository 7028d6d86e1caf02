import { formatDate, MINUTES_PER_DAY } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useAccount, useBusiness, useNow, useToday } from '../../sync/account-context.ts';
import { createStyles } from '../../ui/theme.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { assignLanes } from './assign-lanes.ts';
import { useBlockScale, type BlockLayout } from './block-layout.ts';
import { DragSurface } from './drag-surface.tsx';
import {
  END_PADDING,
  getBlockFrame,
  getFreeMinute,
  getHourHeight,
  getMinuteY,
  getOpeningHour,
  GUTTER_WIDTH,
  TOP_PADDING,
} from './grid-layout.ts';
import { HourLines } from './hour-lines.tsx';
import { formatMinuteOfDay, getMinuteOfDay, toLocalTime } from './minute-of-day.ts';
import { getRelativeStartMinute } from './visit-moves.ts';
import type { VisitSegment } from './visit-segments.ts';

/** Keeps a slot from highlighting under a finger that is starting to scroll. */
const SLOT_PRESS_DELAY_MS = 100;
const NOW_DOT_SIZE = 8;

interface TimeGridProps {
  date: string;
  segments: VisitSegment[];
}

/** The scrolling 24 hours of a day. It scrolls to a useful hour when it mounts. */
export function TimeGrid({ date, segments }: TimeGridProps): ReactElement {
  const { clock } = useAccount();
  const { timezone } = useBusiness();
  const isToday = date === useToday();
  const hourHeight = getHourHeight(segments) * useBlockScale();
  const columnWidth = useWindowDimensions().width - GUTTER_WIDTH - END_PADDING;
  const blocks = assignLanes(segments).map((assignment): BlockLayout => ({
    segment: assignment.item,
    frame: getBlockFrame(assignment, { hourHeight, columnWidth }),
    origin: { axis: 'time', startMinute: getRelativeStartMinute(assignment.item, timezone), hourHeight },
  }));

  function getOpeningY(): number {
    const startMinutes = segments.filter(({ isContinuation }) => !isContinuation).map(({ startMinute }) => startMinute);
    return getOpeningHour(startMinutes, isToday ? getMinuteOfDay(clock.now(), timezone) : null) * hourHeight;
  }

  return (
    <DragSurface
      blocks={blocks}
      height={getMinuteY(MINUTES_PER_DAY, hourHeight)}
      getOpeningY={getOpeningY}
      background={
        <>
          <HourLines hourHeight={hourHeight} />
          <HourSlots date={date} segments={segments} hourHeight={hourHeight} />
        </>
      }
      foreground={isToday && <CurrentTimeLine hourHeight={hourHeight} />}
    />
  );
}

/** A slot for each hour, which adds a job at the hour's first free minute. */
function HourSlots({ date, segments, hourHeight }: TimeGridProps & { hourHeight: number }): ReactElement {
  const styles = useStyles();
  const { openNewJob } = useCreateRecord();
  const dateText = formatDate(date, 'day');
  return (
    <View style={styles.slots}>
      {range(24).map((hour) => {
        const minute = getFreeMinute(hour, segments);
        return (
          <Pressable
            key={hour}
            role="button"
            aria-label={`Add a job, ${dateText}, ${formatMinuteOfDay(minute)}`}
            unstable_pressDelay={SLOT_PRESS_DELAY_MS}
            onPress={() => openNewJob({ date, time: toLocalTime(minute) })}
            style={({ pressed }) => [{ height: hourHeight }, pressed && styles.pressedSlot]}
          />
        );
      })}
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
  slots: { marginTop: TOP_PADDING, marginLeft: GUTTER_WIDTH, marginRight: END_PADDING },
  pressedSlot: { borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  now: {
    position: 'absolute',
    left: GUTTER_WIDTH - NOW_DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: { width: NOW_DOT_SIZE, height: NOW_DOT_SIZE, borderRadius: radii.round, backgroundColor: colors.danger },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
