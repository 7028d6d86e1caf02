import { insertDraftQuote } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getPdfUri, type DocumentReference } from './document-commands.ts';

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
