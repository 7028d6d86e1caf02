import { formatMoney, joinDetails, sumPortions, type AdjustmentNote } from '@trade-service/domain';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { getPdfUri } from '../documents/document-commands.ts';

export function AdjustmentSection({ notes }: { notes: AdjustmentNote[] }): ReactElement | null {
  const { pdfViewer } = useServices();
  const account = useAccount();
  const [openNote, setOpenNote] = useState<AdjustmentNote | null>(null);
  const openPdf = useAction(async ({ id }: AdjustmentNote, method: 'preview' | 'share') =>
    pdfViewer[method](await getPdfUri(account, { table: 'adjustmentNotes', documentId: id })),
  );
  if (notes.length === 0) return null;

  return (
    <Section title="Adjustment notes">
      <Card>
        {notes.map((note) => (
          <Row
            key={note.id}
            leading={<IconTile icon={FileMinus} tone="warning" />}
            title={`${formatMoney(sumPortions(note.portions).totalCents)} off`}
            subtitle={joinDetails(note.number ?? 'Numbered when it syncs', note.reason)}
            lineCount={2}
            onPress={() => setOpenNote(note)}
          />
        ))}
      </Card>
      {openNote && (
        <ActionSheet
          title="Adjustment note"
          subtitle={`${openNote.number ?? 'It'} is also on the client's invoice page, and attached when you email the invoice again.`}
          actions={[
            { label: 'View PDF', icon: FileText, onPress: () => openPdf.run(openNote, 'preview') },
            { label: 'Share PDF', icon: Share, onPress: () => openPdf.run(openNote, 'share') },
          ]}
          onClose={() => setOpenNote(null)}
        />
      )}
    </Section>
  );
}
