import { dateSchema } from '../time/time-schemas.ts';
import { getUniqueValue } from './get-unique-value.ts';

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = `(?<month>${MONTH_PREFIXES.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?<year>20\\d\\d|\\d\\d)';

/** Numeric dates are day first, as in Australia. */
const DATE_PATTERNS = [
  `${DAY}(?<separator>[/.-])(?<month>\\d{1,2})\\k<separator>${YEAR}`,
  '(?<year>20\\d\\d)[/-](?<month>\\d\\d)[/-](?<day>\\d\\d)',
  `${DAY}[ /-]?${MONTH_NAME},?[ /-]?${YEAR}`,
  `${MONTH_NAME} ${DAY},? (?<year>20\\d\\d)`,
].map((source) => new RegExp(`(?:^|[^\\w/.-])${source}(?![\\w/:-]|\\.\\d)`, 'gi'));

const OTHER_DATE_LABEL =
  /\b(due|exp\w*|valid|until|till|ends?|before|by|returns?|warranty|deliver\w*|order\w*|period|next)\b/i;
const PURCHASE_DATE_LABEL = /\b(date|dated|issued)\b/i;

interface LabelledDate {
  label: string;
  date: string;
}

/** Returns the date of purchase, ignoring dates that are labelled as something else. */
export function findReceiptDate(lines: string[]): string | undefined {
  const candidates = lines
    .flatMap((_line, index) => listDates(lines, index))
    .filter(({ label }) => !OTHER_DATE_LABEL.test(label));
  const labelledCandidates = candidates.filter(({ label }) => PURCHASE_DATE_LABEL.test(label));
  return getUniqueValue((labelledCandidates.length > 0 ? labelledCandidates : candidates).map(({ date }) => date));
}

function listDates(lines: string[], index: number): LabelledDate[] {
  const line = lines[index] ?? '';
  return DATE_PATTERNS.flatMap((pattern) => [...line.matchAll(pattern)]).flatMap((match) => {
    const date = toIsoDate(match.groups ?? {});
    if (date === null) return [];
    // The label starts after any earlier date on the line.
    const label = line.slice(0, match.index).replace(/.*\d[/. -](20)?\d\d\b/, '');
    return [{ date, label: match.index === 0 ? getLabelAbove(lines, index) : label }];
  });
}

/** Returns '' below two labels, where the text is in columns and the nearer label belongs to a later date. */
function getLabelAbove(lines: string[], index: number): string {
  const isDateLabel = (line = ''): boolean =>
    !/\d/.test(line) && (PURCHASE_DATE_LABEL.test(line) || OTHER_DATE_LABEL.test(line));
  return isDateLabel(lines[index - 1]) && !isDateLabel(lines[index - 2]) ? (lines[index - 1] ?? '') : '';
}

function toIsoDate({ day = '', month = '', year = '' }: Record<string, string>): string | null {
  const monthNumber = /\d/.test(month) ? month : String(MONTH_PREFIXES.indexOf(month.toLowerCase()) + 1);
  const date = `20${year.slice(-2)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}
