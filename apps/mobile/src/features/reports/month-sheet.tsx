import { formatDate, formatMoney, getReportPeriod, type MonthFigures, type ReportPeriod } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { Amount } from './amount.tsx';

interface MonthListProps {
  months: MonthFigures[];
  onSelect: (period: ReportPeriod) => void;
}

export function MonthSheet({ onClose, ...listProps }: MonthListProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Profit by month" onClose={onClose}>
      <MonthList {...listProps} />
    </Sheet>
  );
}

function MonthList({ months, onSelect }: MonthListProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Card>
      {months.map(({ month, income, expenses }) => (
        <Row
          key={month}
          title={formatDate(`${month}-01`, 'monthAndYear')}
          subtitle={`${formatMoney(income)}\u00A0in · ${formatMoney(expenses)}\u00A0out`}
          lineCount={2}
          trailing={<Amount amountCents={income - expenses} />}
          onPress={() => closeSheet(() => onSelect(getReportPeriod('month', `${month}-01`)))}
        />
      ))}
    </Card>
  );
}
