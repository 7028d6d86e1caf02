import { expect, test } from 'vitest';
import { preventDateTimeWrap } from './prevent-wrap.ts';

test('preventDateTimeWrap replaces the space in each time, and no other', () => {
  expect(preventDateTimeWrap('From 9:00 am to 12:30 pm, 20 amp')).toBe('From 9:00\u00a0am to 12:30\u00a0pm, 20 amp');
});

test('preventDateTimeWrap replaces the space between a day and its month, and no other', () => {
  expect(preventDateTimeWrap('Tue 12 Jan 2027 at 3 Marlow St')).toBe('Tue 12\u00a0Jan 2027 at 3 Marlow St');
});
