import { createWebsite, getStarterContent, getWebsiteId, updateBusiness } from '@trade-service/domain';
import {
  buildClientInput,
  insertClient,
  insertDraftInvoice,
  insertDraftQuote,
  insertIssuedInvoice,
  insertSentQuote,
  insertVisit,
} from '@trade-service/domain/testing';
import { range } from 'es-toolkit/math';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { findGettingStarted, type GettingStartedProgress } from './getting-started-queries.ts';

async function syncAndFindProgress(phone: TestPhone): Promise<GettingStartedProgress | null> {
  await phone.sync();
  return findGettingStarted(phone.account.database.reader);
}

/** Inserts a website that has no published content. A `slug` means that it was published earlier. */
function insertWebsite(owner: TestOwner, slug: string | null): Promise<void> {
  return owner.write(async (context) => {
    await createWebsite(context, { content: getStarterContent('plumbing') });
    await context.store.update('websites', getWebsiteId(owner.businessId), { slug });
  });
}

test('a new business has no step done', async ({ phone }) => {
  expect(await syncAndFindProgress(phone)).toEqual({
    hasClient: false,
    hasSentQuote: false,
    isQuoteStepOmitted: false,
    hasBankDetails: false,
    hasPublishedWebsite: false,
    onlyClientId: null,
    draftQuoteId: null,
  });
});

test('a client that has not synced completes its step', async ({ phone }) => {
  const input = buildClientInput();

  await phone.mutate('createClient', input);

  expect(await findGettingStarted(phone.account.database.reader)).toMatchObject({
    hasClient: true,
    onlyClientId: input.clientId,
  });
});

test('an archived client completes its step, and is not preselected', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    await context.store.update('clients', await insertClient(context), { isArchived: true });
  });

  expect(await syncAndFindProgress(phone)).toMatchObject({ hasClient: true, onlyClientId: null });
});

test('neither of two clients is preselected', async ({ owner, phone }) => {
  for (const name of ['Priya Raman', 'Tom Nguyen']) await owner.write((context) => insertClient(context, name));

  expect(await syncAndFindProgress(phone)).toMatchObject({ onlyClientId: null });
});

test('a draft quote leaves its step open', async ({ owner, phone }) => {
  const quote = await owner.write(insertDraftQuote);

  expect(await syncAndFindProgress(phone)).toMatchObject({ hasSentQuote: false, draftQuoteId: quote.id });
});

test('an issued invoice omits the quote step', async ({ owner, phone }) => {
  await owner.write(insertIssuedInvoice);

  expect(await syncAndFindProgress(phone)).toMatchObject({ isQuoteStepOmitted: true });
});

test('a draft invoice keeps the quote step', async ({ owner, phone }) => {
  await owner.write(insertDraftInvoice);

  expect(await syncAndFindProgress(phone)).toMatchObject({ isQuoteStepOmitted: false });
});

test.for([
  [2, false],
  [3, true],
] as const)('with %i booked jobs, isQuoteStepOmitted is %s', async ([jobCount, expected], { owner, phone }) => {
  await Promise.all(range(jobCount).map(() => owner.write(insertVisit)));

  expect(await syncAndFindProgress(phone)).toMatchObject({ isQuoteStepOmitted: expected });
});

test('a draft quote keeps the quote step after an invoice is issued', async ({ owner, phone }) => {
  await owner.write(insertIssuedInvoice);
  await owner.write(insertDraftQuote);

  expect(await syncAndFindProgress(phone)).toMatchObject({ isQuoteStepOmitted: false });
});

test('the result is null once only the omitted quote step is left', async ({ owner, phone }) => {
  await owner.write(insertIssuedInvoice);
  await owner.write((context) => updateBusiness(context, { changes: { payId: 'pay@example.com' } }));
  await insertWebsite(owner, `site-${owner.businessId}`);

  expect(await syncAndFindProgress(phone)).toBeNull();
});

test('a PayID alone completes the bank details', async ({ phone }) => {
  await phone.mutate('updateBusiness', { changes: { payId: 'pay@example.com' } });

  expect(await syncAndFindProgress(phone)).toMatchObject({ hasBankDetails: true });
});

test('a website that was never published leaves its step open', async ({ owner, phone }) => {
  await insertWebsite(owner, null);

  expect(await syncAndFindProgress(phone)).toMatchObject({ hasPublishedWebsite: false });
});

test('the result is null once every step is done', async ({ owner, phone }) => {
  await owner.write(insertSentQuote);
  await owner.write((context) => updateBusiness(context, { changes: { payId: 'pay@example.com' } }));
  await insertWebsite(owner, `site-${owner.businessId}`);

  expect(await syncAndFindProgress(phone)).toBeNull();
});

test("hiding the card hides it on the owner's other phone", async ({ phone, otherPhone }) => {
  await phone.mutate('updateBusiness', { changes: { isGettingStartedHidden: true } });
  await phone.sync();

  expect(await syncAndFindProgress(otherPhone)).toBeNull();
});

test('the result is null until the first sync has ended', async ({ phone }) => {
  const { database } = phone.account;

  await database.write((transaction) => transaction.updateTable('syncState').set({ lastSyncedAt: null }).execute());

  expect(await findGettingStarted(database.reader)).toBeNull();
});
