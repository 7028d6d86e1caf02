import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useWebsite } from './use-website.ts';
import { getWebsiteBadge } from './website-wording.ts';

/** The row in Settings. */
export function WebsiteRow(): ReactElement {
  const query = useWebsite();
  const website = query.status === 'success' ? query.data : null;
  return (
    <Row
      leading={<IconTile icon={Globe} tone="success" />}
      title="Website"
      subtitle={website ? getWebsiteBadge(website).label : 'Get found, and take enquiries'}
      lineCount={2}
      onPress={() => router.push('/settings/website')}
    />
  );
}
