import { router } from 'expo-router';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import type { ReactElement } from 'react';
import type { LocalReader } from '../../database/local-schema.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { findXeroSummary } from './xero-queries.ts';

export interface XeroAttention {
  title: string;
  subtitle: string;
}

/** Returns what Needs you says about Xero, or null if it needs nothing. */
export async function findXeroAttention(reader: LocalReader): Promise<XeroAttention | null> {
  const summary = await findXeroSummary(reader);
  if (summary?.connection.status === 'expired') return { title: 'Reconnect Xero', subtitle: 'Syncing has stopped' };
  if (summary?.connection.status === 'setup')
    return { title: 'Finish setting up Xero', subtitle: 'Nothing is syncing yet' };
  if (!summary?.problemCount) return null;
  return {
    title: `Check ${formatCount(summary.problemCount, 'record')} for Xero`,
    subtitle: 'See what to do in the sync log',
  };
}

export function XeroAttentionRow({ attention }: { attention: XeroAttention }): ReactElement {
  return (
    <Row
      {...attention}
      leading={<IconTile icon={BookOpenCheck} tone="warning" />}
      onPress={() => router.push('/settings/xero')}
    />
  );
}
