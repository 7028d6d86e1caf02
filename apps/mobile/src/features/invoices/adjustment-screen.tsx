import { zodResolver } from '@hookform/resolvers/zod';
import {
  allocateAdjustment,
  createAdjustmentNoteInputSchema,
  errorWording,
  formatMoney,
  getAdjustedPortions,
  getBalanceCents,
  getInvoicePricing,
  gstCodeLabels,
  joinDetails,
  parseMoney,
  sumPortions,
} from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { FormSelectRow, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { moneyTextSchema } from '../../ui/forms/text-schemas.ts';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { AmountLines } from '../documents/totals.tsx';
import { findInvoiceDetail, type InvoiceDetail } from './invoice-queries.ts';

const adjustmentFormSchema = createAdjustmentNoteInputSchema
  .pick({ reason: true, gstCode: true })
  .extend({ amountCents: moneyTextSchema.pipe(createAdjustmentNoteInputSchema.shape.amountCents) });
type Adjustment = z.output<typeof adjustmentFormSchema>;

export function AdjustmentScreen(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const query = useLiveQuery(findInvoiceDetail, { invoiceId });
  return (
    <RecordView query={query} noun="invoice">
      {(detail) => <AdjustmentForm {...detail} />}
    </RecordView>
  );
}

function AdjustmentForm({ invoice, client, adjustmentNotes }: InvoiceDetail): ReactElement {
  const { feedback } = useServices();
  const { mutate, createId } = useAccount();
  const business = useBusiness();
  const [adjustmentNoteId] = useState(createId);
  const { gstRegistered } = getInvoicePricing(invoice, business);
  const billedPortions = getAdjustedPortions(invoice, adjustmentNotes, business);

  const form = useForm<z.input<typeof adjustmentFormSchema>, unknown, Adjustment>({
    resolver: zodResolver(
      adjustmentFormSchema.refine(
        ({ amountCents, gstCode }) => allocateAdjustment(billedPortions, amountCents, gstCode),
        {
          path: ['amountCents'],
          message: errorWording.adjustment_too_large,
        },
      ),
    ),
    defaultValues: { amountCents: '', reason: '', gstCode: null },
  });
  const { control } = form;
  const [amountText, chosenGstCode] = useWatch({ control, name: ['amountCents', 'gstCode'] });
  const reduction = sumPortions(allocateAdjustment(billedPortions, parseMoney(amountText) ?? 0, chosenGstCode) ?? []);
  const balanceCents = getBalanceCents(invoice) - reduction.totalCents;
  const gstCodeOptions = [
    { value: null, label: 'The whole invoice' },
    ...billedPortions.map(({ gstCode }) => ({ value: gstCode, label: `${gstCodeLabels[gstCode]} items` })),
  ];

  async function issueNote(adjustment: Adjustment): Promise<void> {
    await mutate('createAdjustmentNote', { ...adjustment, adjustmentNoteId, invoiceId: invoice.id });
    feedback.playSuccessHaptic();
  }

  return (
    <FormScreen title="Adjustment note" submitLabel="Issue adjustment note" form={form} onSubmit={issueNote}>
      <Card>
        <Row
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={joinDetails(invoice.number, `${formatMoney(sumPortions(billedPortions).totalCents)} invoiced`)}
          lineCount={2}
        />
        {gstRegistered && billedPortions.length > 1 && (
          <FormSelectRow control={control} name="gstCode" label="Take it off" options={gstCodeOptions} />
        )}
      </Card>
      <FormTextField
        control={control}
        name="amountCents"
        label={gstRegistered ? 'Amount off inc GST' : 'Amount off'}
        kind="money"
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        kind="sentence"
        hint="The client sees this on the note."
      />
      <Card>
        <CardBody>
          <AmountLines
            rows={gstRegistered ? [{ label: 'GST reduced by', amountCents: reduction.gstCents }] : []}
            total={{ label: balanceCents < 0 ? 'To refund' : 'New balance', amountCents: Math.abs(balanceCents) }}
          />
        </CardBody>
      </Card>
      <Text variant="secondary" color="textSecondary" isCentered>
        Once issued, it's numbered and can't be changed.
      </Text>
    </FormScreen>
  );
}
