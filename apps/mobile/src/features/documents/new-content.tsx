import type { DocumentContent } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { findClientDetail } from '../clients/client-queries.ts';
import { ClientStep } from '../clients/client-step.tsx';
import type { ClientSelection } from '../clients/new-client-form.tsx';

interface NewContentProps {
  clientId: string | undefined;
  children: (content: DocumentContent) => ReactElement;
}

/** Gives `children` the blank content of a new quote, job or invoice, after asking for the client if none is given. */
export function NewContent({ clientId, children }: NewContentProps): ReactElement {
  const { defaultTaxMode } = useBusiness();
  const [pickedClient, setPickedClient] = useState<ClientSelection | null>(null);
  const givenClientQuery = useLiveQuery(findClientDetail, { clientId: clientId ?? null });
  const renderContent = (selection: ClientSelection): ReactElement =>
    children({ ...selection, title: '', items: [], taxMode: defaultTaxMode, notes: '' });

  if (clientId === undefined)
    return pickedClient ? renderContent(pickedClient) : <ClientStep onSelect={setPickedClient} />;
  return (
    <RecordView query={givenClientQuery} noun="client">
      {({ locations }) =>
        renderContent({ clientId, locationId: locations.find(({ isArchived }) => !isArchived)?.id ?? null })
      }
    </RecordView>
  );
}
