import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';

/** The row in Settings. */
export function ExportRow(): ReactElement {
  return (
    <Row
      leading={<IconTile icon={Download} />}
      title="Export"
      subtitle="Keep a copy of everything"
      onPress={() => router.push('/settings/export')}
    />
  );
}
