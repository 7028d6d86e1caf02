export const DEMO_ACCOUNT = 'demo';

export function buildFakeIdToken(accountName: string, nonce: string): string {
  return `fake:${accountName}:${nonce}`;
}

export function getFakeEmail(accountName: string): string {
  return `${accountName}@example.com`;
}
