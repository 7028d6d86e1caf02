import { tableNames } from '@trade-service/domain';
import {
  insertClient,
  insertDraftInvoice,
  insertIssuedInvoice,
  insertPaymentFor,
  insertSentQuote,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { downloadArchive, EVERYTHING_QUERY } from '../../../../../dev/testing/download-archive.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { uploadPhoto } from '../../../../../dev/testing/test-website.ts';

test('every synced table has a CSV', async ({ owner }) => {
  expect((await downloadArchive(owner, EVERYTHING_QUERY)).paths).toEqual(
    tableNames.map((table) => `Data/${table}.csv`),
  );
});

test('nested fields are kept as JSON', async ({ owner }) => {
  const draft = await owner.write(insertDraftInvoice);

  const [row] = (await downloadArchive(owner, EVERYTHING_QUERY)).readCsv('Data/invoices.csv');

  expect(JSON.parse(String(row?.items))).toEqual(draft.items);
});

test('numbered documents and uploads are included', async ({ owner }) => {
  const fileId = await uploadPhoto(owner, await buildImage().jpeg().toBuffer());
  await owner.write(async (context) => {
    await insertSentQuote(context);
    await insertPaymentFor(context, await insertDraftInvoice(context), 11_000);
  });

  const { paths } = await downloadArchive(owner, EVERYTHING_QUERY);

  expect(paths.filter((path) => !path.startsWith('Data/'))).toEqual([
    'Quotes/Q-0001.pdf',
    'Invoices/INV-0001.pdf',
    `Files/images/${fileId}.jpg`,
  ]);
});

test('no CSV holds a public token', async ({ owner }) => {
  const quote = await owner.write(insertSentQuote);
  const invoice = await owner.write(insertIssuedInvoice);
  const paymentLinkUrl = `https://example.com/i/${invoice.publicToken}`;
  await owner.write(({ store }) => store.update('invoices', invoice.id, { paymentLinkUrl }));

  const archive = await downloadArchive(owner, EVERYTHING_QUERY);

  const text = tableNames.map((table) => archive.readFile(`Data/${table}.csv`).toString()).join('');
  expect(text).toContain(invoice.id);
  expect(text).not.toContain(invoice.publicToken);
  expect(text).not.toContain(quote.publicToken);
});

test('it downloads while the subscription is lapsed', async ({ server, owner }) => {
  await owner.write((context) => insertClient(context, 'Mia Chen'));
  await owner.write(({ store }) => store.update('businesses', owner.businessId, { subscriptionState: 'expired' }));
  server.time.now = '2027-03-01T00:00:00.000Z';

  const estimate = await owner.request('POST', '/api/exports/estimate', { scope: 'everything' });

  expect(estimate.status).toBe(200);
  expect((await downloadArchive(owner, EVERYTHING_QUERY)).readCsv('Data/clients.csv')).toMatchObject([
    { name: 'Mia Chen' },
  ]);
});
