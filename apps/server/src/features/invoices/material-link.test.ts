import { randomUUID } from 'node:crypto';
import { buildMaterial, insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';

test("an invoice's page shows a material without the id of its receipt", async ({ server, owner }) => {
  const expenseId = randomUUID();
  const items = [buildMaterial({ expenseId })];
  const { publicToken } = await owner.write((context) => insertIssuedInvoice(context, { items }));

  const html = await (await fetch(`${server.url}/i/${publicToken}`)).text();

  expect(html).toContain('Pump');
  expect(html).not.toContain(expenseId);
});
