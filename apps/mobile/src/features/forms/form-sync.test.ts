import { randomUUID } from 'node:crypto';
import { getFormEntryId, getJobFormId } from '@trade-service/domain';
import {
  buildContent,
  buildEntryReference,
  buildFormField,
  insertClient,
  insertFormTemplate,
  insertJobWithForm,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { getAttachedPdf, readPdfText } from '../../../../../dev/testing/read-pdf-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { saveFile } from '../../sync/files.ts';
import { listSyncIssues } from '../sync-status/describe-sync-issue.ts';
import { getReportUri, postReportEmail } from './report-commands.ts';

const textField = buildFormField('text', { label: 'Comments' });
const numberField = buildFormField('number');
const photoField = buildFormField('photo');

async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.sync();
}

test('two offline phones that answer different fields fill in one entry', async ({ owner, phone, otherPhone }) => {
  const entry = await owner.write((context) => insertJobWithForm(context, [textField, numberField]));
  await syncPhones(phone, otherPhone);
  await phone.mutate('answerFormField', { entry, fieldId: textField.id, answer: 'Fine' });
  await otherPhone.mutate('answerFormField', { entry, fieldId: numberField.id, answer: 0 });

  await syncPhones(phone, otherPhone, phone);

  expect((await phone.getAllRows()).formEntries).toMatchObject([
    { answers: { [textField.id]: 'Fine', [numberField.id]: 0 } },
  ]);
});

test('two offline phones that add photos to one field keep both', async ({ owner, phone, otherPhone }) => {
  const entry = await owner.write((context) => insertJobWithForm(context, [photoField]));
  await syncPhones(phone, otherPhone);
  const fileIds = [randomUUID(), randomUUID()] as const;
  await phone.mutate('addFormPhoto', { entry, fieldId: photoField.id, fileId: fileIds[0] });
  await otherPhone.mutate('addFormPhoto', { entry, fieldId: photoField.id, fileId: fileIds[1] });

  await syncPhones(phone, otherPhone);

  expect((await owner.store.get('formEntries', getFormEntryId(entry))).answers).toEqual({ [photoField.id]: fileIds });
});

test('a job made offline gains a default that its phone had not received', async ({ owner, phone }) => {
  const clientId = await owner.write(insertClient);
  await phone.sync();
  const template = await owner.write((context) => insertFormTemplate(context, { isDefault: true }));
  const jobId = randomUUID();
  await phone.mutate('createJob', { ...buildContent(clientId), jobId, schedule: null });

  await phone.sync();

  expect((await phone.getAllRows()).jobForms).toMatchObject([{ id: getJobFormId(jobId, template.id) }]);
});

test('an answer made offline survives the deletion of its template', async ({ owner, phone }) => {
  const clientId = await owner.write(insertClient);
  const template = await owner.write((context) =>
    insertFormTemplate(context, { fields: [textField], isDefault: true }),
  );
  await phone.sync();
  const entry = buildEntryReference(template, randomUUID());
  await phone.mutate('createJob', { ...buildContent(clientId), jobId: entry.jobId, schedule: null });
  await phone.mutate('answerFormField', { entry, fieldId: textField.id, answer: 'Kept' });
  await owner.push(owner.buildMutation('deleteFormTemplate', { templateId: template.id }));

  await phone.sync();

  expect((await owner.getAllRows()).formEntries).toMatchObject([
    { fields: [textField], answers: { [textField.id]: 'Kept' } },
  ]);
});

test('an answer to a form that another phone completed is kept under Sync issues', async ({ owner, phone }) => {
  const entry = await owner.write((context) => insertJobWithForm(context, [textField]));
  await phone.sync();
  await phone.mutate('answerFormField', { entry, fieldId: textField.id, answer: 'Too late' });
  await owner.push(owner.buildMutation('completeFormEntry', { entry }));

  await phone.sync();

  expect(await listSyncIssues(phone.account.database.reader, { timezone: 'Australia/Sydney' })).toMatchObject([
    {
      title: 'Form answer not saved',
      entries: [{ label: 'For' }, { label: 'Form', text: 'Checklist' }, { label: 'Comments', text: 'Too late' }],
    },
  ]);
});

test('emailing a report first uploads its answers and photos', async ({ server, owner, phone }) => {
  const entry = await owner.write((context) => insertJobWithForm(context, [photoField]));
  await phone.sync();
  const fileId = await saveFile(phone.account, new Uint8Array(await buildImage().jpeg().toBuffer()));
  await phone.mutate('addFormPhoto', { entry, fieldId: photoField.id, fileId });
  await phone.mutate('completeFormEntry', { entry });
  const completedEntry = await phone.store.get('formEntries', getFormEntryId(entry));
  // Reports the connection without starting the background upload.
  phone.account.sync.status.setState({ isOnline: true });

  const request = { deliveryId: randomUUID(), recipient: 'priya@example.com', shouldAllowMissingFiles: false };
  const outcome = await postReportEmail(phone.account, completedEntry, request);

  expect(outcome.status).toBe('sent');
  expect(await readPdfText(getAttachedPdf(server.inbox.messages[0]))).toContain('Checklist');
});

test('a downloaded report opens offline', async ({ owner, phone }) => {
  const entry = await owner.write((context) => insertJobWithForm(context, [textField]));
  await phone.sync();
  await phone.mutate('completeFormEntry', { entry });
  const completedEntry = await phone.store.get('formEntries', getFormEntryId(entry));
  phone.account.sync.setConditions({ isOnline: true });
  const downloadedUri = await getReportUri(phone.account, completedEntry, false);

  phone.account.sync.setConditions({ isOnline: false });

  expect(await getReportUri(phone.account, completedEntry, false)).toBe(downloadedUri);
});
