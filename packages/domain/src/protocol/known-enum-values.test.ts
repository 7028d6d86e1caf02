import { expect, test } from 'vitest';
import { assertKnownEnumValues } from './known-enum-values.ts';

test.for([
  { table: 'notifications', fields: { kind: 'review_received' } },
  { table: 'invoices', fields: { stage: 'retention' } },
  { table: 'quotes', fields: { items: [{ kind: 'service' }, { kind: 'hire' }] } },
  { table: 'xeroProblems', fields: { cause: { code: 'currency_differs' } } },
  { table: 'formTemplates', fields: { fields: [{ type: 'barcode' }] } },
])('an unknown value in $table requires an update', ({ table, fields }) => {
  expect(() => assertKnownEnumValues({ [table]: [{ id: 'a', ...fields }] })).toThrow(
    expect.objectContaining({ code: 'update_required' }),
  );
});

test.for([
  { name: 'a known value', table: 'invoices', fields: { status: 'paid' } },
  { name: "a union member's value", table: 'xeroProblems', fields: { cause: { code: 'voided_in_xero' } } },
  { name: 'a null enum', table: 'invoices', fields: { stage: null } },
  { name: 'an unknown field', table: 'invoices', fields: { currency: 'NZD' } },
  { name: 'an unknown table', table: 'timesheets', fields: { status: 'open' } },
])('$name requires no update', ({ table, fields }) => {
  expect(() => assertKnownEnumValues({ [table]: [{ id: 'a', ...fields }] })).not.toThrow();
});
