import {
  formatAnswer,
  formatDate,
  formatTime,
  getLocalDate,
  joinDetails,
  listMissingFields,
  type FormEntry,
  type FormField,
  type FormTemplate,
} from '@trade-service/domain';
import { formatCount } from '../../ui/format-count.ts';

/** Matches a text of more than 120 characters, and captures the first 120. */
const EXCESS_TEXT_PATTERN = /^([\s\S]{120})[\s\S]+$/u;

export function describeTemplate({ fields, isEveryVisit }: FormTemplate): string {
  return joinDetails(formatCount(fields.length, 'field'), isEveryVisit && 'Every visit');
}

export function describeProgress(entry: FormEntry, today: string, timezone: string): string {
  if (entry.completedAt !== null) {
    const date = getLocalDate(entry.completedAt, timezone);
    return `Completed ${date === today ? formatTime(entry.completedAt, timezone) : formatRecentDate(date, today)}`;
  }
  const missingCount = listMissingFields(entry).length;
  if (missingCount > 0) return `${formatCount(missingCount, 'required field')} to go`;
  return hasAnswers(entry) ? 'Ready to complete' : 'Not started';
}

/** Returns the day of an entry's visit, or null if it is for the whole job. */
export function describeVisit({ visitStartAt }: FormEntry, today: string, timezone: string): string | null {
  if (visitStartAt === null) return null;
  const date = getLocalDate(visitStartAt, timezone);
  return date === today ? 'Today' : formatRecentDate(date, today);
}

/** Returns "Previous: 7.4 (5 Jan), 7.2 (29 Dec)": each reading of a number field, and the latest of a text or yes/no. */
export function describePreviousAnswers(
  field: FormField,
  previousEntries: FormEntry[],
  timezone: string,
): string | null {
  if (!['number', 'text', 'yes_no'].includes(field.type)) return null;
  const descriptions = previousEntries.flatMap(({ answers, visitStartAt }) => {
    const answer = answers[field.id];
    if (answer === undefined || visitStartAt === null) return [];
    const text = formatAnswer(field, answer).replace(EXCESS_TEXT_PATTERN, '$1…');
    return `${text} (${formatDate(getLocalDate(visitStartAt, timezone), 'short')})`;
  });
  if (descriptions.length === 0) return null;
  return `Previous: ${field.type === 'number' ? descriptions.join(', ') : descriptions[0]}`;
}

/** Returns a text such as "pH: 7.4" for each number field that has an answer. */
export function listReadings({ fields, answers }: FormEntry): string[] {
  const readingFields = fields.filter(({ id, type }) => type === 'number' && answers[id] !== undefined);
  return readingFields.map((field) => `${field.label}: ${formatAnswer(field, answers[field.id])}`);
}

export function hasAnswers({ answers }: FormEntry): boolean {
  return Object.keys(answers).length > 0;
}

function formatRecentDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full');
}
