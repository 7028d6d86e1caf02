import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleTokenClient } from '../services/apple-token-client.ts';

export interface AppleOptions {
  baseUrl: string;
  /** The app's bundle id. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export function createAppleTokenClient(options: AppleOptions): AppleTokenClient {
  return {
    async exchangeCode(code) {
      const text = await postForm(options, '/auth/token', { code, grant_type: 'authorization_code' });
      const tokens = tokenResponseSchema.parse(JSON.parse(text));
      // This ID token came straight from Apple over TLS, so its signature needs no check.
      return { subject: z.string().parse(decodeJwt(tokens.id_token).sub), refreshToken: tokens.refresh_token };
    },

    async revokeToken(token) {
      await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

/** Returns the response's body. */
async function postForm(options: AppleOptions, path: string, fields: Record<string, string>): Promise<string> {
  const credentials = { client_id: options.clientId, client_secret: await signClientSecret(options) };
  const response = await fetch(new URL(path, options.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({ ...credentials, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`Apple's ${path} returned status ${response.status}: ${text.slice(0, 200)}`);
  return text;
}

function signClientSecret({ clientId, teamId, keyId, privateKey }: AppleOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(CLIENT_SECRET_AUDIENCE)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}
