import type { ClientMatch } from '@trade-service/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { ClientMatchRow } from '../clients/client-match-row.tsx';
import type { ClientSummary } from '../clients/client-queries.ts';

interface MatchSheetProps {
  leadName: string;
  matches: ClientMatch<ClientSummary>[];
  /** Receives null if the lead is none of the matches. */
  onSelect: (clientId: string | null) => void;
  onClose: () => void;
}

export function MatchSheet({ leadName, onClose, ...listProps }: MatchSheetProps): ReactElement {
  return (
    <Sheet title="Already a client?" subtitle={`${leadName} looks like someone you know.`} onClose={onClose}>
      <MatchList {...listProps} />
    </Sheet>
  );
}

function MatchList({ matches, onSelect }: Pick<MatchSheetProps, 'matches' | 'onSelect'>): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <>
      <Card>
        {matches.map((match) => {
          const clientId = match.client.client.id;
          return <ClientMatchRow key={clientId} match={match} onPress={() => closeSheet(() => onSelect(clientId))} />;
        })}
      </Card>
      <Card>
        <LinkRow label="No, add a new client" icon={UserPlus} onPress={() => closeSheet(() => onSelect(null))} />
      </Card>
    </>
  );
}
