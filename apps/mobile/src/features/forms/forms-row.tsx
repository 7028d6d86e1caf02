import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';

/** The row of Settings that opens the form builder. */
export function FormsRow(): ReactElement {
  return (
    <Row
      leading={<IconTile icon={ClipboardList} tone="success" />}
      title="Forms"
      subtitle="Checklists, reports and sign-offs"
      lineCount={2}
      onPress={() => router.push('/settings/forms')}
    />
  );
}
