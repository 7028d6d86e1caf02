import type { Dependencies } from '../../dependencies.ts';

/** Keeps the refresh token that deleting the account revokes. A failure is only logged, so that sign-in still works. */
export async function storeAppleToken(
  { appleTokenClient, database, tokenCipher, logger }: Dependencies,
  user: { id: string; subject: string },
  authorizationCode: string,
): Promise<void> {
  if (!appleTokenClient) return;
  try {
    const { subject, refreshToken } = await appleTokenClient.exchangeCode(authorizationCode);
    if (subject !== user.subject) throw new Error('authorizationCode was issued for another subject than idToken');
    const appleTokenCiphertext = await tokenCipher.encrypt(refreshToken);
    await database.updateTable('users').set({ appleTokenCiphertext }).where('id', '=', user.id).execute();
  } catch (error) {
    logger.warn({ err: error, userId: user.id }, 'Apple authorization code not exchanged');
  }
}
