import { assertHasItems, hashContent, quoteFieldsSchema, type Quote, type QuoteFields } from '@trade-service/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { DateRow } from '../../ui/inputs/picker-row.tsx';
import { goBack } from '../../ui/layout/headers.tsx';
import { useAction } from '../../ui/use-action.ts';
import { DocumentEditor } from '../documents/document-editor.tsx';
import { DraftButtons } from '../documents/draft-buttons.tsx';
import { useDeleteDraft } from '../documents/use-delete-draft.ts';
import { useDocumentActions } from '../documents/use-document-actions.ts';
import { useDraft } from '../documents/use-draft.ts';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import { EnquiryRow } from '../leads/enquiry-row.tsx';

interface QuoteEditorProps {
  quoteId: string;
  /** Null until the first save. */
  quote: Quote | null;
  initialFields: QuoteFields;
  /** The lead that a new quote is for. */
  leadId?: string;
}

export function QuoteEditor({ quoteId, quote, initialFields, leadId }: QuoteEditorProps): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const { gstRegistered } = useBusiness();
  const today = useToday();
  const guardUpdate = useGuardedUpdate();
  // The client can open a sent quote at any moment, so half-made edits must not be saved to it.
  const isDraft = !quote || quote.status === 'draft';
  const linkedLeadId = quote ? quote.leadId : leadId;

  const draft = useDraft<QuoteFields>({
    schema: quoteFieldsSchema,
    initialFields,
    isStored: quote !== null,
    shouldAutosave: isDraft,
    backupKey: quote ? `quote ${quoteId}` : `client ${initialFields.clientId} quote new`,
    create: (fields) => mutate('createQuote', { ...fields, quoteId, leadId }),
    update: (changes, base) =>
      guardUpdate(base.items, (baseItemsHash) => mutate('updateQuote', { quoteId, changes, baseItemsHash })),
  });
  const actions = useDocumentActions({ table: 'quotes', documentId: quoteId }, async () =>
    hashContent(await draft.saveFields(), gstRegistered),
  );
  const deleteAction = useDeleteDraft(draft.leaveEditor, () => mutate('deleteQuote', { quoteId }));
  const markAccepted = useAction(async () => {
    assertHasItems(draft.fields);
    await draft.saveFields();
    await mutate('acceptQuote', { quoteId });
  });
  const saveChanges = useAction(async () => {
    await draft.saveFields();
    feedback.showToast('Saved. Send it again to let them know.', 'success');
    draft.leaveEditor(goBack);
  });

  return (
    <DocumentEditor
      title={quote?.number ? `Edit ${quote.number}` : 'Quote'}
      draft={draft}
      isDraft={isDraft}
      dateRow={
        <DateRow
          label="Valid until"
          today={today}
          dayOffsets={[7, 14, 30, 60]}
          error={draft.fields.expiresOn < today ? "This date has passed, so the client can't accept." : undefined}
          value={draft.fields.expiresOn}
          onChange={(expiresOn) => draft.editFields({ expiresOn })}
        />
      }
      menuActions={[
        {
          label: 'Mark accepted',
          subtitle: 'The client has already said yes',
          icon: CircleCheck,
          onPress: markAccepted.run,
        },
        deleteAction,
      ]}
      buttons={
        isDraft ? (
          <DraftButtons content={draft.fields} actions={actions} sendSubtitle="They can accept it from the link." />
        ) : (
          <Button label="Save changes" isBusy={saveChanges.isRunning} onPress={saveChanges.run} />
        )
      }
    >
      {linkedLeadId ? <EnquiryRow leadId={linkedLeadId} /> : null}
    </DocumentEditor>
  );
}
