import type { ErrorCode } from './error-wording.ts';

/** An expected refusal. Code branches on `code`; `message` is for programmers. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof DomainError ? error.code : 'internal_error';
}
