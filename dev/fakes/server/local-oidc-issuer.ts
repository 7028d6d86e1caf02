import { fastify } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export const LOCAL_CLIENT_ID = 'local-client';

export interface LocalOidcIssuer {
  jwksUrl: string;
  /** Returns a signed ID token with Google's claims. */
  createIdToken: (subject: string, nonce: string) => Promise<string>;
  close: () => Promise<void>;
}

/** Starts a server on loopback that publishes the key of the tokens that it signs, for the real verifier. */
export async function startLocalOidcIssuer(): Promise<LocalOidcIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const app = fastify().get('/jwks', async () => ({ keys: [await exportJWK(publicKey)] }));
  return {
    jwksUrl: `${await app.listen({ host: '127.0.0.1', port: 0 })}/jwks`,
    createIdToken: (subject, nonce) =>
      new SignJWT({ sub: subject, nonce, iss: 'https://accounts.google.com', aud: LOCAL_CLIENT_ID })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('10m')
        .sign(privateKey),
    close: () => app.close(),
  };
}
