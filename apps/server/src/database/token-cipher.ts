import { CompactEncrypt, compactDecrypt } from 'jose';

/** Encrypts providers' tokens for storage, so that a copy of the database does not reveal them. */
export interface TokenCipher {
  encrypt(token: string): Promise<string>;
  decrypt(ciphertext: string): Promise<string>;
}

/** `key` has 32 bytes. */
export function createTokenCipher(key: Uint8Array): TokenCipher {
  return {
    encrypt: (token) =>
      new CompactEncrypt(Buffer.from(token)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key),
    decrypt: async (ciphertext) => new TextDecoder().decode((await compactDecrypt(ciphertext, key)).plaintext),
  };
}
