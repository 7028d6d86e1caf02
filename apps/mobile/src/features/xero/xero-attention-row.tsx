import { router } from 'expo-router';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import type { XeroAttention } from './xero-attention.ts';

export function XeroAttentionRow({ attention }: { attention: XeroAttention }): ReactElement {
  return (
    <Row
      {...attention}
      leading={<IconTile icon={BookOpenCheck} tone="warning" />}
      onPress={() => router.push('/settings/xero')}
    />
  );
}
