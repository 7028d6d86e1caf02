import { expect, test } from './support/fixtures.ts';
import { writeRecords } from './support/write-records.ts';
import { insertIssuedInvoice } from '@trade-service/domain/testing';

test.beforeEach(({ phone }) => phone.setUpBusiness());

test('Getting started leads through its four steps, and then disappears', async ({ phone }) => {
  await phone.tapButtons('Add your first client');
  await phone.fillFields({ Name: 'Sam Lee', Email: 'sam@example.com' });
  await phone.tapButtons('Save client');
  await expect(phone.getText('First client added')).toBeVisible();

  await phone.tapButtons('Send your first quote');
  await phone.addItem({ description: 'Install fan', price: '180' });
  await phone.sendDocument('Email');
  await phone.tapButtons('Back', 'Add your bank details');
  await phone.fillFields({ BSB: '062-000', 'Account number': '12345678' });
  await phone.tapButtons('Save');
  await expect(phone.getText('1 step to go')).toBeVisible();

  await phone.tapButtons('Publish your website', 'Electrical', 'Publish');
  await expect(phone.getText('Live')).toBeVisible();
  await phone.tapButtons('Back');

  await expect(phone.getText('No visits today')).toBeVisible();
  await expect(phone.getText('Getting started')).toBeHidden();
});

test('Getting started drops the quote step for a business that invoices without quoting', async ({ phone }) => {
  await expect(phone.getButton('Send your first quote')).toBeVisible();

  await writeRecords(phone, (context) => insertIssuedInvoice(context));

  await expect(phone.getText('2 steps to go')).toBeVisible();
  await expect(phone.getButton('Send your first quote')).toBeHidden();
});

test('Getting started that was hidden offline stays hidden after a restart', async ({ phone, page }) => {
  await page.route('**/api/**', (route) => route.abort());
  await phone.tapButtons('Hide Getting started');
  await expect(phone.getText('Getting started is hidden')).toBeVisible();

  await phone.reloadApp();

  await expect(phone.getText('1 change will sync')).toBeVisible();
  await expect(phone.getText('No visits today')).toBeVisible();
  await expect(phone.getText('Getting started')).toBeHidden();
});
