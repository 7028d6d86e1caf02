import BookUser from 'lucide-react-native/icons/book-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';

export function ImportButton(): ReactElement {
  const { openClientImport } = useCreateRecord();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label="Import" accessibleName="Import clients" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Import clients"
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: 'From your contacts',
              subtitle: 'Pick people from this phone',
              icon: BookUser,
              onPress: () => openClientImport('contacts'),
            },
            {
              label: 'From a CSV file',
              subtitle: 'A spreadsheet, or an export from another app',
              icon: FileSpreadsheet,
              onPress: () => openClientImport('csv'),
            },
          ]}
        />
      )}
    </>
  );
}
