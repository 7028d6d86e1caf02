/** Replaces each space with a no-break space. */
export function preventWrap(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
