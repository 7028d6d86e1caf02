import { DomainError, limits } from '@trade-service/domain';

/**
 * Refuses a parsed body that is within the byte limit, but would overflow the stack of recursive code such as
 * `JSON.stringify`, or fill the heap with one validation issue for each value. No valid request reaches either limit.
 */
export function assertJsonShape(body: unknown): void {
  if (body instanceof Buffer) return;
  let valueCount = 0;
  let values = [body];
  for (let depth = 0; values.length > 0; depth += 1) {
    valueCount += values.length;
    if (depth > limits.requestDepth) {
      throw new DomainError('invalid_input', `The body is nested more than ${limits.requestDepth} levels deep`);
    }
    if (valueCount > limits.requestValueCount) {
      throw new DomainError('invalid_input', `The body has more than ${limits.requestValueCount} values`);
    }
    values = values.flatMap((value): unknown[] => (typeof value === 'object' && value ? Object.values(value) : []));
  }
}
