import { DomainError, type IdentityProvider } from '@trade-service/domain';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { IdentityVerifier } from '../services/identity-verifier.ts';

export type OidcOptions = Record<IdentityProvider, { jwksUrl: string; clientIds: string[] }>;

const issuers: Record<IdentityProvider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

/** jose's codes for a key set request that timed out, had another status than 200, or returned no key set. */
const KEY_SET_FAILURE_CODES = [errors.JWKSTimeout.code, errors.JOSEError.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createOidcIdentityVerifier(options: OidcOptions): IdentityVerifier {
  const keySets = {
    apple: createRemoteJWKSet(new URL(options.apple.jwksUrl)),
    google: createRemoteJWKSet(new URL(options.google.jwksUrl)),
  };

  return {
    async verify({ provider, idToken, nonce }) {
      const { payload } = await jwtVerify(idToken, keySets[provider], {
        issuer: issuers[provider],
        audience: options[provider].clientIds,
        algorithms: ['RS256', 'ES256'],
        requiredClaims: ['exp'],
      }).catch((error: unknown) => {
        if (!(error instanceof errors.JOSEError) || KEY_SET_FAILURE_CODES.includes(error.code)) {
          const message = `The key set of ${provider} could not be loaded: ${String(error)}`;
          throw new DomainError('server_unavailable', message, { cause: error });
        }
        throw new DomainError('invalid_identity', `idToken failed verification: ${error.message}`);
      });

      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== nonce) throw new DomainError('invalid_identity', 'idToken was not issued for this nonce');
      return { subject: claims.sub, email: claims.email_verified ? (claims.email ?? null) : null };
    },
  };
}
