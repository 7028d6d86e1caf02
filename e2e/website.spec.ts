import { addDnsRecords, createDomainName } from '../dev/testing/test-website.ts';
import { expect, test } from './support/fixtures.ts';
import { getWebsiteByDomain, visitWebsite } from './support/website-steps.ts';

test('acceptance check 10: an enquiry from the published website appears as a new lead', async ({ phone }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Website', 'Electrical', 'Publish');
  const visitorPage = await visitWebsite(phone);

  await visitorPage.getByLabel('Name').fill('Tess Wong');
  await visitorPage.getByLabel('Phone').fill('0491 570');
  await visitorPage.getByLabel('How can we help?').fill('Two new power points');
  await visitorPage.getByRole('button', { name: 'Send enquiry' }).click();
  await expect(visitorPage.getByRole('alert')).toBeInViewport();
  await visitorPage.getByLabel('Phone').fill('0491 570 156');
  await visitorPage.getByRole('button', { name: 'Send enquiry' }).click();
  await expect(visitorPage.getByRole('heading', { name: 'Thanks, we have your enquiry' })).toBeVisible();

  await phone.tapButtons('Back', 'Back');
  await phone.openTab('Work');
  await phone.chooseOption('Leads');
  await expect(phone.getButton('Tess Wong')).toContainText('Website');
  await expect(phone.getButton('Tess Wong')).toContainText('New');
  await expect(phone.getButton('Tess Wong')).toContainText('Two new power points');
});

test('an offline edit reaches visitors only once it is published', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website');
  const visitorPage = await visitWebsite(phone);
  const headline = visitorPage.getByRole('heading', { level: 1 });

  await phone.setOffline(true);
  await phone.tapButtons('Headline and about');
  await phone.fillFields({ Headline: 'Taps & <b>drains</b>' });
  await phone.tapButtons('Save');
  await expect(phone.getText('Changes to publish')).toBeVisible();
  await phone.setOffline(false);

  const [previewPage] = await Promise.all([page.context().waitForEvent('page'), phone.tapButtons('Preview')]);
  await expect(previewPage.getByRole('heading', { level: 1 })).toHaveText('Taps & <b>drains</b>');
  await previewPage.close();
  await visitorPage.reload();
  await expect(headline).toHaveText('Inner West plumbing, on time and tidy.');

  await phone.tapButtons('Publish');
  await expect(phone.getButton('Copy link')).toBeVisible();
  await visitorPage.reload();
  await expect(headline).toHaveText('Taps & <b>drains</b>');
});

test('unpublishing removes the website', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website');
  const visitorPage = await visitWebsite(phone);

  await phone.tapButtons('More');
  await phone.pickSheetRow('Unpublish');
  await phone.confirmDialog('Unpublish');

  await expect(phone.getText('Only you can see it')).toBeVisible();
  expect((await visitorPage.reload())?.status()).toBe(404);
});

test('a custom domain says why it failed, and connects once its records are added', async ({ phone, server }) => {
  const domain = createDomainName();
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Website', 'Custom domain');
  await phone.fillFields({ Domain: domain });
  await phone.tapButtons('Continue', 'Check records');
  await expect(phone.getText(/^We can't see this TXT record yet/)).toBeVisible();

  addDnsRecords(server.dns, await getWebsiteByDomain(phone, domain));
  await phone.tapButtons('Check records');

  await expect(phone.getText('Connected')).toBeVisible();
  const response = await server.app.inject({ url: '/', headers: { host: domain } });
  expect(response.body).toContain('Inner West plumbing, on time and tidy.');
});
