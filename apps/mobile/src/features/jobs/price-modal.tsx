import { calculateTotals, getSubtotalRows, type LineItem, type Pricing } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import FilePen from 'lucide-react-native/icons/file-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import type { ActionList } from '../../ui/buttons/quick-actions.tsx';
import { useConfirmDiscard } from '../../ui/forms/use-leave-guard.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { BankDetailsModal } from '../business/bank-details-modal.tsx';
import { BodyTotals, FooterTotals } from '../documents/totals-placement.tsx';
import { AmountLines } from '../documents/totals.tsx';
import { findInvoicePrefill } from '../invoices/invoice-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import { getStageBilling, type StageBilling } from './billing-queries.ts';
import { PriceFields } from './price-fields.tsx';
import { listStageBillingNotes } from './stage-billing-wording.ts';
import type { BillingActions } from './use-billing-actions.ts';
import { useBillingOptions, type BillingOption } from './use-billing-options.ts';
import { usePriceForm } from './use-price-form.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface PriceModalProps {
  summary: VisitSummary;
  billingActions: BillingActions;
  onClose: () => void;
}

/**
 * Prices a completed job, or adds to its price, and bills it. Every way out saves valid entries to the job, and asks
 * before it discards invalid ones.
 */
export function PriceModal(props: PriceModalProps): ReactElement | null {
  const { gstRegistered, timezone } = useBusiness();
  const jobId = props.summary.job.id;
  const stageQuery = useLiveQuery(getStageBilling, { jobId, gstRegistered });
  const prefillQuery = useLiveQuery(findInvoicePrefill, { jobId, timezone });
  if (stageQuery.status !== 'success' || prefillQuery.status !== 'success' || !prefillQuery.data) return null;

  const { fields, extraItemIds } = prefillQuery.data;
  const extraLines = fields.items.filter(({ id }) => extraItemIds.includes(id));
  return <LoadedPriceModal {...props} stageBilling={stageQuery.data} extraLines={extraLines} />;
}

function LoadedPriceModal({
  summary,
  stageBilling,
  extraLines,
  billingActions,
  onClose,
}: PriceModalProps & { stageBilling: StageBilling; extraLines: LineItem[] }): ReactElement {
  const { job, client } = summary;
  const { database } = useAccount();
  const { timezone } = useBusiness();
  const { openNewInvoice } = useCreateRecord();
  const { reopenVisit } = useVisitActions();
  const isLapsed = useCreationBlock() === 'subscription_lapsed';
  const confirmDiscard = useConfirmDiscard();
  const [isAddingBankDetails, setIsAddingBankDetails] = useState(false);
  const billingOptions = useBillingOptions(client, billingActions, () => setIsAddingBankDetails(true));
  const { subscribe, addBankDetails, recipient, send, cash, otherPayment } = billingOptions;
  const { form, billedJob, pricing, isValid, savePrice } = usePriceForm(job, extraLines, stageBilling.deductions);

  const closeModal = useAction(async (afterClose: () => void) => {
    const isSaved = await savePrice({ isRequired: false });
    if (!isSaved && !(await confirmDiscard())) return;
    onClose();
    afterClose();
  });
  const billJob = useAction(async (option: BillingOption) => {
    if (!(await savePrice({ isRequired: true }))) return;
    const prefill = await findInvoicePrefill(database.reader, { jobId: job.id, timezone });
    onClose();
    if (prefill) option.onPress(prefill);
  });

  return (
    <PageModal hasUnsavedEdits={!isValid} onRequestClose={isValid ? () => closeModal.run(noop) : onClose}>
      <Screen
        header={<EditorHeader title="Job done" closeLabel="Later" onClose={() => closeModal.run(noop)} />}
        footer={
          <>
            <FooterTotals>
              <TotalLines pricing={pricing} />
            </FooterTotals>
            <ButtonRow>
              <Button
                label={cash.label}
                variant={send ? 'secondary' : 'primary'}
                shouldGrow
                onPress={() => billJob.run(cash)}
              />
              {send && <Button label={send.label} shouldGrow onPress={() => billJob.run(send)} />}
            </ButtonRow>
          </>
        }
      >
        <ScrollBody>
          <View>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {job.title} for {client.name}
            </Text>
            {recipient !== false && (
              <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                Invoices go to {recipient}
              </Text>
            )}
            {listStageBillingNotes(stageBilling).map((note, index) => (
              <Text key={index} variant="secondary" color="textSecondary">
                {note}
              </Text>
            ))}
          </View>
          <PriceFields job={billedJob} form={form} pricing={pricing} />
          <BodyTotals>
            <TotalLines pricing={pricing} />
          </BodyTotals>
          <OtherActions
            actions={[
              subscribe && { ...subscribe, onPress: () => closeModal.run(subscribe.onPress) },
              addBankDetails,
              { ...otherPayment, onPress: () => billJob.run(otherPayment) },
              !isLapsed && {
                label: 'Edit invoice first',
                icon: FilePen,
                onPress: () => closeModal.run(() => openNewInvoice({ jobId: job.id })),
              },
              { label: 'Undo, not done yet', icon: Undo2, onPress: () => closeModal.run(() => reopenVisit(summary)) },
            ]}
          />
        </ScrollBody>
      </Screen>
      {isAddingBankDetails && <BankDetailsModal onClose={() => setIsAddingBankDetails(false)} />}
    </PageModal>
  );
}

/** Omits the subtotal, to leave room for the fields above the keyboard. */
function TotalLines({ pricing }: { pricing: Pricing }): ReactElement {
  const totals = calculateTotals(pricing);
  if (!pricing.deductions?.length) {
    const gstRows = getSubtotalRows(totals, pricing).slice(1);
    return <AmountLines rows={gstRows} total={{ label: 'Total', amountCents: totals.totalCents }} />;
  }

  const jobCents = calculateTotals({ ...pricing, deductions: [] }).totalCents;
  return (
    <AmountLines
      rows={[
        { label: pricing.gstRegistered ? 'Job total, inc GST' : 'Job total', amountCents: jobCents },
        { label: 'Invoiced earlier', amountCents: totals.totalCents - jobCents },
      ]}
      total={{ label: 'Left to bill', amountCents: totals.totalCents }}
    />
  );
}

function OtherActions({ actions }: { actions: ActionList }): ReactElement {
  return (
    <Section title="More options">
      <Card>
        {actions
          .filter((action) => action !== false)
          .map(({ label, subtitle, icon, onPress }) => (
            <Row
              key={label}
              title={label}
              subtitle={subtitle}
              lineCount={2}
              leading={<IconTile icon={icon} />}
              trailing={null}
              onPress={onPress}
            />
          ))}
      </Card>
    </Section>
  );
}
