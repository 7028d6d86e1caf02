import type { SignInRequest } from '@trade-service/domain';

export interface Identity {
  subject: string;
  email: string | null;
}

export interface IdentityVerifier {
  /** Throws `invalid_identity` unless the provider issued `idToken` to this app, for `nonce`. */
  verify(request: SignInRequest): Promise<Identity>;
}
