import { hash } from 'node:crypto';

/** Returns the content security policy source that allows an inline style or script. */
export function getHashSource(inlineText: string): string {
  return `'sha256-${hash('sha256', inlineText, 'base64')}'`;
}
