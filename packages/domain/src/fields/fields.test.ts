import { expect, test } from 'vitest';
import { emailSchema } from './email.ts';
import { formatPhone, mobilePhoneSchema, phoneSchema } from './phone.ts';
import { allowBlank, getInitials, shortTextSchema, textSchema } from './text.ts';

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

test('emailSchema refuses a second header line', () => {
  expect(emailSchema.safeParse('sam@example.com\nBcc: other@example.com').success).toBe(false);
});

test('allowBlank parses blank text to null', () => {
  expect(allowBlank(emailSchema).parse('  ')).toBeNull();
});

test('textSchema removes what PostgreSQL cannot store, and keeps emoji', () => {
  expect(textSchema.parse('a\0b\ud83d 🔧')).toBe('ab 🔧');
});

test.each([
  [10_000, true],
  [10_001, false],
])('textSchema with %i characters succeeds: %s', (length, expected) => {
  expect(textSchema.safeParse('x'.repeat(length)).success).toBe(expected);
});

test('shortTextSchema puts pasted lines on one line', () => {
  expect(shortTextSchema.parse('14 Kent St\r\nNewtown')).toBe('14 Kent St Newtown');
});

test.each([
  ['Priya Raman', 'PR'],
  ['王伟', '王'],
  ['(Old) élan & Co', 'OÉ'],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
