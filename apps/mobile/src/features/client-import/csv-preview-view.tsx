import { MAX_IMPORT_BATCH_SIZE, type CsvPreview } from '@trade-service/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { EditorHeader, goBack } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { postImportBatch } from './csv-commands.ts';
import { listPreviewSections, type PreviewSection } from './csv-preview-sections.ts';
import { ImportFooter } from './import-footer.tsx';
import { MatchedColumns } from './matched-columns.tsx';
import { useClientImport } from './use-client-import.ts';

interface CsvPreviewViewProps {
  fileName: string;
  preview: CsvPreview;
  onChangeFile: () => void;
}

export function CsvPreviewView({ fileName, preview, onChangeFile }: CsvPreviewViewProps): ReactElement {
  const account = useAccount();
  const [sections] = useState(() => listPreviewSections(preview));
  const [section, setSection] = useState<PreviewSection | undefined>(sections[0]);
  const [shouldImportSimilar, setShouldImportSimilar] = useState(false);
  const clientImport = useClientImport({
    batchSize: MAX_IMPORT_BATCH_SIZE,
    saveBatch: (clients) => postImportBatch(account, clients),
  });
  const { newClients, similarClients, columns } = preview;
  const clients = shouldImportSimilar ? [...newClients, ...similarClients.map(({ client }) => client)] : newClients;

  const header = (
    <>
      <Card>
        <Row
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title={fileName}
          subtitle={newClients.length > 0 ? formatCount(newClients.length, 'new client') : 'Nobody new to add'}
          lineCount={2}
          trailing={
            !clientImport.isRunning && <TextButton label="Change" accessibleName="Change file" onPress={onChangeFile} />
          }
        />
        <MatchedColumns columns={columns} />
        {similarClients.length > 0 && (
          <SwitchRow
            label={`Add ${formatCount(similarClients.length, 'possible duplicate')}`}
            hint="Same phone, email or name as a client"
            value={shouldImportSimilar}
            onChange={setShouldImportSimilar}
          />
        )}
      </Card>
      <Chips
        label="Rows"
        options={sections.map((value) => ({ value, label: value.label }))}
        value={section}
        onChange={setSection}
      />
    </>
  );
  const footer =
    clients.length > 0 ? (
      <ImportFooter
        clientImport={clientImport}
        clientCount={clients.length}
        onPress={() => clientImport.run(clients)}
      />
    ) : (
      <Button label="Done" variant="secondary" onPress={goBack} />
    );

  return (
    <Screen header={<EditorHeader title="Import clients" />} footer={footer}>
      <CardList
        query={{ status: 'success', data: section?.rows ?? [] }}
        getKey={({ key }) => key}
        renderRow={({ getDescription }) => {
          const { title, subtitle, badge } = getDescription();
          return <Row title={title} subtitle={subtitle} lineCount={0} trailing={badge && <Badge {...badge} />} />;
        }}
        header={header}
      />
    </Screen>
  );
}
