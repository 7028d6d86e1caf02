import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Row } from '../../ui/lists/row.tsx';
import { findLeadDetail } from './lead-queries.ts';

/** Shows the lead's message while its quote is written. */
export function EnquiryRow({ leadId }: { leadId: string }): ReactElement | null {
  const query = useLiveQuery(findLeadDetail, { leadId });
  const lead = query.status === 'success' ? query.data?.lead : undefined;
  return lead ? <Row title="What they need" subtitle={lead.message || 'No message'} lineCount={6} /> : null;
}
