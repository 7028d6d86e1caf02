/** Replaces the space in each time, such as "9:00 am", with a no-break space. */
export function preventTimeWrap(text: string): string {
  return text.replace(/(\d:\d\d) ([ap]m)\b/g, '$1\u00a0$2');
}
