import { expect, test } from 'vitest';
import { emailSchema } from './email.ts';

test('emailSchema refuses a second header line', () => {
  expect(emailSchema.safeParse('sam@example.com\nBcc: other@example.com').success).toBe(false);
});
