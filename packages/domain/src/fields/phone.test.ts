import { expect, test } from 'vitest';
import { formatPhone, mobilePhoneSchema, phoneSchema } from './phone.ts';

test.each([
  ['0491 570 156', '+61491570156'],
  ['+61 491 570 156', '+61491570156'],
  ['(02) 5550 1234', '+61255501234'],
  ['1300 975 707', '+611300975707'],
  ['5550 1234', undefined],
  ['call me', undefined],
])('phoneSchema parses %j to %s', (text, expected) => {
  expect(phoneSchema.safeParse(text).data).toBe(expected);
});

test('mobilePhoneSchema refuses a landline', () => {
  expect(mobilePhoneSchema.safeParse('02 5550 1234').success).toBe(false);
});

test('formatPhone writes an Australian number nationally', () => {
  expect(formatPhone('+61491570006')).toBe('0491 570 006');
});
