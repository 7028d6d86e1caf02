import { randomUUID } from 'node:crypto';
import {
  addFormPhoto,
  answerFormField,
  completeFormEntry,
  getFormEntryId,
  type FormField,
  type SingleAnswer,
} from '@trade-service/domain';
import { buildFormField, insertJobWithForm, TEST_NOW } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { buildPhotos } from '../../../../../dev/testing/build-photos.ts';
import { getAttachedPdf, readPdfText } from '../../../../../dev/testing/read-pdf-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { uploadPhoto } from '../../../../../dev/testing/test-website.ts';

type AnsweredField = [FormField, SingleAnswer | string[] | null];

/** Returns the API path of a completed entry. */
function insertReport(owner: TestOwner, answeredFields: AnsweredField[], name = 'Backflow test'): Promise<string> {
  return owner.write(async (context) => {
    const fields = answeredFields.map(([field]) => field);
    const entry = await insertJobWithForm(context, fields, name);
    for (const [{ id: fieldId }, answer] of answeredFields) {
      if (!Array.isArray(answer)) await answerFormField(context, { entry, fieldId, answer });
      else for (const fileId of answer) await addFormPhoto(context, { entry, fieldId, fileId });
    }
    await completeFormEntry(context, { entry });
    return `/api/formEntries/${getFormEntryId(entry)}`;
  });
}

async function downloadPdf(owner: TestOwner, path: string): Promise<Buffer> {
  return Buffer.from(await (await owner.request('GET', path)).arrayBuffer());
}

function postEmail(owner: TestOwner, path: string, deliveryId = randomUUID()): Promise<Response> {
  const body = { deliveryId, recipient: 'agent@example.com', shouldAllowMissingFiles: false };
  return owner.request('POST', `${path}/email`, body);
}

function countImages(pdf: Buffer): number {
  return pdf.toString('latin1').split('/Subtype /Image').length - 1;
}

const passedField: AnsweredField = [buildFormField('yes_no', { label: 'Passed?' }), true];

test('a report lists each field with its answer, in order', async ({ owner }) => {
  const path = await insertReport(owner, [
    [buildFormField('number', { label: 'Pressure' }), 0],
    [buildFormField('yes_no', { label: 'Leaks?' }), false],
    [buildFormField('checkbox', { label: 'Flushed' }), null],
    [buildFormField('text', { label: 'Tenant' }), 'Nguyễn 王'],
    [buildFormField('photo', { label: 'Photos' }), []],
  ]);

  const text = await readPdfText(await downloadPdf(owner, `${path}/pdf`));

  expect(text).toMatch(/Backflow test.*Priya Raman.*12 Jan 2027, 9:00 am/);
  expect(text).toMatch(/Pressure 0 Leaks\? No Flushed Not ticked Tenant Nguyễn ?王 Photos Not answered/);
});

test('a report shows a signature and its time', async ({ owner }) => {
  const fileId = await uploadPhoto(owner, await buildImage(600, 300).png().toBuffer());
  const path = await insertReport(owner, [[buildFormField('signature'), { fileId, signedAt: TEST_NOW }]]);

  const pdf = await downloadPdf(owner, `${path}/pdf`);

  expect(countImages(pdf)).toBe(1);
  expect(await readPdfText(pdf)).toContain('Signed 12 Jan 2027, 9:00 am');
});

test('a report says that an answer was changed after the signature', async ({ owner }) => {
  const fileId = await uploadPhoto(owner, await buildImage(600, 300).png().toBuffer());
  const [answerField, signatureField] = [buildFormField('yes_no'), buildFormField('signature')];
  const entryId = await owner.write(async (context) => {
    const entry = await insertJobWithForm(context, [answerField, signatureField]);
    await answerFormField(context, { entry, fieldId: answerField.id, answer: false });
    await answerFormField(context, { entry, fieldId: signatureField.id, answer: { fileId, signedAt: TEST_NOW } });
    await answerFormField(context, { entry, fieldId: answerField.id, answer: true });
    await completeFormEntry(context, { entry });
    return getFormEntryId(entry);
  });

  const text = await readPdfText(await downloadPdf(owner, `/api/formEntries/${entryId}/pdf`));

  expect(text).toContain('9:00 am Answers above were changed after signing.');
});

test('a report embeds a WebP photo', async ({ owner }) => {
  const fileId = await uploadPhoto(owner, await buildImage().webp().toBuffer());
  const path = await insertReport(owner, [[buildFormField('photo'), [fileId]]]);

  expect(countImages(await downloadPdf(owner, `${path}/pdf`))).toBe(1);
});

test('a report holds 30 full-size photos in under 5 MB', { timeout: 120_000 }, async ({ owner }) => {
  const photos = await buildPhotos(30);
  const fileIds = await Promise.all(photos.map((photo) => uploadPhoto(owner, photo)));
  const path = await insertReport(owner, [[buildFormField('photo'), fileIds]]);

  const pdf = await downloadPdf(owner, `${path}/pdf`);

  expect(Buffer.concat(photos).length).toBeGreaterThan(15_000_000);
  expect(countImages(pdf)).toBe(30);
  expect(pdf.length).toBeLessThan(5_000_000);
});

test('an answer of 10,000 characters continues over pages to its end', async ({ owner }) => {
  const path = await insertReport(owner, [[buildFormField('text'), `${'word '.repeat(1999)}FINAL`]]);

  const text = await readPdfText(await downloadPdf(owner, `${path}/pdf`));

  expect(text.match(/word|FINAL/g)).toHaveLength(2000);
});

test('an entry that is not completed has no report', async ({ owner }) => {
  const field = buildFormField('text');
  const entry = await owner.write((context) => insertJobWithForm(context, [field]));
  await owner.write((context) => answerFormField(context, { entry, fieldId: field.id, answer: 'Draft' }));

  const response = await owner.request('GET', `/api/formEntries/${getFormEntryId(entry)}/pdf`);

  expect(await response.json()).toMatchObject({ code: 'form_not_completed' });
});

test('an email is refused, with no delivery recorded, while a photo is not uploaded', async ({ owner }) => {
  const path = await insertReport(owner, [[buildFormField('photo'), [randomUUID()]]]);

  const response = await postEmail(owner, path);

  expect(await response.json()).toMatchObject({ code: 'form_files_missing' });
  expect((await owner.getAllRows()).deliveries).toEqual([]);
});

test("another business's file counts as missing", async ({ owner, otherOwner }) => {
  const fileId = await uploadPhoto(otherOwner, await buildImage().png().toBuffer());
  const path = await insertReport(owner, [[buildFormField('photo'), [fileId]]]);

  const pdf = await downloadPdf(owner, `${path}/pdf?shouldAllowMissingFiles=true`);

  expect(countImages(pdf)).toBe(0);
  expect(await readPdfText(pdf)).toContain('Picture not available');
});

test('an email carries the report', async ({ server, owner }) => {
  const path = await insertReport(owner, [passedField]);

  await postEmail(owner, path);

  const [message] = server.inbox.messages;
  expect(message).toMatchObject({ to: 'agent@example.com', attachments: [{ filename: 'Backflow-test.pdf' }] });
  expect(await readPdfText(getAttachedPdf(message))).toContain('Passed? Yes');
});

test("a form's name stays text in the email", async ({ server, owner }) => {
  await postEmail(owner, await insertReport(owner, [passedField], '<img src=x>'));

  expect(server.inbox.messages[0]?.html).toContain('&#60;img src&#61;x&#62;');
});

test('repeating a delivery id sends one email', async ({ server, owner }) => {
  const path = await insertReport(owner, [passedField]);
  const deliveryId = randomUUID();
  await postEmail(owner, path, deliveryId);

  const response = await postEmail(owner, path, deliveryId);

  expect(await response.json()).toEqual({ status: 'sent', failureCode: null });
  expect(server.inbox.messages).toHaveLength(1);
});

test('a report counts as the 1,000th email of the day', async ({ server, owner }) => {
  const path = await insertReport(owner, [passedField]);
  const earlierDelivery = {
    businessId: owner.businessId,
    version: 1,
    documentTable: 'quotes',
    documentId: randomUUID(),
    purpose: 'document',
    channel: 'email',
    recipient: 'priya@example.com',
    status: 'sent',
    createdAt: TEST_NOW,
  } as const;
  const earlierDeliveries = range(999).map(() => ({ ...earlierDelivery, id: randomUUID() }));
  await server.dependencies.database.insertInto('deliveries').values(earlierDeliveries).execute();

  const responses = [await postEmail(owner, path), await postEmail(owner, path)];

  expect(await Promise.all(responses.map((response) => response.json()))).toMatchObject([
    { status: 'sent' },
    { code: 'email_limit_reached' },
  ]);
});
