import {
  assertHasItems,
  getInvoiceHeading,
  hashContent,
  hashItems,
  invoiceFieldsSchema,
  resolveDueDate,
  type Invoice,
  type InvoiceFields,
  type VisitInvoice,
} from '@trade-service/domain';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { DateRow } from '../../ui/inputs/picker-row.tsx';
import { useAction } from '../../ui/use-action.ts';
import { DocumentEditor } from '../documents/document-editor.tsx';
import { DraftButtons } from '../documents/draft-buttons.tsx';
import { useDeleteDraft } from '../documents/use-delete-draft.ts';
import { useDocumentActions } from '../documents/use-document-actions.ts';
import { useDraft } from '../documents/use-draft.ts';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import { listJobDeductions } from './invoice-queries.ts';
import { PaymentLinkCard } from './payment-link-card.tsx';

export interface InvoiceEditorProps {
  invoiceId: string;
  /** Null until the first save. */
  invoice: Invoice | null;
  jobId: string | null;
  /** The job that a new invoice is extra work for. */
  extraJobId?: string;
  /** The visits and extra items that a new invoice bills. */
  links?: Omit<VisitInvoice, 'content'>;
  initialFields: InvoiceFields;
}

export function InvoiceEditor({
  invoiceId,
  invoice,
  jobId,
  extraJobId,
  links,
  initialFields,
}: InvoiceEditorProps): ReactElement {
  const { mutate } = useAccount();
  const business = useBusiness();
  const today = useToday();
  const guardUpdate = useGuardedUpdate();
  const pendingQuery = useLiveQuery(listJobDeductions, { jobId });
  const deductions = invoice?.deductions ?? (pendingQuery.status === 'success' ? pendingQuery.data : []);

  const draft = useDraft<InvoiceFields>({
    schema: invoiceFieldsSchema,
    initialFields,
    isStored: invoice !== null,
    shouldAutosave: true,
    backupKey: invoice ? `invoice ${invoiceId}` : `client ${initialFields.clientId} job ${jobId} invoice new`,
    create: (fields) => {
      const prefilledItemsHash = hashItems(initialFields.items);
      return mutate('createInvoice', { ...fields, ...links, invoiceId, jobId, extraJobId, prefilledItemsHash });
    },
    update: (changes, base) =>
      guardUpdate(base.items, (baseItemsHash) => mutate('updateInvoice', { invoiceId, changes, baseItemsHash })),
  });
  const actions = useDocumentActions({ table: 'invoices', documentId: invoiceId }, async () =>
    hashContent({ ...(await draft.saveFields()), deductions }, business.gstRegistered),
  );
  const deleteAction = useDeleteDraft(draft.leaveEditor, () => mutate('deleteInvoice', { invoiceId }));
  const recordPayment = useAction(async () => {
    assertHasItems(draft.fields);
    await draft.saveFields();
    router.push(`/invoices/${invoiceId}/payment`);
  });

  const paymentAction = {
    label: 'Record payment',
    subtitle: 'Paid on the spot. Works offline.',
    icon: Banknote,
    onPress: recordPayment.run,
  };

  return (
    <DocumentEditor
      title={getInvoiceHeading(business.gstRegistered)}
      draft={draft}
      isDraft
      deductions={deductions}
      dateRow={
        <DateRow
          label="Due"
          today={today}
          dayOffsets={[0, 7, 14, 30]}
          value={resolveDueDate(draft.fields.dueDate, today, business)}
          onChange={(dueDate) => draft.editFields({ dueDate })}
        />
      }
      optionsCard={
        <PaymentLinkCard
          value={draft.fields.shouldAddPaymentLink}
          onChange={(shouldAddPaymentLink) => draft.editFields({ shouldAddPaymentLink })}
        />
      }
      menuActions={[paymentAction, deleteAction]}
      buttons={
        <DraftButtons
          content={draft.fields}
          actions={actions}
          shouldOfferBankDetails
          lastSendAction={paymentAction}
          sendSubtitle="Once sent, it's numbered and can't be edited."
        />
      }
    />
  );
}
