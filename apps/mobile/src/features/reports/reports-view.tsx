import { getReportPeriod, type GstBasis } from '@trade-service/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useState, type ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useShareExpensesCsv } from '../exports/use-share-expenses-csv.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { BasSection } from './bas-section.tsx';
import { CategorySection } from './category-section.tsx';
import { DebtSection } from './debt-section.tsx';
import { JobMarginSection } from './job-margin-section.tsx';
import { PeriodPicker } from './period-picker.tsx';
import { ProfitCard } from './profit-card.tsx';
import { openAccountantExport } from './report-links.ts';
import { getReport } from './report-queries.ts';

const basisOptions: Option<GstBasis>[] = [
  { value: 'cash', label: 'When paid (cash)' },
  { value: 'accrual', label: 'When invoiced (accrual)' },
];

export function ReportsView(): ReactElement {
  const business = useBusiness();
  const today = useToday();
  const [period, setPeriod] = useState(() => getReportPeriod('quarter', today));
  // Choosing a basis here leaves the business's setting as it is.
  const [chosenBasis, setChosenBasis] = useState<GstBasis>();
  const basis = chosenBasis ?? business.gstBasis;
  const query = useFocusedQuery(getReport, { business, period, basis });
  const shareExpensesCsv = useShareExpensesCsv();

  return (
    <ScrollBody refreshControl={useSyncRefreshControl()}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryView query={query}>
        {(report) => (
          <>
            <ProfitCard report={report} onSelectPeriod={setPeriod} />
            <Card>
              <SelectRow label="Count income" options={basisOptions} value={basis} onChange={setChosenBasis} />
            </Card>
            <BasSection report={report} />
            <CategorySection report={report} />
            <DebtSection />
            <JobMarginSection period={report.period} />
            <Section title="Tax time">
              <Card>
                <Row
                  leading={<IconTile icon={FolderArchive} tone="info" />}
                  title="Export for your accountant"
                  subtitle="Spreadsheets, invoices and receipts"
                  lineCount={2}
                  onPress={() => openAccountantExport(period)}
                />
                <Row
                  leading={<IconTile icon={FileSpreadsheet} tone="success" />}
                  title="Expenses spreadsheet"
                  subtitle="A CSV of this period"
                  lineCount={2}
                  onPress={() => shareExpensesCsv.run({ firstDate: period.firstDate, lastDate: period.lastDate })}
                />
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
