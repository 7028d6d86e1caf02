import type { Expense } from '@trade-service/domain';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { isUploadQueued } from '../../sync/files.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { ReceiptField } from './receipt-field.tsx';
import { ReceiptPreview } from './receipt-preview.tsx';

/** Above this amount, the ATO requires a tax invoice to claim the GST. */
const TAX_INVOICE_THRESHOLD_CENTS = 8250;

/** A saved expense's receipt, or the buttons that add one. */
export function ReceiptSection({ expense }: { expense: Expense }): ReactElement {
  const { mutate } = useAccount();
  const { gstRegistered } = useBusiness();
  const attachReceipt = useConcurrentAction((receiptFileId: string | null) =>
    mutate('updateExpense', { expenseId: expense.id, changes: { receiptFileId } }),
  );
  const { receiptFileId, amountCents, gstCents } = expense;

  if (receiptFileId !== null) {
    return (
      <Section title="Receipt" trailing={<UploadBadge fileId={receiptFileId} />}>
        <ReceiptPreview fileId={receiptFileId} height={360} />
      </Section>
    );
  }
  const needsTaxInvoice = gstRegistered && gstCents > 0 && amountCents > TAX_INVOICE_THRESHOLD_CENTS;
  return (
    <Section title="Receipt">
      <Card>
        <Row
          leading={<IconTile icon={Receipt} tone="warning" />}
          title="No receipt yet"
          subtitle={
            needsTaxInvoice
              ? 'You need a tax invoice to claim the GST on a purchase over $82.50.'
              : 'Add it now, and it will be here at tax time.'
          }
          lineCount={0}
        />
      </Card>
      <ReceiptField fileId={null} destination={{ kind: 'expense', expenseId: expense.id }} onChange={attachReceipt} />
    </Section>
  );
}

function UploadBadge({ fileId }: { fileId: string }): ReactElement | null {
  const query = useLiveQuery(isUploadQueued, { fileId });
  return query.status === 'success' && query.data ? <Badge label="Waiting to upload" tone="warning" /> : null;
}
