import { expect, test } from 'vitest';
import type { Payment } from '../invoices/invoice.ts';
import { buildXeroPaymentRef } from '../invoices/payment-origin.ts';
import { TEST_NOW } from '../testing/index.ts';
import { getPaymentKind } from './sale.ts';

test.for([
  [null, 'reversal'],
  [buildXeroPaymentRef('organisation', 'payment'), 'reversal'],
  ['re_1', 'refund'],
] as const)('an opposite payment with externalRef %s is a %s', ([externalRef, expected]) => {
  const payment: Payment = {
    id: 'b',
    invoiceId: 'invoice',
    amountCents: -100,
    method: 'card',
    receivedAt: TEST_NOW,
    reversedPaymentId: 'a',
    externalRef,
  };

  expect(getPaymentKind(payment)).toBe(expected);
});
