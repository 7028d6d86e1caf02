import { buildExpenseInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { readReceipt } from './read-receipt.ts';

const TODAY = '2027-01-12';

test('a known supplier is suggested as it was last spelled', async ({ phone }) => {
  await phone.mutate('createExpense', buildExpenseInput({ supplier: "McKay's Café" }));

  expect(await readReceipt(phone.account.database.reader, ['MCKAYS CAFE'], TODAY)).toEqual({
    supplier: "McKay's Café",
  });
});

test.for([
  ['PIPE & VALVE PTY LTD', 'Pipe & Valve Pty Ltd'],
  ['BP NEWTOWN', 'BP Newtown'],
  ['NRMA', 'NRMA'],
])('the new supplier %s is suggested as %s', async ([line = '', supplier], { phone }) => {
  expect(await readReceipt(phone.account.database.reader, [line], TODAY)).toEqual({ supplier });
});

test.for(['13/01/27', '12/01/17'])('the implausible date %s is not suggested', async (line, { phone }) => {
  expect(await readReceipt(phone.account.database.reader, [line], TODAY)).toEqual({});
});
