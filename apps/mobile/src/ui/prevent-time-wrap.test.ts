import { expect, test } from 'vitest';
import { preventTimeWrap } from './prevent-time-wrap.ts';

test('preventTimeWrap replaces the space in each time, and no other', () => {
  expect(preventTimeWrap('From 9:00 am to 12:30 pm, 20 amp')).toBe('From 9:00\u00a0am to 12:30\u00a0pm, 20 amp');
});
