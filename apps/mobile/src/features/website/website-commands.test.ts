import { getStarterContent, getWebsiteId } from '@trade-service/domain';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { getWebsite, writeDraft } from '../../../../../dev/testing/test-website.ts';
import { saveFile } from '../../sync/files.ts';
import { publishWebsite } from './website-commands.ts';

test('publishWebsite first sends the edits and photos that were made offline', async ({ owner, phone }) => {
  const fileId = await saveFile(phone.account, new Uint8Array(await buildImage().jpeg().toBuffer()));
  await phone.mutate('createWebsite', { content: { ...getStarterContent('cleaning'), photoFileIds: [fileId] } });
  phone.account.sync.setConditions({ isOnline: true });

  await publishWebsite(phone.account, await phone.store.get('websites', getWebsiteId(owner.businessId)));

  expect((await getWebsite(owner)).publishedContent).toMatchObject({ trade: 'cleaning', photoFileIds: [fileId] });
});

test('publishWebsite refuses a draft that another device has changed', async ({ owner, phone }) => {
  await phone.mutate('createWebsite', { content: getStarterContent('plumbing') });
  const staleDraft = await phone.store.get('websites', getWebsiteId(owner.businessId));
  await writeDraft(owner, { headline: 'From the other phone' });
  phone.account.sync.setConditions({ isOnline: true });

  await expect(publishWebsite(phone.account, staleDraft)).rejects.toMatchObject({ code: 'stale_document' });
});

test('edits to different fields on two offline phones are both kept', async ({ owner, phone, otherPhone }) => {
  for (const device of [phone, otherPhone])
    await device.mutate('createWebsite', { content: getStarterContent('plumbing') });
  await phone.mutate('updateWebsite', { changes: { headline: 'First phone' } });
  await otherPhone.mutate('updateWebsite', { changes: { areas: ['Glebe'] } });

  for (const device of [phone, otherPhone]) await device.sync();

  expect(await getWebsite(owner)).toMatchObject({ headline: 'First phone', areas: ['Glebe'] });
});
