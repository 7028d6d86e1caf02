import { formatMoney } from '@trade-service/domain';
import { expect } from 'vitest';
import { readClientOutput } from '../../../../dev/testing/read-client-output.ts';
import {
  createSampleBusiness,
  SAMPLE_EXPENSE_CENTS,
  SAMPLE_UNIT_COST_CENTS,
} from '../../../../dev/testing/sample-business.ts';
import { test } from '../../../../dev/testing/server-test.ts';

test('no page, PDF, calendar file or message shows a cost, a margin or a private note', async ({ server, owner }) => {
  const business = await createSampleBusiness(owner, { publicText: 'Forclient', privateText: 'Forowner' });
  const costs = [SAMPLE_UNIT_COST_CENTS, SAMPLE_EXPENSE_CENTS].map((cents) => formatMoney(cents).replace('$', ''));
  // In a stylesheet, `margin` is followed by a colon or a dash.
  const privatePattern = new RegExp(
    `Forowner|unitCost|\\b[Mm]argin\\b(?![:-])|\\b(${costs.join('|').replaceAll('.', '\\.')})\\b`,
  );

  const outputs = (await readClientOutput(server, business)).filter(
    ({ contentType }) => !contentType.includes('image'),
  );

  expect(outputs.filter(({ text }) => privatePattern.test(text)).map(({ source }) => source)).toEqual([]);
  expect(
    new Set(outputs.filter(({ text }) => text.includes('Forclient')).map(({ contentType }) => contentType)),
  ).toEqual(new Set(['text/html', 'text/plain', 'text/calendar', 'application/pdf']));
});
