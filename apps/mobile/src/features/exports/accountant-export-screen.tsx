import { buildFileName, formatReportPeriod, type ReportPeriod } from '@trade-service/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { PeriodPicker } from '../reports/period-picker.tsx';
import { useRoutePeriod } from '../reports/report-links.ts';
import { ArchiveSummary } from './archive-summary.tsx';
import { ExportFooter } from './export-footer.tsx';
import { countPeriodRecords, type PeriodCounts } from './export-queries.ts';
import { useArchiveExport } from './use-archive-export.ts';

export function AccountantExportScreen(): ReactElement {
  const { name, timezone } = useBusiness();
  const [period, setPeriod] = useState(useRoutePeriod());
  const query = useLiveQuery(countPeriodRecords, { range: period, timezone });
  const archive = useArchiveExport(
    { scope: 'accountant', firstDate: period.firstDate, lastDate: period.lastDate },
    buildFileName(name, formatReportPeriod(period)),
  );

  function changePeriod(nextPeriod: ReportPeriod): void {
    archive.resetExport();
    setPeriod(nextPeriod);
  }

  return (
    <Screen header={<BackHeader title="Tax time" />} footer={<ExportFooter label="Export ZIP" archive={archive} />}>
      <ScrollBody>
        <ArchiveSummary title="For your accountant" message="One ZIP file to email, or save to your cloud drive." />
        <PeriodPicker period={period} onChange={changePeriod} />
        <QueryView query={query}>{(counts) => <ContentsCard counts={counts} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function ContentsCard({ counts }: { counts: PeriodCounts }): ReactElement {
  return (
    <Card>
      <Row
        leading={<IconTile icon={FileText} tone="info" />}
        title={formatCount(counts.invoiceCount, 'invoice')}
        subtitle="Spreadsheet and PDFs"
      />
      <Row
        leading={<IconTile icon={Banknote} tone="success" />}
        title={formatCount(counts.paymentCount, 'payment')}
        subtitle="Spreadsheet"
      />
      <Row
        leading={<IconTile icon={FileMinus} />}
        title={formatCount(counts.adjustmentNoteCount, 'adjustment note')}
        subtitle="Spreadsheet and PDFs"
      />
      <Row
        leading={<IconTile icon={Receipt} tone="warning" />}
        title={formatCount(counts.expenseCount, 'expense')}
        subtitle={
          counts.receiptCount > 0 ? `Spreadsheet and ${formatCount(counts.receiptCount, 'receipt')}` : 'Spreadsheet'
        }
        lineCount={2}
      />
    </Card>
  );
}
