import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateTotals,
  dateSchema,
  formatMoney,
  formatPlainAmount,
  getInvoicePricing,
  hashContent,
  joinDetails,
  parseMoney,
  recordPaymentInputSchema,
  toInstant,
} from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { FormSegmentedField, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { moneyTextSchema } from '../../ui/forms/text-schemas.ts';
import { DateRow } from '../../ui/inputs/picker-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { findInvoiceDetail, type InvoiceDetail } from './invoice-queries.ts';
import { paymentMethodLabels } from './payment-section.tsx';

const methodOptions = (['cash', 'transfer', 'card'] as const).map((value) => ({
  value,
  label: paymentMethodLabels[value],
}));

const paymentFormSchema = z.object({
  amountCents: moneyTextSchema.pipe(recordPaymentInputSchema.shape.amountCents),
  method: recordPaymentInputSchema.shape.method,
  date: dateSchema,
});

export function PaymentScreen(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const query = useLiveQuery(findInvoiceDetail, { invoiceId });
  return (
    <RecordView query={query} noun="invoice">
      {(detail) => <PaymentForm {...detail} />}
    </RecordView>
  );
}

function PaymentForm({ invoice, client }: InvoiceDetail): ReactElement {
  const { feedback } = useServices();
  const { mutate, createId, clock } = useAccount();
  const business = useBusiness();
  const today = useToday();
  const [paymentId] = useState(createId);
  const pricing = getInvoicePricing(invoice, business);
  const balanceCents = Math.max(calculateTotals(pricing).totalCents - invoice.paidCents - invoice.adjustedCents, 0);

  const form = useForm<z.input<typeof paymentFormSchema>, unknown, z.output<typeof paymentFormSchema>>({
    resolver: zodResolver(
      paymentFormSchema.refine(({ date }) => date <= today, {
        path: ['date'],
        message: 'Choose today or an earlier date.',
      }),
    ),
    defaultValues: {
      amountCents: formatPlainAmount(balanceCents),
      method: invoice.status === 'draft' ? 'cash' : 'transfer',
      date: today,
    },
  });
  const { control } = form;
  const amountText = useWatch({ control, name: 'amountCents' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });

  async function recordPayment({ date, ...fields }: z.output<typeof paymentFormSchema>): Promise<void> {
    const receivedAt = date === today ? clock.now() : toInstant(date, '12:00', business.timezone);
    const contentHash = hashContent(invoice, pricing.gstRegistered);
    await mutate('recordPayment', { ...fields, paymentId, invoiceId: invoice.id, receivedAt, contentHash });
    feedback.playSuccessHaptic();
  }

  return (
    <FormScreen title="Record payment" submitLabel="Save payment" form={form} onSubmit={recordPayment}>
      <Card>
        <Row
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={joinDetails(invoice.number, `${formatMoney(balanceCents)} owing`)}
          lineCount={2}
        />
      </Card>
      <FormTextField
        control={control}
        name="amountCents"
        label="Amount"
        kind="money"
        hint={describeRemainder(balanceCents, parseMoney(amountText))}
      />
      <FormSegmentedField control={control} name="method" label="Paid by" options={methodOptions} />
      <Card>
        <DateRow
          label="Received"
          today={today}
          dayOffsets={[0, -1, -2]}
          value={dateField.value}
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
      </Card>
    </FormScreen>
  );
}

function describeRemainder(balanceCents: number, amountCents: number | null): string | undefined {
  if (amountCents === null || amountCents <= 0) return undefined;
  if (amountCents === balanceCents) return 'Pays the invoice in full.';
  const difference = formatMoney(Math.abs(balanceCents - amountCents));
  return amountCents < balanceCents ? `${difference} will still be owing.` : `That's ${difference} more than is owing.`;
}
