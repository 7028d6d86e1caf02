import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext } from '../testing/test-context.ts';
import { getStarterContent } from './starter-content.ts';
import { getWebsiteId } from './website.ts';

async function createWebsiteContext() {
  const context = await createTestContext();
  await runMutation(context, 'createWebsite', { content: getStarterContent('plumbing') });
  return { context, getWebsite: () => context.store.get('websites', getWebsiteId(context.business.id)) };
}

test('createWebsite starts an unpublished draft', async () => {
  const { getWebsite } = await createWebsiteContext();

  expect(await getWebsite()).toMatchObject({ ...getStarterContent('plumbing'), publishedContent: null, slug: null });
});

test("createWebsite from a second phone keeps the owner's text", async () => {
  const { context, getWebsite } = await createWebsiteContext();
  await runMutation(context, 'updateWebsite', { changes: { headline: 'My own words' } });

  await runMutation(context, 'createWebsite', { content: getStarterContent('cleaning') });

  expect(await getWebsite()).toMatchObject({ trade: 'plumbing', headline: 'My own words' });
});

test("updateWebsite ignores the fields that the server's commands own", async () => {
  const { context, getWebsite } = await createWebsiteContext();
  const website = await getWebsite();

  await runMutation(context, 'updateWebsite', {
    changes: { slug: 'mine', customDomain: 'example.com', domainVerified: true, publishedContent: website },
  });

  expect(await getWebsite()).toEqual(website);
});

test('updateWebsite refuses a blank headline', async () => {
  const { context } = await createWebsiteContext();

  await expect(runMutation(context, 'updateWebsite', { changes: { headline: ' ' } })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
