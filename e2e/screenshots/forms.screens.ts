import { renderGlyph } from '../../dev/scripts/render-glyph.ts';
import { getAttachedPdf } from '../../dev/testing/read-pdf-text.ts';
import { expect, test } from '../support/fixtures.ts';
import { addPhotos, completeForm, drawSignature, makeTemplateDefault } from '../support/form-steps.ts';
import { captureScreen } from './capture.ts';
import { savePdf } from './save-pdf.ts';
import { LATER_CHANGES_WORDING } from '@trade-service/domain';

const LONG_LABEL =
  'Has the temperature and pressure relief valve drain line been checked for blockages along its whole length?';

function renderPhoto(glyph: string, background: string): Promise<Buffer> {
  return renderGlyph(glyph, { size: 900, glyphSize: 420, color: 'white', background });
}

test('the form builder', async ({ phone, page }) => {
  await phone.signInToDemo();
  await makeTemplateDefault(phone, 'Site safety check');
  await phone.tapButtons('Settings', 'Forms');
  await captureScreen(page, 'form-templates');
  await phone.tapButtons('Inspection report');
  await captureScreen(page, 'form-builder');
  await phone.tapButtons('Reorder');
  await captureScreen(page, 'form-builder-reorder');
  await phone.tapButtons('Done', 'Test reading');
  await captureScreen(page, 'form-field');
  await phone.tapButtons('Cancel', 'Preview');
  await captureScreen(page, 'form-preview');
  await phone.tapButtons('Close', 'Cancel', 'New form', 'Save form');
  await captureScreen(page, 'form-builder-invalid');

  await phone.fillFields({ Name: 'Annual hot water, tempering valve and backflow prevention compliance inspection' });
  await phone.tapButtons('Add field');
  await phone.fillFields({ 'Question or label': LONG_LABEL });
  await phone.tapButtons('Save field', 'Preview');
  await captureScreen(page, 'form-long-names');
});

test('no form templates', async ({ phone, page }) => {
  await phone.setUpBusiness();
  await phone.tapButtons('Settings', 'Forms');
  for (const name of ['Completion sign-off', 'Condition report', 'Inspection report', 'Site safety check']) {
    await phone.tapButtons(name, 'Delete form');
    await phone.confirmDialog('Delete');
    await expect(phone.getButton('New form')).toBeVisible();
    await expect(phone.getButton(name)).toBeHidden();
  }
  await captureScreen(page, 'form-templates-empty');
  await page.goto(`${phone.server.url}/forms/unknown?account=${phone.accountName}`);
  await expect(phone.getText('This form was deleted')).toBeVisible();
  await captureScreen(page, 'form-deleted');
});

test("a job's forms", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('More actions');
  await captureScreen(page, 'visit-sheet-forms');
  await phone.pickSheetRow('Open job');
  await phone.getButton('Completion sign-off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-forms');
  await phone.tapButtons('Add form');
  await captureScreen(page, 'job-add-form');
  await phone.pickSheetRow('Condition report');
  await phone.tapButtons('Edit');
  await phone.getButton('Forms').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-editor-forms');
  await phone.tapButtons('Forms');
  await captureScreen(page, 'job-editor-forms-sheet');
});

test('filling in and sending a form', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'Completion sign-off');
  await captureScreen(page, 'form-filler-blank');
  await phone.fillFields({ 'Work carried out': 'Replaced the 250 L unit and the tempering valve.' });
  await page.getByRole('checkbox', { name: 'Work tested' }).click();
  const photos = [
    renderPhoto('heater', '#52708A'),
    renderPhoto('gauge', '#8A6B52'),
    renderPhoto('droplets', '#4F8A7A'),
  ];
  await addPhotos(phone, 'Photos of the finished work', await Promise.all(photos));
  await captureScreen(page, 'form-filler');
  await phone.tapButtons('Complete form');
  await captureScreen(page, 'form-filler-required');
  await phone.chooseOption('Yes');
  await phone.tapButtons('Tap to sign', 'Save signature');
  await captureScreen(page, 'signature-missing');
  await phone.tapButtons('Type a name instead');
  await phone.fillFields({ 'Full name': 'Priya Raman' });
  await captureScreen(page, 'signature-typed');
  await phone.tapButtons('Draw instead');
  await drawSignature(phone);
  await captureScreen(page, 'signature-pad');
  await phone.tapButtons('Save signature');
  await phone.getButton('Remove Client’s signature').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-filler-signed');
  await phone.chooseOption('No');
  await phone.getText(LATER_CHANGES_WORDING).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-changed-after-signing');

  await phone.setOffline(true);
  await completeForm(phone);
  await phone.tapButtons('Share');
  await captureScreen(page, 'form-completed-offline');
  await phone.setOffline(false);
  await phone.tapButtons('Email report');
  await captureScreen(page, 'form-email');
  await phone.fillFields({ To: 'priya at example' });
  await phone.tapButtons('Send');
  await captureScreen(page, 'form-email-invalid');
  await phone.fillFields({ To: 'priya@example.com' });
  await phone.tapButtons('Send');
  await expect(phone.getText(/^Emailed to/)).toBeVisible();
  await captureScreen(page, 'form-completed');
  await savePdf('form-report', getAttachedPdf(server.inbox.messages[0]));
});

test('an every-visit form', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openJob('Pump room check');
  await phone.getButton('All visits of Pump log').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-visit-form');
  await phone.tapButtons('All visits of Pump log');
  await captureScreen(page, 'form-visits');
  await phone.tapButtons('Fri 15 Jan');
  await phone.fillFields({ 'Outlet pressure (kPa)': '452', 'Hours run': '12,80' });
  await expect(phone.getText('1 of 4 answered')).toBeVisible();
  await captureScreen(page, 'form-previous-readings');
  await phone.tapButtons('More');
  await captureScreen(page, 'form-menu');
});
