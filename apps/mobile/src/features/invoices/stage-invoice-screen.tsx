import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculatePercentage,
  calculateTotals,
  errorWording,
  formatMoney,
  joinDetails,
  parseMoney,
  parseQuantity,
  stageLabels,
  stageSchema,
} from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormSegmentedField, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { AmountLines } from '../documents/totals.tsx';
import { findJobBilling, type JobBilling } from './invoice-queries.ts';

const stageFormSchema = z.object({
  stage: stageSchema,
  unit: z.enum(['percentage', 'amount']),
  percentage: z.string(),
  amount: z.string(),
});
type StageFormValues = z.infer<typeof stageFormSchema>;

const stageOptions = stageSchema.options.map((value) => ({ value, label: stageLabels[value] }));
const unitOptions = [
  { value: 'percentage', label: 'A percentage' },
  { value: 'amount', label: 'An amount' },
] as const;

/** Asks how much of a job to bill now, and opens the draft invoice for it. */
export function StageInvoiceScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useLiveQuery(findJobBilling, { jobId });
  return (
    <RecordView query={query} noun="job">
      {(billing) => <StageInvoiceForm {...billing} />}
    </RecordView>
  );
}

function StageInvoiceForm({ job, client, unbilledCents }: JobBilling): ReactElement {
  const { mutate, createId } = useAccount();
  const { gstRegistered } = useBusiness();
  const [invoiceId] = useState(createId);
  const { totalCents } = calculateTotals({ ...job, gstRegistered });
  const billedCents = totalCents - unbilledCents;

  const form = useForm<StageFormValues>({
    resolver: zodResolver(
      stageFormSchema.superRefine((values, context) => {
        const message = findAmountError(getAmountCents(values, totalCents), unbilledCents, values.unit);
        if (message) context.addIssue({ code: 'custom', path: [values.unit], message });
      }),
    ),
    defaultValues: {
      stage: billedCents > 0 ? 'progress' : 'deposit',
      unit: 'percentage',
      percentage: '10',
      amount: '',
    },
  });
  const { control } = form;
  const [unit, percentage, amount] = useWatch({ control, name: ['unit', 'percentage', 'amount'] });
  const amountCents = getAmountCents({ unit, percentage, amount }, totalCents);

  return (
    <FormScreen
      title="Deposit or progress"
      submitLabel="Create invoice"
      form={form}
      onSubmit={(values) =>
        mutate('createStageInvoice', {
          invoiceId,
          jobId: job.id,
          stage: values.stage,
          amountCents: getAmountCents(values, totalCents),
        })
      }
      onSaved={() => router.replace(`/invoices/${invoiceId}`)}
    >
      <Card>
        <Row title={job.title} subtitle={joinDetails(formatMoney(totalCents), client.name)} lineCount={2} />
      </Card>
      <FormSegmentedField control={control} name="stage" label="This is a" options={stageOptions} />
      <FormSegmentedField control={control} name="unit" label="Bill" options={unitOptions} />
      {unit === 'percentage' ? (
        <FormTextField
          key={unit}
          control={control}
          name="percentage"
          label="Percentage of the job"
          kind="decimal"
          trailing={<Text color="textSecondary">%</Text>}
        />
      ) : (
        <FormTextField
          key={unit}
          control={control}
          name="amount"
          label={gstRegistered ? 'Amount inc GST' : 'Amount'}
          kind="money"
        />
      )}
      <Card>
        <CardBody>
          <AmountLines
            rows={billedCents > 0 ? [{ label: 'Already invoiced', amountCents: billedCents }] : []}
            total={{ label: 'This invoice', amountCents }}
          />
          <Text variant="secondary" color="textSecondary">
            That leaves {formatMoney(Math.max(0, unbilledCents - amountCents))} for the final invoice.
          </Text>
        </CardBody>
      </Card>
    </FormScreen>
  );
}

/** Returns 0 while the text is not a positive number. */
function getAmountCents({ unit, percentage, amount }: Omit<StageFormValues, 'stage'>, totalCents: number): number {
  if (unit === 'amount') return Math.max(0, parseMoney(amount) ?? 0);
  return calculatePercentage(totalCents, parseQuantity(percentage.replace('%', '')) ?? 0);
}

function findAmountError(amountCents: number, unbilledCents: number, unit: StageFormValues['unit']): string | null {
  if (unbilledCents <= 0) return "Add the job's items first, so that it has a total.";
  if (amountCents === 0) return unit === 'amount' ? 'Enter an amount like 500.00.' : 'Enter a percentage like 10.';
  return amountCents >= unbilledCents ? errorWording.stage_too_large : null;
}
