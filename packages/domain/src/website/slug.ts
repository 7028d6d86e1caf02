import { deburr } from 'es-toolkit/string';
import { z } from 'zod';

/** Leaves room within `slugSchema`'s limit for a numeric suffix. */
const MAX_SUGGESTED_LENGTH = 50;

/** Accepts a slug as people type it, so "Harbour Plumbing" parses to `harbour-plumbing`. */
export const slugSchema = z
  .string()
  .overwrite(slugifyText)
  .min(1, 'Enter an address, using letters and numbers.')
  .max(60, 'Keep the address to 60 characters.');

export function suggestSlug(businessName: string): string {
  const slug = slugifyText(businessName.replace(/\bpty\.? ltd\b/gi, ''));
  return slug.slice(0, MAX_SUGGESTED_LENGTH).replace(/-$/, '') || 'business';
}

export function slugifyText(text: string): string {
  const words = deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[a-z\d]+/g);
  return words?.join('-') ?? '';
}
