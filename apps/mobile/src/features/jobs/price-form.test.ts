import { calculateTotals, type Deduction, type LineItem, type SavedItem } from '@trade-service/domain';
import { expect, test } from 'vitest';
import {
  buildJobPricing,
  createPriceFormSchema,
  findBillingErrorMessage,
  getInitialTaxMode,
  isUnpriced,
  type PriceFormContext,
  type PriceFormValues,
} from './price-form.ts';

const context: PriceFormContext = {
  job: { id: 'job', title: 'Blocked drain', items: [], taxMode: 'exclusive', scheduleType: 'oneoff' },
  business: { gstRegistered: true, defaultGstCode: 'GST', callOutTaxMode: 'inclusive' },
};
const blankValues: PriceFormValues = { amount: '', taxMode: 'exclusive', pickedItems: [] };
const unpricedMaterial: LineItem = {
  id: 'washer',
  description: 'Washer',
  kind: 'material',
  qty: 1,
  unitPriceCents: 0,
  gstCode: 'GST',
  unitCostCents: 150,
};
const labour: SavedItem = {
  id: 'labour',
  description: 'Labour',
  kind: 'service',
  unitPriceCents: 12_000,
  gstCode: 'GST',
  unitCostCents: null,
  taxMode: 'exclusive',
  useCount: 0,
  createdAt: '2027-01-01T00:00:00.000Z',
};

test.for([
  ['exclusive', { subtotalCents: 18_000, gstCents: 1800, totalCents: 19_800 }],
  ['inclusive', { subtotalCents: 16_364, gstCents: 1636, totalCents: 18_000 }],
] as const)('an amount of 180 in %s mode has the totals %j', ([taxMode, expectedTotals]) => {
  const pricing = buildJobPricing({ ...blankValues, amount: '180', taxMode }, context);

  expect(calculateTotals(pricing)).toEqual(expectedTotals);
});

test.for(['exclusive', 'inclusive'] as const)('a picked item keeps its total in %s mode', (taxMode) => {
  const pricing = buildJobPricing({ amount: '', taxMode, pickedItems: [{ savedItem: labour, qty: 2 }] }, context);

  expect(calculateTotals(pricing).totalCents).toBe(26_400);
});

test("the job's own lines precede the amount and the picked items", () => {
  const values = { ...blankValues, amount: '90', pickedItems: [{ savedItem: labour, qty: 1 }] };

  const { items } = buildJobPricing(values, { ...context, job: { ...context.job, items: [unpricedMaterial] } });

  expect(items.map(({ description }) => description)).toEqual(['Washer', 'Blocked drain', 'Labour']);
});

test.for([
  ['', undefined],
  ['0', 'Enter an amount above $0.'],
  ['12.345', 'Enter an amount like 120.50, up to $10,000,000.'],
  ['10000000', "The total can't be more than $10,000,000."],
])('the amount "%s" has the error %s', ([amount, expectedMessage]) => {
  const { error } = createPriceFormSchema(context).safeParse({ ...blankValues, amount });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test('an amount added to a priced job is described as extra work', () => {
  const job = { ...context.job, items: [{ ...unpricedMaterial, unitPriceCents: 500 }] };

  const { items } = buildJobPricing({ ...blankValues, amount: '90' }, { ...context, job });

  expect(items.at(-1)).toMatchObject({ description: 'Extra work', unitPriceCents: 9000 });
});

test.for([
  ['90', "There's nothing left to bill."],
  ['100', "There's nothing left to bill."],
  ['100.01', undefined],
] as const)('billing an amount of %s after a deposit of 100 has the error %s', ([amount, expectedMessage]) => {
  const deposit: Deduction = {
    invoiceId: '019a0000-0000-7000-8000-000000000001',
    description: 'Less deposit',
    gstCode: 'GST',
    subtotalCents: 10_000,
    gstCents: 1000,
  };
  const pricing = buildJobPricing({ ...blankValues, amount }, context);

  expect(findBillingErrorMessage({ ...pricing, deductions: [deposit] })).toBe(expectedMessage);
});

test('an unpriced job starts with the tax mode of the last call-out', () => {
  expect(getInitialTaxMode(context)).toBe('inclusive');
});

test('a priced job keeps its own tax mode', () => {
  const job = { ...context.job, items: [{ ...unpricedMaterial, unitPriceCents: 500 }] };

  expect(getInitialTaxMode({ ...context, job })).toBe('exclusive');
});

test('a job keeps its own tax mode if its price has no GST', () => {
  const business = { ...context.business, defaultGstCode: 'FREE' } as const;

  expect(getInitialTaxMode({ ...context, business })).toBe('exclusive');
});

test('a job whose only line records a cost is unpriced', () => {
  expect(isUnpriced({ scheduleType: 'oneoff', items: [unpricedMaterial] })).toBe(true);
});

test('a series is not priced on completion', () => {
  expect(isUnpriced({ scheduleType: 'recurring', items: [] })).toBe(false);
});
