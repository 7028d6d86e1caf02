import { z } from 'zod';
import { limits } from '../limits.ts';

// PostgreSQL cannot store NUL or an unpaired surrogate; pasted text sometimes holds them.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Free text of any number of lines. May be empty. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim())
  .max(limits.textLength, 'Keep this to 10,000 characters.');

/** A name, title or label on one line. May be empty. */
export const shortTextSchema = textSchema
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .max(limits.nameLength, 'Keep this to 200 characters.');

/** Makes a text field optional: blank text and null both parse to null. */
export function allowBlank(schema: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+(?:and\s+)?/i).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
