import { formatDate, formatMoney, joinDetails, type Expense } from '@trade-service/domain';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { useCloseSheet } from '../../ui/overlays/sheet.tsx';

interface ReceiptChoicesProps {
  expenses: Expense[];
  linkedId: string | undefined;
  /** Receives null to remove the link. */
  onChoose: (expenseId: string | null) => void;
}

/** The content of the sheet that links a material to an expense. */
export function ReceiptChoices({ expenses, linkedId, onChoose }: ReceiptChoicesProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Card>
      {expenses.map(({ id, supplier, amountCents, date }) => (
        <Row
          key={id}
          title={supplier}
          subtitle={joinDetails(formatMoney(amountCents), formatDate(date, 'day'))}
          trailing={id === linkedId ? <Icon glyph={Check} color="primary" /> : null}
          onPress={() => closeSheet(() => onChoose(id))}
        />
      ))}
      {linkedId !== undefined && (
        <LinkRow label="Remove the link" icon={Unlink} onPress={() => closeSheet(() => onChoose(null))} />
      )}
    </Card>
  );
}
