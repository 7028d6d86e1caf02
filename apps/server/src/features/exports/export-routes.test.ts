import { archiveEstimateSchema } from '@trade-service/domain';
import {
  insertAdjustmentNote,
  insertExpense,
  insertIssuedInvoice,
  insertPaymentFor,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { downloadArchive, EVERYTHING_QUERY, JANUARY_QUERY } from '../../../../../dev/testing/download-archive.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { uploadPhoto } from '../../../../../dev/testing/test-website.ts';

test.for([JANUARY_QUERY, EVERYTHING_QUERY])(
  "%s holds nothing of another business's",
  async (query, { owner, otherOwner }) => {
    const receiptFileId = await uploadPhoto(owner, await buildImage().jpeg().toBuffer());
    await owner.write(async (context) => {
      await insertExpense(context, { receiptFileId });
      const invoice = await insertIssuedInvoice(context);
      await insertPaymentFor(context, invoice, 100);
      await insertAdjustmentNote(context, invoice, 100);
    });

    const archive = await downloadArchive(otherOwner, query);

    expect(archive.paths.filter((path) => !path.endsWith('.csv'))).toEqual([]);
    const ownIds = Object.values(await otherOwner.getAllRows()).flatMap((rows) => rows.map(({ id }) => id));
    expect(archive.paths.flatMap(archive.readCsv).filter(({ id }) => !ownIds.includes(String(id)))).toEqual([]);
  },
);

test("the estimate is within a tenth of the archive's size", async ({ owner }) => {
  await owner.write(async (context) => {
    for (let count = 0; count < 3; count += 1) await insertIssuedInvoice(context);
  });
  const request = Object.fromEntries(new URLSearchParams(JANUARY_QUERY));

  const response = await owner.request('POST', '/api/exports/estimate', request);

  const { estimatedByteCount } = archiveEstimateSchema.parse(await response.json());
  const { length } = await (await owner.request('GET', `/api/exports/archive?${JANUARY_QUERY}`)).bytes();
  expect(Math.abs(estimatedByteCount - length)).toBeLessThan(length / 10);
});

test('a sixth archive within a minute is refused', async ({ owner }) => {
  for (let count = 0; count < 5; count += 1) await downloadArchive(owner, JANUARY_QUERY);

  expect((await owner.request('GET', `/api/exports/archive?${JANUARY_QUERY}`)).status).toBe(429);
});
