import { formatPhone, formatShortAddress, joinDetails, type ClientMatch } from '@trade-service/domain';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../../ui/avatar.tsx';
import { Row } from '../../ui/lists/row.tsx';
import type { ClientSummary } from './client-queries.ts';

interface ClientMatchRowProps {
  match: ClientMatch<ClientSummary>;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ClientMatchRow({ match, ...rowProps }: ClientMatchRowProps): ReactElement {
  const { client, location } = match.client;
  return (
    <Row
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={joinDetails(
        `Same ${match.reason}`,
        client.isArchived && 'Archived',
        location ? formatShortAddress(location.address) : client.phone && formatPhone(client.phone),
      )}
      lineCount={2}
      {...rowProps}
    />
  );
}
