import { formatDate, formatStreet, formatTimeRange, isVisitMovable, joinDetails } from '@trade-service/domain';
import { radii, sizes, spacing, tones } from '@trade-service/theme';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useBusiness } from '../../sync/account-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import { getVisitBadge } from '../jobs/visit-row.tsx';
import { BlockText, getBlockSize } from './block-text.tsx';
import type { Frame } from './grid-layout.ts';
import type { VisitSegment } from './visit-segments.ts';

const BORDER_ALPHA_HEX = '38';

/** A visit on the time grid, in the tone of its status. It opens the job. */
export function VisitBlock({ segment, frame }: { segment: VisitSegment; frame: Frame }): ReactElement {
  const colors = useColors();
  const { timezone } = useBusiness();
  const { openMoveSheet } = useVisitActions();
  const { visit, job, client, location } = segment.summary;
  const badge = getVisitBadge(visit);
  const { foreground, background } = tones[badge.tone];
  const timeRange = formatTimeRange(visit, timezone);
  const isMovable = isVisitMovable(visit);
  const isWide = getBlockSize(frame) === 'wide';
  const details = isWide
    ? [joinDetails(client.name, badge.label), joinDetails(timeRange, location && formatStreet(location.address))]
    : [client.name, badge.label, timeRange];
  const move = (): void => openMoveSheet(segment.summary);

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
        aria-label={[job.title, client.name, formatDate(segment.date, 'day'), timeRange, badge.label].join(', ')}
        accessibilityActions={isMovable ? [{ name: 'move', label: 'Move' }] : []}
        onAccessibilityAction={move}
        onPress={() => router.push(`/jobs/${job.id}`)}
        style={({ pressed }) => [styles.body, pressed && styles.pressedBody]}
      >
        <BlockText
          frame={frame}
          title={job.title}
          titleColor={badge.tone === 'neutral' ? 'text' : foreground}
          details={details}
          detailColor={foreground}
        />
      </Pressable>
      {isMovable && isWide && (
        <Touchable aria-label={`Move ${job.title}`} onPress={move} style={styles.moveButton}>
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
