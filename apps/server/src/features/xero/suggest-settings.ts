import {
  DomainError,
  type ExpenseCategory,
  type Payment,
  type XeroAccountChoices,
  type XeroAccountOptions,
  type XeroSettings,
} from '@trade-service/domain';
import { mapValues, sortBy } from 'es-toolkit';
import type { XeroAccount } from '../../services/xero-gateway.ts';

// Codes differ between organisations, so accounts are matched by name. Earlier patterns are preferred.
const salesPatterns = [/\bsales$/i, /sales|service|trading/i];
const bankPatterns = [/business|everyday|cheque|trading|transaction/i];

const paymentPatterns: Record<Payment['method'], RegExp[]> = {
  card: [/stripe/i, ...bankPatterns],
  cash: [/\bcash\b/i, ...bankPatterns],
  transfer: bankPatterns,
};

const expensePatterns: Record<ExpenseCategory, RegExp[]> = {
  materials: [/material/i, /cost of (goods|sales)/i, /purchases/i],
  fuel: [/fuel/i, /motor vehicle/i],
  tools: [/\btools?\b/i, /equipment/i],
  subcontractor: [/contractor/i, /cost of (goods|sales)/i],
  vehicle: [/motor vehicle/i, /vehicle/i],
  insurance: [/insurance/i],
  phone: [/phone/i, /internet/i],
  advertising: [/advertising|marketing/i],
  office: [/office/i, /stationery/i],
  other: [],
};
const generalExpensePattern = /general|sundry|other/i;

export function listAccountChoices(accounts: XeroAccount[]): XeroAccountChoices {
  const sortedAccounts = sortBy(accounts, [({ type }) => type !== 'bank', ({ code }) => code ?? '', 'name']);
  const listOptions = (field: 'id' | 'code', isIncluded: (account: XeroAccount) => boolean): XeroAccountOptions =>
    sortedAccounts.filter(isIncluded).flatMap((account) => {
      const key = account[field];
      return key === null ? [] : [{ key, label: field === 'code' ? `${key} · ${account.name}` : account.name }];
    });
  return {
    sales: listOptions('code', ({ type }) => type === 'income'),
    payment: listOptions('id', ({ type, acceptsPayments }) => acceptsPayments && type !== 'credit_card'),
    bank: listOptions('id', ({ type }) => type === 'bank' || type === 'credit_card'),
    expense: listOptions('code', ({ type }) => type === 'cost'),
  };
}

/** Keeps each account of `previous` that is still a choice, and suggests one for the rest. */
export function suggestSettings(
  choices: XeroAccountChoices,
  previous: XeroSettings | null,
  today: string,
): XeroSettings {
  const canSendExpenses = choices.bank.length > 0 && choices.expense.length > 0;
  return {
    startDate: previous?.startDate ?? today,
    salesAccountCode: pickAccount(choices.sales, salesPatterns, previous?.salesAccountCode),
    paymentAccountIds: mapValues(paymentPatterns, (patterns, method) =>
      pickAccount(choices.payment, patterns, previous?.paymentAccountIds[method]),
    ),
    expenses: canSendExpenses ? suggestExpenseSettings(choices, previous?.expenses ?? null) : null,
  };
}

export function assertAccountsExist(settings: XeroSettings, choices: XeroAccountChoices): void {
  const { salesAccountCode, paymentAccountIds, expenses } = settings;
  const keysByOptions: [XeroAccountOptions, string[]][] = [
    [choices.sales, [salesAccountCode]],
    [choices.payment, Object.values(paymentAccountIds)],
    [choices.bank, expenses ? [expenses.bankAccountId] : []],
    [choices.expense, Object.values(expenses?.accountCodes ?? {})],
  ];
  for (const [options, keys] of keysByOptions) {
    const unknownKey = keys.find((key) => !options.some((option) => option.key === key));
    if (unknownKey) throw new DomainError('xero_account_unknown', `No suitable account has the key ${unknownKey}`);
  }
}

function suggestExpenseSettings(
  choices: XeroAccountChoices,
  previous: XeroSettings['expenses'],
): XeroSettings['expenses'] {
  return {
    bankAccountId: pickAccount(choices.bank, bankPatterns, previous?.bankAccountId),
    accountCodes: mapValues(expensePatterns, (patterns, category) =>
      pickAccount(choices.expense, [...patterns, generalExpensePattern], previous?.accountCodes[category]),
    ),
  };
}

function pickAccount(options: XeroAccountOptions, patterns: RegExp[], previousKey: string | undefined): string {
  const [option] = [
    ...options.filter(({ key }) => key === previousKey),
    ...patterns.flatMap((pattern) => options.filter(({ label }) => pattern.test(label))),
    ...options,
  ];
  if (!option) throw new DomainError('xero_accounts_missing', 'options is empty; expected at least 1 account');
  return option.key;
}
