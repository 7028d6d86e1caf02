import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { buildItem, TEST_NOW } from '../testing/builders.ts';
import { getSavedItemFields, getSavedLine } from './saved-item.ts';

test.each([
  { savedMode: 'exclusive', taxMode: 'inclusive', gstCode: 'GST', gstRegistered: true, expected: 6600 },
  { savedMode: 'inclusive', taxMode: 'exclusive', gstCode: 'GST', gstRegistered: true, expected: 5455 },
  { savedMode: 'inclusive', taxMode: 'inclusive', gstCode: 'GST', gstRegistered: true, expected: 6000 },
  { savedMode: 'exclusive', taxMode: 'inclusive', gstCode: 'FREE', gstRegistered: true, expected: 6000 },
  { savedMode: 'exclusive', taxMode: 'inclusive', gstCode: 'GST', gstRegistered: false, expected: 6000 },
] as const)(
  '6000 cents saved $savedMode as $gstCode is $expected in $taxMode mode (gstRegistered $gstRegistered)',
  ({ savedMode, gstCode, expected, ...pricing }) => {
    const fields = getSavedItemFields(buildItem({ unitPriceCents: 6000, gstCode }), savedMode);

    const line = getSavedLine({ ...fields, id: createId(), useCount: 0, createdAt: TEST_NOW }, pricing);

    expect(line.unitPriceCents).toBe(expected);
  },
);
