import type { IdentityVerifier } from '../../../apps/server/src/services/identity-verifier.ts';
import { buildFakeIdToken, getFakeEmail } from '../fake-id-token.ts';
import { DomainError } from '@trade-service/domain';

/** Accepts the tokens of the fake sign-in, for any account name. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verify({ idToken, nonce }) {
    const accountName = idToken.split(':')[1] ?? '';
    if (idToken !== buildFakeIdToken(accountName, nonce)) {
      return Promise.reject(new DomainError('invalid_identity', 'idToken is not a fake token for this nonce'));
    }
    return Promise.resolve({ subject: accountName, email: getFakeEmail(accountName) });
  },
};
