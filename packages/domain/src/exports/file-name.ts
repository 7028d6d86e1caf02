import { deburr } from 'es-toolkit/string';

const MAX_PART_LENGTH = 60;

/** Joins `parts` with dashes into a file name of ASCII letters, digits, dashes and underscores, without an extension. */
export function buildFileName(...parts: string[]): string {
  return parts
    .map((part) =>
      deburr(part).replace(/['’]/g, '').replace(/\W+/g, '-').slice(0, MAX_PART_LENGTH).replace(/^-|-$/g, ''),
    )
    .filter((part) => part !== '')
    .join('-');
}
