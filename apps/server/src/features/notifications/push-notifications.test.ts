import { answerQuote } from '@trade-service/domain';
import { insertSentQuote } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';

async function answerNewQuote(owner: TestOwner, answer: 'accept' | 'decline'): Promise<string> {
  const { id: quoteId } = await owner.write(insertSentQuote);
  await owner.write((context) => answerQuote(context, { quoteId, revision: 1, answer }));
  return quoteId;
}

function listTokens({ server }: TestOwner, token: string): Promise<unknown[]> {
  return server.dependencies.database.selectFrom('pushTokens').selectAll().where('token', '=', token).execute();
}

test.for([
  ['accept', 'Priya Raman accepted your quote'],
  ['decline', 'Priya Raman declined your quote'],
] as const)(
  "a client's %s is pushed to the owner's phone only",
  async ([answer, title], { server, owner, otherOwner }) => {
    await owner.request('POST', '/api/push-token', { token: 'ExpoPushToken[owner]' });
    await otherOwner.request('POST', '/api/push-token', { token: 'ExpoPushToken[other]' });

    const targetId = await answerNewQuote(owner, answer);

    await expect
      .poll(() => server.inbox.pushes)
      .toMatchObject([
        {
          token: 'ExpoPushToken[owner]',
          title,
          body: 'Hot water replacement, $110.00',
          data: { targetTable: 'quotes', targetId },
        },
      ]);
  },
);

test("a removed app's token is deleted", async ({ owner }) => {
  await owner.request('POST', '/api/push-token', { token: 'ExpoPushToken[dead]' });
  expect(await listTokens(owner, 'ExpoPushToken[dead]')).toHaveLength(1);

  await answerNewQuote(owner, 'accept');

  await expect.poll(() => listTokens(owner, 'ExpoPushToken[dead]')).toEqual([]);
});

test("signing out deletes the phone's token", async ({ owner }) => {
  await owner.request('POST', '/api/push-token', { token: 'ExpoPushToken[leaving]' });

  await owner.request('POST', '/api/auth/sign-out');

  expect(await listTokens(owner, 'ExpoPushToken[leaving]')).toEqual([]);
});
