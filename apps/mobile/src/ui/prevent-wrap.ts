const TIME = String.raw`\d:\d\d [ap]m`;
const WEEKDAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)';
const DAY_AND_MONTH = String.raw`\d\d? (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)`;
const DATE_OR_TIME_PATTERN = new RegExp(
  String.raw`(?:${TIME}|\b${WEEKDAY} ${DAY_AND_MONTH}|\b${DAY_AND_MONTH}(?: \d{4})?)\b`,
  'g',
);

/** Puts no-break spaces in each time and date, such as "9:00 am", "Tue 12 Jan" and "12 Jan 2027". */
export function preventDateTimeWrap(text: string): string {
  return text.replace(DATE_OR_TIME_PATTERN, (match) => match.replaceAll(' ', '\u00a0'));
}
