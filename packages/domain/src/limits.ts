export const limits = {
  amountCents: 1_000_000_000,
  quantity: 1_000_000,
  lineCount: 500,
  textLength: 10_000,
  nameLength: 200,
  mutationBytes: 1_000_000,
  requestBytes: 2_000_000,
  requestDepth: 32,
  requestValueCount: 200_000,
  pushMutationCount: 100,
  imageBytes: 10_000_000,
  imagePixels: 50_000_000,
  imageEdgePixels: 1600,
  dailyUploadCount: 2000,
  dailyUploadBytes: 1_000_000_000,
  /** How long the server keeps an uploaded file that no row refers to. */
  unusedFileDays: 90,
  dailyMessageCount: { sms: 200, email: 1000 },
} as const;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
