import { fastify } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { buildFakeIdToken } from '../../../../dev/fakes/fake-id-token.ts';
import { startJsonServer } from '../../../../dev/testing/start-json-server.ts';
import { createOidcIdentityVerifier } from './oidc-identity-verifier.ts';

const nonce = 'a'.repeat(64);
const keys = await generateKeyPair('RS256');
const issuer = fastify().get('/jwks', async () => ({ keys: [await exportJWK(keys.publicKey)] }));
const jwksUrl = `${await issuer.listen({ host: '127.0.0.1', port: 0 })}/jwks`;
afterAll(() => issuer.close());

const verifier = createOidcIdentityVerifier({
  apple: { jwksUrl, clientIds: ['au.example.app'] },
  google: { jwksUrl, clientIds: ['web-client', 'ios-client'] },
});

function signToken(overrides: JWTPayload, privateKey = keys.privateKey): Promise<string> {
  const exp = Math.floor(Date.now() / 1000) + 600;
  const claims = {
    iss: 'https://accounts.google.com',
    aud: 'ios-client',
    sub: '42',
    nonce,
    exp,
    email: 'sam@example.com',
    email_verified: true,
  };
  return new SignJWT({ ...claims, ...overrides }).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
}

test('a Google token gives its subject and email', async () => {
  const idToken = await signToken({});

  expect(await verifier.verify({ provider: 'google', idToken, nonce })).toEqual({
    subject: '42',
    email: 'sam@example.com',
  });
});

test('an Apple token with email_verified as a string gives its email', async () => {
  const idToken = await signToken({ iss: 'https://appleid.apple.com', aud: 'au.example.app', email_verified: 'true' });

  expect(await verifier.verify({ provider: 'apple', idToken, nonce })).toEqual({
    subject: '42',
    email: 'sam@example.com',
  });
});

test('an unverified email is dropped', async () => {
  const idToken = await signToken({ email_verified: false });

  expect(await verifier.verify({ provider: 'google', idToken, nonce })).toEqual({ subject: '42', email: null });
});

test.each([
  { name: 'another audience', createToken: () => signToken({ aud: 'other-app' }) },
  { name: "the other provider's issuer", createToken: () => signToken({ iss: 'https://appleid.apple.com' }) },
  { name: 'another nonce', createToken: () => signToken({ nonce: 'b'.repeat(64) }) },
  { name: 'no nonce', createToken: () => signToken({ nonce: undefined }) },
  { name: 'a past expiry', createToken: () => signToken({ exp: 1 }) },
  { name: 'an unknown key', createToken: async () => signToken({}, (await generateKeyPair('RS256')).privateKey) },
  { name: 'the fake format', createToken: () => Promise.resolve(buildFakeIdToken('demo', nonce)) },
])('a token with $name is refused', async ({ createToken }) => {
  const idToken = await createToken();

  await expect(verifier.verify({ provider: 'google', idToken, nonce })).rejects.toMatchObject({
    code: 'invalid_identity',
  });
});

test.for([
  { name: 'has status 503', statusCode: 503 },
  { name: 'holds no keys field', statusCode: 200 },
])("a key set response that $name is an outage, not the user's fault", async ({ statusCode }) => {
  const provider = { jwksUrl: (await startJsonServer({}, statusCode)).baseUrl, clientIds: ['ios-client'] };
  const failingVerifier = createOidcIdentityVerifier({ apple: provider, google: provider });

  const verification = failingVerifier.verify({ provider: 'google', idToken: await signToken({}), nonce });

  await expect(verification).rejects.toMatchObject({ code: 'server_unavailable' });
});
