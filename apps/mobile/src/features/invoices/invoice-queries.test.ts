import { insertDraftInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { listInvoices } from './invoice-queries.ts';

test.for([
  { outcomes: ['failed'], expected: true },
  { outcomes: ['failed', 'sent'], expected: false },
])(
  'an invoice with deliveries $outcomes has isUndelivered $expected',
  async ({ outcomes, expected }, { server, owner, phone }) => {
    const invoice = await owner.write(insertDraftInvoice);
    for (const outcome of outcomes) {
      server.inbox.isDown = outcome === 'failed';
      await owner.send('invoices', invoice);
    }

    await phone.sync();

    expect(await listInvoices(phone.account.database.reader, { limit: 10 })).toMatchObject([
      { isUndelivered: expected },
    ]);
  },
);
