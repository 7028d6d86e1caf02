import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { TestOwner } from '../../dev/testing/test-owner.ts';
import { addDnsRecords, publishSite, requestPreviewUrl, uploadPhoto } from '../../dev/testing/test-website.ts';
import { chooseImages } from '../support/choose-images.ts';
import { drawPhoto } from '../support/draw-photo.ts';
import { expect, test } from '../support/fixtures.ts';
import { getWebsiteByDomain, visitWebsite } from '../support/website-steps.ts';
import { capturePage, captureScreen } from './capture.ts';
import { getStarterContent, tradeSchema } from '@trade-service/domain';

const AREAS = ['Newtown', 'Balmain', 'Glebe', 'Marrickville', 'Leichhardt', 'Annandale'];

const businessNames = {
  plumbing: 'Harbour Plumbing',
  electrical: 'Sunny Sparks',
  cleaning: 'Fresh Start Cleaning',
  landscaping: 'Banksia Gardens',
  pest_control: 'Redback Pest Control',
  pool_service: 'Clearwater Pools',
  locksmithing: 'Southern Cross Locks',
  appliance_repair: 'Nguyen Appliance Repairs',
  other: 'Dave’s Odd Jobs',
};

async function captureSite(page: Page, name: string): Promise<void> {
  await page.waitForLoadState('networkidle');
  await capturePage(page, name);
}

test('building a website', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Website');
  await captureScreen(page, 'website-trades');
  await phone.tapButtons('Electrical');
  await captureScreen(page, 'website-draft');
  await phone.tapButtons('Headline and about');
  await phone.fillFields({ Headline: '' });
  await phone.tapButtons('Save');
  await captureScreen(page, 'website-text-invalid');
  await phone.fillFields({
    Headline: 'Switchboards, lighting and power points for Illawarra homes, shops and strata buildings',
  });
  await phone.tapButtons('Save', 'Service areas');
  await phone.fillFields({ 'Suburbs, towns or regions': AREAS.join('\n') });
  await captureScreen(page, 'website-areas');
  await phone.tapButtons('Save', 'How do I book?');
  await captureScreen(page, 'website-question');
  await phone.tapButtons('Cancel');
  await phone.getButton('Custom domain').scrollIntoViewIfNeeded();
  await captureScreen(page, 'website-options');
  await phone.setOffline(true);
  await phone.tapButtons('Back', 'Website', 'Publish');
  await captureScreen(page, 'website-offline');
});

test('a live website with photos', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website');
  await captureScreen(page, 'website-live');
  const visitorPage = await visitWebsite(phone);
  await captureSite(visitorPage, 'website-logo');

  await phone.tapButtons('Add photo');
  const photos = await Promise.all(range(6).map(drawPhoto));
  await chooseImages(phone, photos, () => phone.pickSheetRow('Choose from gallery'));
  await phone.getButton('View photo 6 of 6').scrollIntoViewIfNeeded();
  await captureScreen(page, 'website-photos');
  await phone.tapButtons('Publish');
  await expect(phone.getButton('Copy link')).toBeVisible();
  await phone.tapButtons('Change cover');
  await captureScreen(page, 'website-cover');
  await phone.pickSheetRow('Photo 2');
  await phone.tapButtons('Publish');
  await expect(phone.getButton('Copy link')).toBeVisible();
  await visitorPage.reload();
  await captureSite(visitorPage, 'website-photos');
});

test('changing the web address', async ({ phone, page, server }) => {
  const takenUrl = await publishSite(await TestOwner.create(server));
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website', 'More');
  await captureScreen(page, 'website-menu');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Web address');
  await phone.fillFields({ 'End of the address': 'Inner West Hot Water' });
  await captureScreen(page, 'website-address');
  await phone.fillFields({ 'End of the address': String(takenUrl.split('/').at(-1)) });
  await phone.tapButtons('Save address');
  await expect(phone.getText(/^Another business has this address/)).toBeVisible();
  await captureScreen(page, 'website-address-taken');
});

test('connecting a custom domain', async ({ phone, page, server }) => {
  const domain = 'www.example.com.au';
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website', 'Custom domain');
  await captureScreen(page, 'domain-empty');
  await phone.fillFields({ Domain: 'harbour plumbing' });
  await phone.tapButtons('Continue');
  await phone.getText(/^Enter a domain that you own/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'domain-invalid');
  await phone.fillFields({ Domain: domain });
  await phone.tapButtons('Continue');
  await expect(phone.getText('TXT record')).toBeVisible();
  await captureScreen(page, 'domain-records');
  server.dns.records = [{ type: 'A', hostname: domain, value: '198.51.100.24' }];
  await phone.tapButtons('Check records');
  await expect(phone.getText('Wrong value')).toBeVisible();
  await captureScreen(page, 'domain-failed');
  server.dns.records = [];
  addDnsRecords(server.dns, await getWebsiteByDomain(phone, domain));
  await phone.tapButtons('Check records');
  await expect(phone.getText('Connected')).toBeVisible();
  await captureScreen(page, 'domain-connected');
});

test("each trade's starting website", async ({ page, server }) => {
  for (const trade of tradeSchema.options) {
    const owner = await TestOwner.create(server);
    await owner.push(owner.buildMutation('updateBusiness', { changes: { name: businessNames[trade] } }));
    await page.goto(await publishSite(owner, getStarterContent(trade)));
    await captureSite(page, `website-${trade}`);
  }
});

test("a website's other pages and states", async ({ page, server }) => {
  const owner = await TestOwner.create(server);
  const url = await publishSite(owner, { areas: AREAS });
  await page.goto(url);
  await page.getByLabel('Name').fill('Tess Wong');
  await page.getByLabel('Phone').fill('0491 570');
  await page.getByRole('button', { name: 'Send enquiry' }).click();
  await page.getByText('How do I book?').click();
  await captureSite(page, 'website-enquiry-invalid');
  await page.goto(`${url}/thanks`);
  await captureSite(page, 'website-thanks');
  await page.goto(`${url}-unknown`);
  await captureSite(page, 'website-unknown');

  const name = 'Woolloomooloo and Greater Eastern Suburbs Plumbing, Drainage & Roofing Services Pty Ltd';
  await owner.push(
    owner.buildMutation('updateBusiness', {
      changes: {
        name,
        licence: 'NSW Fair Trading 000000C',
        address: 'Unit 14, 200 Cowper Wharf Road, Woolloomooloo NSW 2011',
      },
    }),
  );
  await publishSite(owner, {
    headline: 'Plumbing, drainage and roofing for homes, shops and strata buildings all over the east',
    services: ['Backflow prevention device testing and annual certification', 'Taps'],
    about: '',
    faqs: [],
    hasContactForm: false,
    isAddressShown: true,
    photoFileIds: [await uploadPhoto(owner, await drawPhoto(0)), await uploadPhoto(owner, await drawPhoto(1))],
  });
  await page.goto(await requestPreviewUrl(owner));
  await captureSite(page, 'website-preview-long');
});
