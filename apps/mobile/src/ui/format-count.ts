/** Formats "1 change" or "3,000 changes". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-AU')} ${noun}${count === 1 ? '' : 's'}`;
}
