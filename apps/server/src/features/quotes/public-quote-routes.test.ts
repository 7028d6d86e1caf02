import { updateLocation, updateQuote, type Quote } from '@trade-service/domain';
import { buildItem, insertSentQuote } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { getLatestCursor } from '../../sync/pull-changes.ts';

async function openPage(serverUrl: string, { publicToken }: Quote): Promise<string> {
  return (await fetch(`${serverUrl}/q/${publicToken}`)).text();
}

async function submitAnswer(serverUrl: string, { publicToken, revision }: Quote, answer: string): Promise<string> {
  const body = new URLSearchParams({ answer, revision: String(revision) });
  return (await fetch(`${serverUrl}/q/${publicToken}`, { method: 'POST', body })).text();
}

test('opening a quote link changes nothing', async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);
  const cursorBefore = await getLatestCursor(server.dependencies.database, owner.businessId);

  const response = await fetch(`${server.url}/q/${quote.publicToken}?answer=accept&revision=1&result=recorded`);

  expect(await response.text()).toContain('Accept quote');
  expect(await getLatestCursor(server.dependencies.database, owner.businessId)).toEqual(cursorBefore);
});

test('a second Accept says "Already accepted"', async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);

  const pages = [await submitAnswer(server.url, quote, 'accept'), await submitAnswer(server.url, quote, 'accept')];

  expect(pages).toEqual([
    expect.stringContaining('Thanks, quote accepted'),
    expect.stringContaining('Already accepted'),
  ]);
});

test('concurrent Accepts make one job', async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);

  await Promise.all([1, 2, 3].map(() => submitAnswer(server.url, quote, 'accept')));

  expect(await owner.store.list('jobs', 'clientId', quote.clientId)).toHaveLength(1);
});

test('an expired quote cannot be accepted', async ({ server, owner }) => {
  const quote = await owner.write((context) => insertSentQuote(context, { expiresOn: '2027-01-12' }));
  server.time.now = '2027-01-12T13:00:00.000Z';

  expect(await submitAnswer(server.url, quote, 'accept')).toContain('This quote has expired');
  expect(await owner.store.get('quotes', quote.id)).toMatchObject({ status: 'sent', jobId: null });
});

test('accepting an older revision shows the new one instead', async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);
  await owner.write((context) =>
    updateQuote(context, { quoteId: quote.id, changes: { items: [buildItem({ qty: 2 })] }, baseItemsHash: null }),
  );

  const page = await submitAnswer(server.url, quote, 'accept');

  expect(page).toMatch(/\$220\.00.*This quote has been updated/s);
  expect(await owner.store.get('quotes', quote.id)).toMatchObject({ status: 'sent' });
});

test('Decline marks the quote declined', async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);

  await submitAnswer(server.url, quote, 'decline');

  expect(await owner.store.get('quotes', quote.id)).toMatchObject({ status: 'declined', jobId: null });
});

test("users' text stays text", async ({ server, owner }) => {
  const markup = '<img src=x>';
  const quote = await owner.write((context) =>
    insertSentQuote(context, {
      clientName: markup,
      title: markup,
      notes: markup,
      items: [buildItem({ description: markup })],
    }),
  );

  const page = await openPage(server.url, quote);

  expect(page).not.toContain('<img');
  expect(page.match(/&#60;img/g)).toHaveLength(4);
});

test('the page shows no cost or access note', async ({ server, owner }) => {
  const quote = await owner.write((context) =>
    insertSentQuote(context, { items: [buildItem({ kind: 'material', unitCostCents: 6789 })] }),
  );
  await owner.write((context) =>
    updateLocation(context, { locationId: String(quote.locationId), changes: { accessNotes: 'Gate code' } }),
  );

  expect(await openPage(server.url, quote)).not.toMatch(/67\.?89|Gate code/);
});

test('the page is not indexed, cached or sent as a referrer', async ({ server, owner }) => {
  const { publicToken } = await owner.write(insertSentQuote);

  const { headers } = await fetch(`${server.url}/q/${publicToken}`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test.for(['/q/AAAAAAAAAAAAAAAAAAAAAA', '/q/cut-short', '/q/%00', '/i/AAAAAAAAAAAAAAAAAAAAAA/pdf'])(
  '%s is a 404 page',
  async (path, { server }) => {
    const response = await fetch(server.url + path);

    expect([response.status, response.headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
  },
);
