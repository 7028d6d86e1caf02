import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { checkCsvFile, type CsvCheck } from './csv-commands.ts';
import { CsvPreviewView } from './csv-preview-view.tsx';

export function CsvImportScreen(): ReactElement {
  const { filePicker } = useServices();
  const account = useAccount();
  const [check, setCheck] = useState<CsvCheck | null>(null);
  const chooseFile = useAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    setCheck(null);
    setCheck(await checkCsvFile(account, file));
  });

  if (check && 'preview' in check) return <CsvPreviewView {...check} onChangeFile={chooseFile.run} />;
  return (
    <Screen
      header={<EditorHeader title="Import clients" />}
      footer={
        <Button
          label={check ? 'Choose another file' : 'Choose a file'}
          isBusy={chooseFile.isRunning}
          onPress={chooseFile.run}
        />
      }
    >
      <ScrollBody>
        <ConnectionNotice />
        {check ? (
          <EmptyState icon={FileX} title={`We can't import ${check.fileName}`} message={check.refusalWording} />
        ) : (
          <Introduction />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Introduction(): ReactElement {
  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring your client list"
        message="Choose a CSV file. You'll see what's in it before anything is added."
      />
      <Card>
        <Row
          title="From another app"
          subtitle="Export your clients or contacts as CSV from ServiceM8, Jobber, Xero, MYOB, Google or Outlook."
          lineCount={0}
        />
        <Row
          title="From a spreadsheet"
          subtitle="Use headings such as Name, Phone, Email and Address, and save it as CSV."
          lineCount={0}
        />
      </Card>
    </>
  );
}
