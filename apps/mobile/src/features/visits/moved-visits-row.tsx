import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { formatNames } from './booking-wording.ts';
import { listVisitClients } from './list-visit-clients.ts';

/** The Needs you row for moved visits whose clients don't know yet. */
export function MovedVisitsRow({ summaries }: { summaries: VisitSummary[] }): ReactElement {
  const { openTellClientsSheet } = useVisitActions();
  const clientCount = listVisitClients(summaries).length;
  return (
    <Row
      leading={<IconTile icon={Send} tone="warning" />}
      title={`Tell ${formatCount(clientCount, 'client')} their new time`}
      subtitle={formatNames(summaries.map(({ client }) => client.name))}
      lineCount={2}
      onPress={() => openTellClientsSheet(summaries)}
    />
  );
}
