import { formatPhone, formatShortAddress } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import type { ClientSummary } from './client-queries.ts';

export function ClientRow({ summary, onPress }: { summary: ClientSummary; onPress?: () => void }): ReactElement {
  const { client } = summary;
  return (
    <Row
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={getSubtitle(summary)}
      trailing={client.isArchived ? <Badge label="Archived" tone="neutral" /> : undefined}
      onPress={onPress}
    />
  );
}

function getSubtitle({ client, location }: ClientSummary): string | undefined {
  if (location) return formatShortAddress(location.address);
  return client.phone ? formatPhone(client.phone) : (client.email ?? undefined);
}
