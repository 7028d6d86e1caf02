import { expect, test } from 'vitest';
import { slugSchema, suggestSlug } from './slug.ts';

test.for([
  ['O’Brien & Sons Pty Ltd', 'obrien-sons'],
  ['Nguyễn Électrique', 'nguyen-electrique'],
  ['水管工', 'business'],
  [`${'a'.repeat(49)} b`, 'a'.repeat(49)],
] as const)('suggestSlug of %s is %s', ([name, slug]) => {
  expect(suggestSlug(name)).toBe(slug);
});

test('slugSchema converts typed text to a slug', () => {
  expect(slugSchema.parse(' Dave’s Taps / Drains ')).toBe('daves-taps-drains');
});

test.for(['', '../', 'a'.repeat(61)])('slugSchema refuses "%s"', (text) => {
  expect(slugSchema.safeParse(text).success).toBe(false);
});
