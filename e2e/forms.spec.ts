import { extractImages } from 'unpdf';
import { buildImage } from '../dev/testing/build-image.ts';
import { getAttachedPdf, readPdfText } from '../dev/testing/read-pdf-text.ts';
import { expect, test } from './support/fixtures.ts';
import { addPhotos, completeForm, drawSignature, makeTemplateDefault } from './support/form-steps.ts';

test('acceptance check 8: a default checklist is attached to a new job', async ({ phone }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Forms', 'New form');
  await phone.fillFields({ Name: 'Pre-start checklist' });
  await phone.tapElement(phone.getLabelled('Default for new jobs'));
  await phone.tapButtons('Add field');
  await phone.fillFields({ 'Question or label': 'Power isolated' });
  await phone.tapElement(phone.getLabelled('Required'));
  await phone.tapButtons('Save field', 'Save form', 'Back', 'Back');

  await phone.startRecord('Job');
  await phone.fillFields({ Name: 'Ana Silva' });
  await phone.tapButtons('Save client');
  await phone.fillFields({ Title: 'Ceiling fan' });
  await phone.tapButtons('Save job');

  await expect(phone.getButton('Pre-start checklist')).toContainText('1 required field to go');
});

test("a client's acceptance makes a job with the default form", async ({ phone }) => {
  await phone.signInToDemo();
  await makeTemplateDefault(phone, 'Condition report');
  await phone.tapButtons('Send quote to Sam O’Brien');
  await phone.sendDocument('Email');

  await (await phone.openLatestLink()).getByRole('button', { name: 'Accept quote' }).click();

  await expect(phone.getText('Accepted')).toBeVisible();
  await phone.tapButtons('Back');
  await phone.openJob('Ensuite rough-in');
  await expect(phone.getButton('Condition report')).toBeVisible();
});

test("the job editor changes a job's forms", async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'Edit', 'Forms');

  await phone.tapElement(phone.getLabelled('Completion sign-off'));
  await phone.tapElement(phone.getLabelled('Inspection report'));
  await phone.pickSheetRow('Done');
  await phone.tapButtons('Save job');

  await expect(phone.getButton('Inspection report')).toBeVisible();
  await expect(phone.getButton('Completion sign-off')).toBeHidden();
});

test('a form filled in offline is emailed with its photo and signature', async ({ phone, server }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await phone.tapButtons('Hot water replacement', 'Add form');
  await phone.pickSheetRow('Inspection report');
  await phone.tapButtons('Inspection report');
  await phone.fillFields({ 'What was inspected': 'Relief valve', 'Test reading': '0' });
  await phone.chooseOption('No');
  await addPhotos(phone, 'Photos', [await buildImage(400, 300).jpeg().toBuffer()]);
  await phone.tapButtons('Tap to sign');
  await drawSignature(phone);
  await phone.tapButtons('Save signature');
  await completeForm(phone);

  await phone.setOffline(false);
  await phone.tapButtons('Email report', 'Send');

  await expect(phone.getText(/^Emailed to priya/)).toBeVisible();
  const pdf = getAttachedPdf(server.inbox.messages[0]);
  expect(await readPdfText(pdf)).toMatch(/Relief valve.*Test reading 0 Did it pass\? No.*Signed 12 Jan 2027/);
  const [photo, signature] = (await extractImages(new Uint8Array(pdf), 1)).slice(-2);
  expect(photo).toMatchObject({ width: 400, height: 300 });
  const darkSampleCount = signature?.data.filter((sample) => sample < 100).length;
  expect(darkSampleCount).toBeGreaterThan(1000);
  expect(darkSampleCount).toBeLessThan(30_000);
});

test('changing an answer withdraws the Undo of a removed signature', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'Completion sign-off', 'Tap to sign');
  await drawSignature(phone);
  await phone.tapButtons('Save signature', 'Remove Client’s signature');
  await expect(phone.getButton('Undo')).toBeVisible();

  await phone.chooseOption('No');

  // Not retried, because the offer would also time out by itself.
  expect(await phone.getButton('Undo').isVisible()).toBe(false);
});

test('text typed just before leaving is saved', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'Completion sign-off');

  await phone.fillFields({ 'Work carried out': 'Replaced the unit' });
  await phone.tapButtons('Back');
  await expect(phone.getButton('Add form')).toBeVisible();
  await phone.reloadApp();
  await phone.tapButtons('Completion sign-off');

  await expect(phone.getLabelled('Work carried out')).toHaveValue('Replaced the unit');
});

test('an every-visit form shows the previous readings', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.openJob('Pump room check');

  await phone.tapButtons('Pump log');

  await expect(phone.getText('Required · Previous: 465 (8 Jan), 480 (1 Jan)')).toBeVisible();
});

test('removing an answered form asks first and deletes its answers', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'Completion sign-off');
  await phone.chooseOption('Yes');

  await phone.tapButtons('More');
  await phone.pickSheetRow('Remove from job');
  await phone.confirmDialog('Delete');

  await expect(phone.getButton('Site safety check')).toBeVisible();
  await expect(phone.getButton('Completion sign-off')).toBeHidden();
});
