import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY, rowSchemas, runMutation, tableNames } from '@trade-service/domain';
import {
  buildExpenseInput,
  buildFormField,
  insertIssuedInvoice,
  insertJobWithForm,
  insertVisit,
} from '@trade-service/domain/testing';
import { uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { z } from 'zod';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { test, type TestServer } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { publishSite, uploadPhoto, writeDraft } from '../../../../../dev/testing/test-website.ts';
import { deleteUnusedFiles, enqueueFileDeletions } from './delete-unused-files.ts';
import { readLogo } from './images.ts';

const uploadImage = async (owner: TestOwner): Promise<string> =>
  uploadPhoto(owner, await buildImage().png().toBuffer());

const listPaths = ({ server, businessId }: TestOwner): Promise<string[]> =>
  server.dependencies.fileStorage.list(businessId);

/** Runs the task once after each of the intervals. */
async function runTaskAfterDays(server: TestServer, { businessId }: TestOwner, ...dayCounts: number[]): Promise<void> {
  for (const dayCount of dayCounts) {
    server.time.now = addMinutes(server.time.now, dayCount * MINUTES_PER_DAY);
    await deleteUnusedFiles(server.dependencies, { businessId });
  }
}

function setLogo(owner: TestOwner, logoFileId: string | null): Promise<void> {
  return owner.write((context) => runMutation(context, 'updateBusiness', { changes: { logoFileId } }));
}

const referenceWriters: Record<string, (owner: TestOwner, fileId: string) => Promise<unknown>> = {
  'the logo': setLogo,
  "an issued invoice's logo": async (owner, fileId) => {
    await setLogo(owner, fileId);
    await owner.write(insertIssuedInvoice);
    await setLogo(owner, null);
  },
  'a receipt': (owner, receiptFileId) =>
    owner.write((context) => runMutation(context, 'createExpense', buildExpenseInput({ receiptFileId }))),
  'a job photo': (owner, fileId) =>
    owner.write(async (context) => {
      const { jobId } = await insertVisit(context);
      await runMutation(context, 'createJobPhoto', { jobPhotoId: randomUUID(), jobId, fileId });
    }),
  "a form's photo": (owner, fileId) =>
    owner.write(async (context) => {
      const field = buildFormField('photo');
      const entry = await insertJobWithForm(context, [field]);
      await runMutation(context, 'addFormPhoto', { entry, fieldId: field.id, fileId });
    }),
  "a form's signature": (owner, fileId) =>
    owner.write(async (context) => {
      const field = buildFormField('signature');
      const entry = await insertJobWithForm(context, [field]);
      const answer = { fileId, signedAt: context.createdAt };
      await runMutation(context, 'answerFormField', { entry, fieldId: field.id, answer });
    }),
  "the website's draft": (owner, fileId) => writeDraft(owner, { photoFileIds: [fileId] }),
  'the published website alone': async (owner, fileId) => {
    await publishSite(owner, { photoFileIds: [fileId] });
    await writeDraft(owner, { photoFileIds: [] });
  },
};

test.for(Object.entries(referenceWriters))('the file of %s is kept', async ([, writeReference], { server, owner }) => {
  const fileId = await uploadImage(owner);
  await writeReference(owner, fileId);

  await runTaskAfterDays(server, owner, 0, 365);

  expect(await listPaths(owner)).toContain(`images/${fileId}`);
});

test('the cases above cover every field of a row that holds a file id', () => {
  const fields = tableNames.flatMap((table) => {
    const schemaText = JSON.stringify(z.toJSONSchema(rowSchemas[table], { io: 'input', unrepresentable: 'any' }));
    return uniq(schemaText.match(/\w*fileIds?\b/gi) ?? []).map((field) => `${table}.${field}`);
  });

  expect(fields.toSorted()).toEqual([
    'businesses.logoFileId',
    'expenses.receiptFileId',
    'formEntries.fileId',
    'invoices.logoFileId',
    'jobPhotos.fileId',
    'websites.photoFileIds',
  ]);
});

test('an unused file is kept for 89 days', async ({ server, owner }) => {
  const fileId = await uploadImage(owner);

  await runTaskAfterDays(server, owner, 0, 89);

  expect(await listPaths(owner)).toEqual([`images/${fileId}`]);
});

test('an unused file is deleted after 90 days, with its resized copies', async ({ server, owner }) => {
  const fileId = await uploadImage(owner);
  await readLogo(server.dependencies.fileStorage, owner.businessId, fileId);
  await publishSite(owner, { photoFileIds: [fileId] });
  await publishSite(owner, { photoFileIds: [] });
  const pathsBefore = await listPaths(owner);

  await runTaskAfterDays(server, owner, 0, 89, 1);

  expect([pathsBefore.length, await listPaths(owner)]).toEqual([3, []]);
});

test('the 90 days start again after a file is used', async ({ server, owner }) => {
  const fileId = await uploadImage(owner);
  await runTaskAfterDays(server, owner, 0);
  await setLogo(owner, fileId);
  await runTaskAfterDays(server, owner, 7);
  await setLogo(owner, null);

  await runTaskAfterDays(server, owner, 7, 89);

  expect(await listPaths(owner)).toEqual([`images/${fileId}`]);
});

test("a PDF is kept, even under an unused image's id", async ({ server, owner }) => {
  const pdfPath = `invoices/${await uploadImage(owner)}.pdf`;
  await server.dependencies.fileStorage.write(owner.businessId, pdfPath, Buffer.from('%PDF'));

  await runTaskAfterDays(server, owner, 0, 90);

  expect(await listPaths(owner)).toEqual([pdfPath]);
});

test("the weekly schedule deletes a business's expired file", async ({ server, owner }) => {
  await uploadImage(owner);
  await runTaskAfterDays(server, owner, 0);
  server.time.now = addMinutes(server.time.now, 90 * MINUTES_PER_DAY);

  await enqueueFileDeletions(server.dependencies);

  await expect.poll(() => listPaths(owner)).toEqual([]);
});
