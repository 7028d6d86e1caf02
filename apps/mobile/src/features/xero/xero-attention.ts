import type { LocalReader } from '../../database/local-schema.ts';
import { formatCount } from '../../ui/format-count.ts';
import { findXeroSummary } from './xero-queries.ts';

export interface XeroAttention {
  title: string;
  subtitle: string;
}

/** Returns what Needs you says about Xero, or null if it needs nothing. */
export async function findXeroAttention(reader: LocalReader): Promise<XeroAttention | null> {
  const summary = await findXeroSummary(reader);
  if (!summary) return null;
  const { connection, problemCount } = summary;
  if (connection.status === 'expired') return { title: 'Reconnect Xero', subtitle: 'Syncing has stopped' };
  if (connection.status === 'setup') return { title: 'Finish setting up Xero', subtitle: 'Nothing is syncing yet' };
  if (problemCount === 0) return null;
  return { title: `Check ${formatCount(problemCount, 'record')} for Xero`, subtitle: 'See what to do' };
}
