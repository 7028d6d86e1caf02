import { addDays, DEFAULT_QUOTE_VALIDITY_DAYS, type DocumentContent, type Quote } from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { NewContent } from '../documents/new-content.tsx';
import { LeadContent } from '../leads/lead-content.tsx';
import { QuoteDetailView } from './quote-detail-view.tsx';
import { QuoteEditor } from './quote-editor.tsx';
import { findQuoteContent, findQuoteDetail } from './quote-queries.ts';

/** The editor while a quote is new or a draft, and its detail from then on. */
export function QuoteScreen(): ReactElement {
  const { quoteId, isNew } = useLocalSearchParams<{ quoteId: string; isNew?: string }>();
  const query = useLiveQuery(findQuoteDetail, { quoteId });
  const quote = query.status === 'success' ? query.data?.quote : undefined;

  // A new quote stays in this branch after its first save, so that the editor keeps its state.
  if (isNew && query.status === 'success' && (!quote || quote.status === 'draft')) {
    return <NewQuote quoteId={quoteId} quote={quote ?? null} />;
  }
  return (
    <RecordView query={query} noun="quote">
      {(detail) =>
        detail.quote.status === 'draft' ? (
          <QuoteEditor quoteId={quoteId} quote={detail.quote} initialFields={detail.quote} />
        ) : (
          <QuoteDetailView {...detail} />
        )
      }
    </RecordView>
  );
}

function NewQuote({ quoteId, quote }: { quoteId: string; quote: Quote | null }): ReactElement {
  const { clientId, sourceQuoteId, leadId } = useLocalSearchParams<{
    clientId?: string;
    sourceQuoteId?: string;
    leadId?: string;
  }>();
  const expiresOn = addDays(useToday(), DEFAULT_QUOTE_VALIDITY_DAYS);
  const sourceQuery = useLiveQuery(findQuoteContent, { quoteId: sourceQuoteId ?? null });
  const renderEditor = (content: DocumentContent): ReactElement => (
    <QuoteEditor quoteId={quoteId} quote={quote} initialFields={quote ?? { ...content, expiresOn }} leadId={leadId} />
  );

  if (leadId !== undefined) return <LeadContent leadId={leadId}>{renderEditor}</LeadContent>;

  if (sourceQuoteId === undefined) return <NewContent clientId={clientId}>{renderEditor}</NewContent>;
  return (
    <RecordView query={sourceQuery} noun="quote">
      {renderEditor}
    </RecordView>
  );
}

/** The editor of a quote that has been sent. */
export function EditQuoteScreen(): ReactElement {
  const { quoteId } = useLocalSearchParams<{ quoteId: string }>();
  const query = useLiveQuery(findQuoteDetail, { quoteId });
  return (
    <RecordView query={query} noun="quote">
      {({ quote }) => <QuoteEditor quoteId={quoteId} quote={quote} initialFields={quote} />}
    </RecordView>
  );
}
