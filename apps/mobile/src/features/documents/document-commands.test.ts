import { randomUUID } from 'node:crypto';
import { hashContent, sendResponseSchema, type SendResponse } from '@trade-service/domain';
import { insertDraftQuote } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { loseResponse, type TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getPdfUri, postDelivery, type DocumentReference } from './document-commands.ts';

async function downloadThenGoOffline(
  owner: TestOwner,
  phone: TestPhone,
): Promise<{ reference: DocumentReference; uri: string }> {
  const reference = { table: 'quotes', documentId: (await owner.write(insertDraftQuote)).id } as const;
  phone.account.sync.setConditions({ isOnline: true });
  const uri = await getPdfUri(phone.account, reference);
  phone.account.sync.setConditions({ isOnline: false });
  return { reference, uri };
}

async function postQuote(owner: TestOwner, { account }: TestPhone): Promise<SendResponse> {
  const quote = await owner.write(insertDraftQuote);
  const request = { deliveryId: randomUUID(), contentHash: hashContent(quote, true), destination: EMAIL_DESTINATION };
  return postDelivery(account.api, `/api/quotes/${quote.id}/send`, request, sendResponseSchema);
}

test('a send whose response is lost is repeated, and delivers once', async ({ server, owner, phone }) => {
  phone.nextFetches = [loseResponse];

  const { status } = await postQuote(owner, phone);

  expect([status, server.inbox.messages.length]).toEqual(['sent', 1]);
});

test('a send whose responses are both lost is unconfirmed', async ({ owner, phone }) => {
  phone.nextFetches = [loseResponse, loseResponse];

  await expect(postQuote(owner, phone)).rejects.toMatchObject({ code: 'delivery_unconfirmed' });
});

test('a downloaded PDF opens offline', async ({ owner, phone }) => {
  const { reference, uri } = await downloadThenGoOffline(owner, phone);

  expect(await getPdfUri(phone.account, reference)).toBe(uri);
});

test('a downloaded PDF is not shown once the document has changed', async ({ owner, phone }) => {
  const { reference } = await downloadThenGoOffline(owner, phone);

  await phone.mutate('updateQuote', {
    quoteId: reference.documentId,
    changes: { title: 'Changed' },
    baseItemsHash: null,
  });

  await expect(getPdfUri(phone.account, reference)).rejects.toMatchObject({ code: 'offline' });
});
