import { parseMoney } from '@trade-service/domain';
import { z } from 'zod';

/** Converts a field's text with `parse`, and shows `message` when that returns null. */
export function createParsedTextSchema(
  parse: (text: string) => number | null,
  message: string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) context.addIssue({ code: 'custom', message });
    return value ?? z.NEVER;
  });
}

export const moneyTextSchema = createParsedTextSchema(parseMoney, 'Enter an amount like 120.50, up to $10,000,000.');
