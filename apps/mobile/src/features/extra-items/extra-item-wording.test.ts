import type { LineItem } from '@trade-service/domain';
import { createTestContext, insertPoolVisit, issueVisitInvoice, saveVisitItem } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { describeIssuedExtraItem } from './extra-item-wording.ts';

async function issueAndDescribeAcid(editItems?: (items: LineItem[]) => LineItem[]): Promise<string> {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  const { id } = await saveVisitItem(context, jobVisit);
  const invoice = await issueVisitInvoice(context, [jobVisit], editItems);
  return describeIssuedExtraItem(await context.store.get('extraItems', id), invoice);
}

test('a billed extra item names its invoice', async () => {
  expect(await issueAndDescribeAcid()).toBe('On INV-0001');
});

test('an extra item whose line was removed says that it was not charged', async () => {
  expect(await issueAndDescribeAcid((items) => items.slice(0, 1))).toBe('Not charged on INV-0001');
});
