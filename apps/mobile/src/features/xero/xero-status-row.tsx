import { formatDayAndTime, formatTime, getLocalDate } from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Row } from '../../ui/lists/row.tsx';
import type { XeroSummary } from './xero-queries.ts';
import { describeWaitingRecords } from './xero-wording.ts';

const delayTitles = { rate_limit: 'Xero asked us to slow down', outage: "Xero isn't responding" };

/** The state of the sync, when it last finished, and what is waiting. */
export function XeroStatusRow({ summary, onPress }: { summary: XeroSummary; onPress?: () => void }): ReactElement {
  const formatInstant = useInstantFormatter();
  const { hasAutomaticReminders } = useBusiness();
  const { status, lastSyncedAt, delay } = summary.connection;
  const waitingRecords = describeWaitingRecords(summary.connection);
  const { title, icon, tone } = describeStatus(summary);
  const lines = [
    lastSyncedAt ? `Last synced ${formatInstant(lastSyncedAt)}` : 'Not synced yet',
    waitingRecords && `Waiting: ${waitingRecords}`,
    delay && `Next try ${formatInstant(delay.retryAt)}`,
    hasAutomaticReminders && (status === 'expired' || delay) && 'Reminders are paused',
  ];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      lineCount={0}
      onPress={onPress}
    />
  );
}

/** Returns a function that formats an instant as "9:00 am" today, and with its date on another day. */
export function useInstantFormatter(): (instant: string) => string {
  const { timezone } = useBusiness();
  const today = useToday();
  return (instant) =>
    getLocalDate(instant, timezone) === today ? formatTime(instant, timezone) : formatDayAndTime(instant, timezone);
}

function describeStatus({ connection, problemCount }: XeroSummary): { title: string; icon: IconGlyph; tone: Tone } {
  if (connection.status === 'expired') return { title: 'Syncing has stopped', icon: Unplug, tone: 'danger' };
  if (connection.delay) return { title: delayTitles[connection.delay.reason], icon: Clock, tone: 'warning' };
  if (problemCount > 0) {
    return { title: `${formatCount(problemCount, 'record')} to check`, icon: TriangleAlert, tone: 'warning' };
  }
  const isWaiting = connection.lastSyncedAt === null || describeWaitingRecords(connection) !== null;
  return isWaiting
    ? { title: 'Syncing', icon: Clock, tone: 'info' }
    : { title: 'Up to date', icon: CircleCheck, tone: 'success' };
}
