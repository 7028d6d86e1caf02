import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { MAX_FONT_SCALE } from '../../ui/text.tsx';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { DayColumn } from './day-column.tsx';
import { DragPreview } from './drag-preview.tsx';
import {
  BOTTOM_PADDING,
  END_PADDING,
  getHourHeight,
  getOpeningHour,
  GUTTER_WIDTH,
  TOP_PADDING,
  type GridMetrics,
} from './grid-layout.ts';
import { HourLines } from './hour-lines.tsx';
import { getMinuteOfDay } from './minute-of-day.ts';
import { useEdgeScroll } from './use-edge-scroll.ts';
import { useVisitDrag } from './use-visit-drag.ts';
import { filterByDate, type VisitSegment } from './visit-segments.ts';

interface TimeGridProps {
  /** One date for each column. */
  dates: string[];
  segments: VisitSegment[];
}

/** The scrolling 24 hours of a day or a week. It scrolls to a useful hour when it mounts. */
export function TimeGrid({ dates, segments }: TimeGridProps): ReactElement {
  const { clock } = useAccount();
  const { timezone } = useBusiness();
  const today = useToday();
  const metrics = useGridMetrics(dates.length, segments);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const contentHeight = TOP_PADDING + 24 * metrics.hourHeight + BOTTOM_PADDING;
  const drag = useVisitDrag(dates, metrics, useScrollOffset(scrollRef));
  const draggedSegment = segments.find(({ key }) => key === drag.activeKey);
  useEdgeScroll(drag, { scrollRef, viewportHeight: viewportHeight ?? 0, contentHeight });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    if (viewportHeight !== null) return;
    const startMinutes = segments.filter(({ isContinuation }) => !isContinuation).map(({ startMinute }) => startMinute);
    const nowMinute = dates.every((date) => date === today) ? getMinuteOfDay(clock.now(), timezone) : null;
    scrollRef.current?.scrollTo({ y: getOpeningHour(startMinutes, nowMinute) * metrics.hourHeight, animated: false });
  }

  return (
    <View testID="time-grid" style={[styles.viewport, viewportHeight === null && styles.unmeasured]}>
      <Animated.ScrollView
        ref={scrollRef}
        scrollEnabled={!draggedSegment}
        refreshControl={useSyncRefreshControl()}
        onLayout={handleLayout}
        contentContainerStyle={[styles.content, { height: contentHeight }]}
      >
        <HourLines hourHeight={metrics.hourHeight} />
        {dates.map((date) => (
          <DayColumn key={date} date={date} segments={filterByDate(segments, date)} metrics={metrics} drag={drag} />
        ))}
      </Animated.ScrollView>
      {draggedSegment && <DragPreview segment={draggedSegment} dates={dates} metrics={metrics} motion={drag.motion} />}
    </View>
  );
}

function useGridMetrics(columnCount: number, segments: VisitSegment[]): GridMetrics {
  const { width, fontScale } = useWindowDimensions();
  const isDay = columnCount === 1;
  // A week is an overview, so one short visit doesn't stretch all of its days.
  const hourHeight = getHourHeight(isDay ? segments : []) * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnsWidth = width - GUTTER_WIDTH - END_PADDING[isDay ? 'day' : 'week'];
  return { hourHeight, columnCount, columnWidth: columnsWidth / columnCount };
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // Hides the frame before the opening scroll, which would show midnight.
  unmeasured: { opacity: 0 },
  content: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: TOP_PADDING, paddingLeft: GUTTER_WIDTH },
});
