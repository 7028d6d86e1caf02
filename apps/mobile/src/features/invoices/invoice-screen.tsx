import { pick } from 'es-toolkit/object';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { NewContent } from '../documents/new-content.tsx';
import { InvoiceDetailView } from './invoice-detail-view.tsx';
import { InvoiceEditor, type InvoiceEditorProps } from './invoice-editor.tsx';
import { buildInvoiceFields, findInvoiceDetail, findInvoicePrefill } from './invoice-queries.ts';

/** The editor while an invoice is new or a draft, and its detail once it is issued. */
export function InvoiceScreen(): ReactElement {
  const { invoiceId, isNew } = useLocalSearchParams<{ invoiceId: string; isNew?: string }>();
  const query = useLiveQuery(findInvoiceDetail, { invoiceId });
  const invoice = query.status === 'success' ? query.data?.invoice : undefined;

  // A new invoice stays in this branch after its first save, so that the editor keeps its state.
  if (isNew && query.status === 'success' && (!invoice || invoice.status === 'draft')) {
    return <NewInvoice invoiceId={invoiceId} invoice={invoice ?? null} />;
  }
  return (
    <RecordView query={query} noun="invoice">
      {(detail) =>
        detail.invoice.status === 'draft' ? (
          <InvoiceEditor
            invoiceId={invoiceId}
            invoice={detail.invoice}
            jobId={detail.invoice.jobId}
            initialFields={detail.invoice}
          />
        ) : (
          <InvoiceDetailView {...detail} />
        )
      }
    </RecordView>
  );
}

function NewInvoice(props: Pick<InvoiceEditorProps, 'invoiceId' | 'invoice'>): ReactElement {
  const { clientId, extraJobId, jobId, visitId, sourceInvoiceId } = useLocalSearchParams<{
    extraJobId?: string;
    clientId?: string;
    jobId?: string;
    visitId?: string;
    sourceInvoiceId?: string;
  }>();
  const prefillQuery = useLiveQuery(findInvoicePrefill, {
    jobId,
    visitId,
    sourceInvoiceId,
    timezone: useBusiness().timezone,
  });

  if (jobId === undefined && sourceInvoiceId === undefined) {
    return (
      <NewContent clientId={clientId}>
        {(content) => (
          <InvoiceEditor
            {...props}
            jobId={null}
            extraJobId={extraJobId}
            initialFields={props.invoice ?? buildInvoiceFields(content)}
          />
        )}
      </NewContent>
    );
  }
  return (
    <RecordView query={prefillQuery} noun={jobId === undefined ? 'invoice' : 'job'}>
      {(prefill) => (
        <InvoiceEditor
          {...props}
          jobId={prefill.jobId}
          links={pick(prefill, ['visitIds', 'extraItemIds', 'baseItemsHash'])}
          initialFields={props.invoice ?? prefill.fields}
        />
      )}
    </RecordView>
  );
}
