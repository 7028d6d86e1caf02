import { expect, test } from 'vitest';
import { buildClientInput, buildItem, createTestContext, insertDraftQuote } from '../testing/index.ts';
import { runMutation } from './phone-mutations.ts';

test.each(['issueInvoice', 'constructor'])('runMutation refuses the name %s', async (name) => {
  await expect(runMutation(await createTestContext(), name, {})).rejects.toMatchObject({ code: 'unknown_mutation' });
});

test('runMutation names the invalid field', async () => {
  const result = runMutation(await createTestContext(), 'createClient', buildClientInput({ email: 'priya@' }));

  await expect(result).rejects.toThrow(/at email/);
});

test('runMutation refuses an input over 1 MB', async () => {
  const items = Array.from({ length: 40 }, () => buildItem({ description: '王'.repeat(10_000) }));

  await expect(insertDraftQuote(await createTestContext(), { items })).rejects.toMatchObject({ code: 'too_large' });
});

test('a document holds 500 lines', async () => {
  const quote = await insertDraftQuote(await createTestContext(), {
    items: Array.from({ length: 500 }, () => buildItem()),
  });

  expect(quote.items).toHaveLength(500);
});

test('a document refuses 501 lines', async () => {
  const items = Array.from({ length: 501 }, () => buildItem());

  await expect(insertDraftQuote(await createTestContext(), { items })).rejects.toThrow(/up to 500 items/);
});
