import { formatDate, getLocalDate, joinDetails } from '@trade-service/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';

interface UnfinishedVisitsRowProps {
  oldestVisit: VisitSummary;
  visitCount: number;
}

/** The Needs you row for past visits that were not completed. It opens the actions of one, and the list of several. */
export function UnfinishedVisitsRow({ oldestVisit, visitCount }: UnfinishedVisitsRowProps): ReactElement {
  const { timezone } = useBusiness();
  const { openVisitSheet } = useVisitActions();
  const dayText = formatDate(getLocalDate(oldestVisit.visit.startAt, timezone), 'day');
  const rowProps =
    visitCount === 1
      ? {
          title: 'Visit not completed',
          subtitle: joinDetails(oldestVisit.client.name, dayText),
          onPress: () => openVisitSheet(oldestVisit),
        }
      : {
          title: `${formatCount(visitCount, 'visit')} not completed`,
          subtitle: `Since ${dayText}`,
          onPress: () => router.push('/unfinished-visits'),
        };
  return <Row leading={<IconTile icon={CalendarClock} tone="warning" />} lineCount={2} {...rowProps} />;
}
