import {
  expenseCategoryLabels,
  formatReportPeriod,
  getReportPeriod,
  shiftReportPeriod,
  type ExpenseCategory,
} from '@trade-service/domain';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useShareExpensesCsv } from '../exports/use-share-expenses-csv.ts';

/** Asks for a period, and shares its expenses as a CSV file. */
export function ExportExpensesButton({ category }: { category: ExpenseCategory | undefined }): ReactElement {
  const today = useToday();
  const shareCsv = useShareExpensesCsv();
  const [isOpen, setIsOpen] = useState(false);

  const [quarter, year] = [getReportPeriod('quarter', today), getReportPeriod('year', today)];
  const periodsByLabel = {
    'This quarter': quarter,
    'Last quarter': shiftReportPeriod(quarter, -1),
    'This financial year': year,
    'Last financial year': shiftReportPeriod(year, -1),
  };
  const periodActions = Object.entries(periodsByLabel).map(([label, period]) => ({
    label,
    subtitle: formatReportPeriod(period),
    icon: CalendarRange,
    onPress: () => shareCsv.run({ firstDate: period.firstDate, lastDate: period.lastDate, category }),
  }));

  return (
    <>
      <Button label="Export" variant="onBrand" isBusy={shareCsv.isRunning} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Export expenses"
          subtitle={`${category ? `${expenseCategoryLabels[category]} only` : 'Every category'}, as a CSV spreadsheet`}
          actions={[
            ...periodActions,
            { label: 'All dates', icon: FileSpreadsheet, onPress: () => shareCsv.run({ category }) },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
