import { uniq } from 'es-toolkit/array';
import { formatCount } from '../../ui/format-count.ts';

const MAX_NAME_COUNT = 3;

export interface BookingResult {
  clientName: string;
  /** Why the message was not sent, as whole sentences in the user's words. Null if it was sent. */
  failure: string | null;
}

/** Describes a batch of booking messages briefly enough for a toast, giving each distinct failure once. */
export function describeBookingResults(results: BookingResult[]): string {
  const failedResults = results.filter(({ failure }) => failure !== null);
  const sentText = `${formatCount(results.length - failedResults.length, 'message')} sent`;
  if (failedResults.length === 0) return sentText;

  const failureText = uniq(failedResults.map(({ failure }) => failure)).join(' ');
  if (failedResults.length === results.length) return failureText;
  return `${sentText}. ${formatNames(failedResults.map(({ clientName }) => clientName))}: ${failureText}`;
}

/** Formats names as "Ana, Ben, Cara and 2 more". */
export function formatNames(names: string[]): string {
  const distinctNames = uniq(names);
  const hiddenCount = distinctNames.length - MAX_NAME_COUNT;
  const listedText = distinctNames.slice(0, MAX_NAME_COUNT).join(', ');
  return hiddenCount > 0 ? `${listedText} and ${hiddenCount} more` : listedText;
}
