import { router } from 'expo-router';
import { useServices } from '../../services/services-context.ts';

interface RecordCreators {
  /** With `shouldReturn`, saving returns to the current screen instead of opening the client. */
  openNewClient: (options?: { shouldReturn: 'true' }) => void;
  openClientImport: (source: 'contacts' | 'csv') => void;
  openNewLead: () => void;
  openNewFormTemplate: () => void;
  /** With `scan`, the camera opens at once. With `receiptFileId`, that saved file is attached and read. */
  openNewExpense: (prefill?: { jobId?: string; projectId?: string; scan?: 'true'; receiptFileId?: string }) => void;
  openNewQuote: (prefill?: { clientId: string } | { sourceQuoteId: string } | { leadId: string }) => void;
  /** With `jobId`, that job joins the project. */
  openNewProject: (prefill?: { clientId: string; jobId?: string; name?: string }) => void;
  openNewJob: (prefill?: { clientId: string; projectId?: string } | { date: string; time?: string }) => void;
  openNewInvoice: (
    prefill?:
      { clientId: string; extraJobId?: string } | { jobId: string; visitId?: string } | { sourceInvoiceId: string },
  ) => void;
}

/** The one way into each "new record" screen. */
export function useCreateRecord(): RecordCreators {
  const { createId } = useServices();
  // A quote or invoice opens at its final address, so the same screen carries on after it is saved and sent.
  return {
    openNewClient: (options) => router.push({ pathname: '/clients/new', params: options }),
    openClientImport: (source) => router.push(`/clients/import/${source}`),
    openNewLead: () => router.push('/leads/new'),
    openNewFormTemplate: () => router.push('/settings/forms/new'),
    openNewExpense: (prefill) => router.push({ pathname: '/expenses/new', params: prefill }),
    openNewQuote: (prefill) =>
      router.push({ pathname: `/quotes/${createId()}`, params: { ...prefill, isNew: 'true' } }),
    openNewProject: (prefill) => router.push({ pathname: '/projects/new', params: prefill }),
    openNewJob: (prefill) => router.push({ pathname: '/jobs/new', params: prefill }),
    openNewInvoice: (prefill) =>
      router.push({ pathname: `/invoices/${createId()}`, params: { ...prefill, isNew: 'true' } }),
  };
}
