import { zodResolver } from '@hookform/resolvers/zod';
import {
  expenseCategoryLabels,
  expenseCategorySchema,
  formatDate,
  getReportPeriod,
  xeroSettingsSchema,
  type XeroAccountOptions,
  type XeroAccountsResponse,
  type XeroOrganisation,
} from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useToday } from '../../sync/account-context.ts';
import { FormSelectRow } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { PickerRow } from '../../ui/inputs/picker-row.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { saveXeroSetup, syncXero } from './xero-commands.ts';

export const SETUP_TITLE = 'Xero setup';

const formSchema = xeroSettingsSchema.extend({ shouldSendExpenses: z.boolean() });

const paymentRows = [
  { method: 'transfer', label: 'Transfers' },
  { method: 'card', label: 'Card' },
  { method: 'cash', label: 'Cash' },
] as const;

interface XeroSetupFormProps {
  organisation: XeroOrganisation;
  accounts: XeroAccountsResponse;
  isFirstSetup: boolean;
}

export function XeroSetupForm({ organisation, accounts, isFirstSetup }: XeroSetupFormProps): ReactElement {
  const { choices, suggestedSettings, shouldSendExpenses } = accounts;
  const account = useAccount();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...suggestedSettings, shouldSendExpenses },
  });
  const { control } = form;
  const { field: startDateField } = useController({ control, name: 'startDate' });
  const { field: expensesField } = useController({ control, name: 'shouldSendExpenses' });

  async function saveSetup(values: z.infer<typeof formSchema>): Promise<void> {
    const settings = { ...values, expenses: values.shouldSendExpenses ? values.expenses : null };
    await saveXeroSetup(account, { organisationId: organisation.id, settings });
    // This only starts the sync sooner than the server would.
    syncXero(account).catch(noop);
  }

  return (
    <FormScreen
      title={SETUP_TITLE}
      submitLabel={isFirstSetup ? 'Start syncing' : 'Save'}
      form={form}
      onSubmit={saveSetup}
    >
      <Card>
        <Row
          leading={<IconTile icon={Building2} tone="info" />}
          title={organisation.name}
          subtitle={isFirstSetup ? "We've picked the usual accounts." : "What's already in Xero keeps its account."}
          lineCount={2}
        />
        <PickerRow
          label="Sync from"
          mode="date"
          value={startDateField.value}
          displayValue={formatDate(startDateField.value, 'full')}
          shortcuts={listStartDates(today)}
          onChange={startDateField.onChange}
        />
        <CardBody>
          <Text variant="secondary" color="textSecondary">
            Earlier invoices, their payments and earlier expenses aren't sent. Start after the last day you entered in
            Xero yourself.
          </Text>
        </CardBody>
      </Card>

      <Section title="Money in">
        <Card>
          <FormSelectRow control={control} name="salesAccountCode" label="Sales" options={toOptions(choices.sales)} />
          {paymentRows.map(({ method, label }) => (
            <FormSelectRow
              key={method}
              control={control}
              name={`paymentAccountIds.${method}`}
              label={label}
              options={toOptions(choices.payment)}
            />
          ))}
        </Card>
      </Section>

      {suggestedSettings.expenses && (
        <Section title="Money out">
          <Card>
            <SwitchRow
              label="Send expenses"
              hint="With their receipts. Turn this off if you already enter them in Xero."
              value={expensesField.value}
              onChange={expensesField.onChange}
            />
            {expensesField.value && (
              <FormSelectRow
                control={control}
                name="expenses.bankAccountId"
                label="Paid from"
                options={toOptions(choices.bank)}
              />
            )}
            {expensesField.value &&
              expenseCategorySchema.options.map((category) => (
                <FormSelectRow
                  key={category}
                  control={control}
                  name={`expenses.accountCodes.${category}`}
                  label={expenseCategoryLabels[category]}
                  options={toOptions(choices.expense)}
                />
              ))}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

function toOptions(accountOptions: XeroAccountOptions): Option<string>[] {
  return accountOptions.map(({ key, label }) => ({ value: key, label }));
}

function listStartDates(today: string): Option<string>[] {
  const options = [
    { value: today, label: 'Today' },
    { value: getReportPeriod('month', today).firstDate, label: 'This month' },
    { value: getReportPeriod('quarter', today).firstDate, label: 'This quarter' },
    { value: getReportPeriod('year', today).firstDate, label: 'This financial year' },
  ];
  return uniqBy(options, ({ value }) => value);
}
