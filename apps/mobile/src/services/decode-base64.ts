import type { Bytes } from './services.ts';

/** Decodes the base64 that a native module returns. Android's encoder inserts line breaks. */
export function decodeBase64(base64: string): Bytes {
  const binaryText = atob(base64.replaceAll('\n', ''));
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
