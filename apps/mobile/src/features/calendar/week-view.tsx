import { formatDate } from '@trade-service/domain';
import { radii, sizes, spacing } from '@trade-service/theme';
import { zip } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useBlockScale, type BlockLayout } from './block-layout.ts';
import { shiftDate } from './calendar-period.ts';
import { DragSurface } from './drag-surface.tsx';
import { END_PADDING } from './grid-layout.ts';
import { SwipePanel } from './swipe-panel.tsx';
import type { CalendarViewProps } from './view-props.ts';
import { filterByDate, type VisitSegment } from './visit-segments.ts';
import { DATE_COLUMN_WIDTH, layOutWeek, ROW_PADDING, type WeekRow } from './week-layout.ts';

interface WeekViewProps extends CalendarViewProps {
  onOpenDay: (date: string) => void;
}

/** A row for each date, because seven columns on a phone are narrower than a word and than a touch target. */
export function WeekView({ selectedDate, dates, query, onSelect, onOpenDay }: WeekViewProps): ReactElement {
  return (
    <SwipePanel query={query} onSwipe={(step) => onSelect(shiftDate(selectedDate, 'week', step))}>
      {(segments) => <WeekRows key={dates[0]} dates={dates} segments={segments} onOpenDay={onOpenDay} />}
    </SwipePanel>
  );
}

interface WeekRowsProps extends Pick<WeekViewProps, 'dates' | 'onOpenDay'> {
  segments: VisitSegment[];
}

function WeekRows({ dates, segments, onOpenDay }: WeekRowsProps): ReactElement {
  const today = useToday();
  const segmentsByRow = dates.map((date) => filterByDate(segments, date));
  const visitCounts = segmentsByRow.map(({ length }) => length);
  const rows = layOutWeek(visitCounts, useWindowDimensions().width, useBlockScale());
  const blocks = zip(segmentsByRow, rows).flatMap(([rowSegments, { frames }], rowIndex) =>
    zip(rowSegments, frames).map(([segment, frame]): BlockLayout => ({
      segment,
      frame,
      origin: { axis: 'date', rowIndex, rows },
    })),
  );

  return (
    <DragSurface
      blocks={blocks}
      height={sumBy(rows, ({ height }) => height)}
      getOpeningY={() => rows[dates.indexOf(today)]?.top ?? 0}
      background={zip(dates, rows).map(([date, row]) => (
        <DateRow key={date} date={date} row={row} isToday={date === today} onOpen={() => onOpenDay(date)} />
      ))}
    />
  );
}

interface DateRowProps {
  date: string;
  row: WeekRow;
  isToday: boolean;
  onOpen: () => void;
}

/** The background of one date's blocks: the date, which opens its day, and on a free day a button that adds a job. */
function DateRow({ date, row: { height, frames }, isToday, onOpen }: DateRowProps): ReactElement {
  const styles = useStyles();
  const { openNewJob } = useCreateRecord();
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        aria-label={`${formatDate(date, 'longDay')}, ${formatCount(frames.length, 'visit')}`}
        onPress={onOpen}
        style={styles.dateColumn}
      >
        <View style={[styles.date, isToday && styles.today]}>
          <Text variant="caption" color={isToday ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
            {formatDate(date, 'weekday')}
          </Text>
          <Text variant="heading" color={isToday ? 'onPrimary' : 'text'} isNumeric maxFontSizeMultiplier={1.5}>
            {formatDate(date, 'dayOfMonth')}
          </Text>
        </View>
      </Touchable>
      {frames.length === 0 && (
        <Touchable
          aria-label={`Add a job, ${formatDate(date, 'day')}`}
          onPress={() => openNewJob({ date })}
          style={styles.freeDay}
        >
          <Text variant="secondary" color="textSecondary" style={styles.freeDayText}>
            Nothing booked
          </Text>
          <Icon glyph={Plus} color="primary" />
        </Touchable>
      )}
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingVertical: ROW_PADDING, paddingRight: END_PADDING },
  dateColumn: { alignItems: 'center', width: DATE_COLUMN_WIDTH },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.primary },
  freeDay: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  freeDayText: { flex: 1 },
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colors.border },
}));
