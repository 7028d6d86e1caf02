import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseConfiguration } from './configuration.ts';

const exampleEnvironment = parseEnv(await readFile(new URL('../../../.env.example', import.meta.url), 'utf8'));
const environment = { ...exampleEnvironment, TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32), GOOGLE_CLIENT_IDS: 'web, ios' };

test('.env.example has no default secret', () => {
  expect(() => parseConfiguration(exampleEnvironment)).toThrow(/Not set\s+→ at TOKEN_ENCRYPTION_KEY/);
});

test('a missing variable is named', () => {
  expect(() => parseConfiguration({ ...environment, SMTP_URL: undefined })).toThrow(/at SMTP_URL/);
});

test('a provider whose variables are all empty is unconfigured', () => {
  expect(parseConfiguration(environment)).toMatchObject({ stripe: null, twilio: null });
});

test('a provider with only some of its variables is an error', () => {
  expect(() => parseConfiguration({ ...environment, TWILIO_ACCOUNT_SID: 'AC1' })).toThrow(/at TWILIO_AUTH_TOKEN/);
});

test('a trusted proxy must be an address or a range', () => {
  expect(() => parseConfiguration({ ...environment, TRUSTED_PROXIES: '10.0.0.0/8, all' })).toThrow(
    /at TRUSTED_PROXIES\[1\]/,
  );
});
