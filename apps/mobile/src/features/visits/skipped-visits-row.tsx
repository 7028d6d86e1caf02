import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { formatNames } from './booking-wording.ts';
import { listVisitClients } from './list-visit-clients.ts';

/** The Needs you row for skipped visits whose clients have not been told. */
export function SkippedVisitsRow({ summaries }: { summaries: VisitSummary[] }): ReactElement {
  const { openCancellationSheet } = useVisitActions();
  const clients = listVisitClients(summaries);
  return (
    <Row
      leading={<IconTile icon={CalendarX} tone="warning" />}
      title={`Tell ${formatCount(clients.length, 'client')} you're not coming`}
      subtitle={formatNames(clients.map(({ name }) => name))}
      lineCount={2}
      onPress={() => openCancellationSheet(summaries)}
    />
  );
}
