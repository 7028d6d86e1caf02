import { expect, test } from 'vitest';
import { parseConfiguration } from './configuration.ts';

test('parseConfiguration names a missing variable', () => {
  expect(() => parseConfiguration({ ...process.env, SMTP_URL: undefined })).toThrow(/at SMTP_URL/);
});
