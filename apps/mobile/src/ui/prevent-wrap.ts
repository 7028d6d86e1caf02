/** Replaces each space with a no-break space. */
export function preventWrap(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

const DATE_OR_TIME_PATTERN = /\d:\d\d [ap]m\b|\b\d\d? (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/g;

/** Replaces the space in each time and short date, such as "9:00 am" and "12 Jan", with a no-break space. */
export function preventDateTimeWrap(text: string): string {
  return text.replace(DATE_OR_TIME_PATTERN, preventWrap);
}
