import {
  formatDate,
  formatStreet,
  formatTime,
  formatTimeRange,
  isVisitMovable,
  joinDetails,
} from '@trade-service/domain';
import { radii, sizes, spacing, tones } from '@trade-service/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useBusiness } from '../../sync/account-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { openVisitJob } from '../jobs/open-visit-job.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import { getVisitBadge } from '../jobs/visit-badge.ts';
import { useBlockScale, type BlockLayout } from './block-layout.ts';
import { BlockText } from './block-text.tsx';
import { isWideBlock } from './grid-layout.ts';

const BORDER_ALPHA_HEX = '38';

/** A visit in the day or week view, with its status in words and as its tone. It opens the job. */
export function VisitBlock({ segment, frame, origin }: BlockLayout): ReactElement {
  const colors = useColors();
  const { timezone } = useBusiness();
  const { openMoveSheet } = useVisitActions();
  const { visit, job, client, location } = segment.summary;
  const { label: status, tone } = getVisitBadge({ job, visit });
  const { foreground, background } = tones[tone];
  const timeRange = formatTimeRange(visit, timezone);
  const isMovable = isVisitMovable(visit);
  const isWide = isWideBlock(frame.width, useBlockScale());
  const isOnTimeGrid = origin.axis === 'time';
  const startMove = (): void => openMoveSheet(segment.summary);

  function describeTime(): string {
    // On a later day of an overnight visit, the range would read as starting on that day.
    if (segment.isContinuation) return `Until ${formatTime(visit.endAt, timezone)}`;
    return isWide ? timeRange : formatTime(visit.startAt, timezone);
  }

  function getLines(): { status?: string; details: string[] } {
    const time = describeTime();
    if (!isWide) return { details: [client.name, status, time] };
    if (!isOnTimeGrid) return { status, details: [joinDetails(time, client.name)] };
    const street = location && formatStreet(location.address);
    return { details: [joinDetails(status, client.name), joinDetails(time, street)] };
  }

  return (
    <View
      style={[
        styles.block,
        { backgroundColor: colors[background], borderColor: `${colors[foreground]}${BORDER_ALPHA_HEX}` },
      ]}
    >
      {/* Unlike React Native's, this Pressable is a gesture, so it is cancelled when a drag starts. */}
      <Pressable
        role="button"
        aria-label={[job.title, client.name, formatDate(segment.date, 'day'), timeRange, status].join(', ')}
        accessibilityActions={isMovable ? [{ name: 'move', label: 'Move' }] : []}
        onAccessibilityAction={startMove}
        onPress={() => openVisitJob(visit)}
        style={({ pressed }) => [styles.body, pressed && styles.pressedBody]}
      >
        <BlockText
          {...getLines()}
          frame={frame}
          title={job.title}
          titleColor={tone === 'neutral' ? 'text' : foreground}
          detailColor={foreground}
        />
      </Pressable>
      {isMovable && isWide && isOnTimeGrid && (
        <Touchable aria-label={`Move ${job.title}`} onPress={startMove} style={styles.moveButton}>
          <Icon glyph={CalendarClock} color={foreground} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, flexDirection: 'row', borderWidth: 1, borderRadius: radii.badge, overflow: 'hidden' },
  body: { flex: 1 },
  pressedBody: { opacity: 0.6 },
  moveButton: { alignItems: 'flex-end', width: sizes.touchTarget, maxHeight: sizes.touchTarget, padding: spacing.md },
});
