import type { DocumentContent, Lead } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { NewContent } from '../documents/new-content.tsx';
import { findLeadDetail, type LeadDetail } from './lead-queries.ts';

interface LeadContentProps {
  leadId: string;
  children: (content: DocumentContent, lead: Lead) => ReactElement;
}

/** Gives `children` blank content for the lead's client and address. */
export function LeadContent({ leadId, children }: LeadContentProps): ReactElement {
  const query = useLiveQuery(findLeadDetail, { leadId });
  // The first result is kept, so that the editor stays open if another device deletes the lead.
  const [firstDetail, setFirstDetail] = useState<LeadDetail | null>(null);
  if (!firstDetail && query.status === 'success' && query.data) setFirstDetail(query.data);

  return (
    <RecordView query={firstDetail ? { status: 'success', data: firstDetail } : query} noun="lead">
      {({ lead, linkedClient }) => (
        <NewContent clientId={linkedClient?.client.id}>
          {(content) => children({ ...content, locationId: linkedClient?.location?.id ?? content.locationId }, lead)}
        </NewContent>
      )}
    </RecordView>
  );
}
