/** Sign in with Apple's token endpoints. Apple requires an app to revoke the user's token when it deletes their account. */
export interface AppleTokenClient {
  /** Exchanges a single-use authorization code. `subject` is the user that the code was issued for. */
  exchangeCode(code: string): Promise<{ subject: string; refreshToken: string }>;
  /** Idempotent. */
  revokeToken(refreshToken: string): Promise<void>;
}
