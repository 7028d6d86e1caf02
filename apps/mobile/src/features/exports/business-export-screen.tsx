import { buildFileName } from '@trade-service/domain';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ArchiveSummary } from './archive-summary.tsx';
import { ExportFooter } from './export-footer.tsx';
import { useArchiveExport } from './use-archive-export.ts';

export function BusinessExportScreen(): ReactElement {
  const archive = useArchiveExport({ scope: 'everything' }, buildFileName(useBusiness().name, 'export', useToday()));
  return (
    <Screen
      header={<BackHeader title="Export" />}
      footer={<ExportFooter label="Export everything" archive={archive} />}
    >
      <ScrollBody>
        <ArchiveSummary
          title="Your whole business, in one ZIP"
          message="Yours to keep, with or without a subscription. It can be large, so use Wi-Fi."
        />
        <Card>
          <Row
            leading={<IconTile icon={FileSpreadsheet} tone="success" />}
            title="Spreadsheets"
            subtitle="Clients, jobs, money and all the rest"
            lineCount={2}
          />
          <Row
            leading={<IconTile icon={FileText} tone="info" />}
            title="PDFs"
            subtitle="Quotes, invoices and adjustment notes"
            lineCount={2}
          />
          <Row
            leading={<IconTile icon={Images} tone="warning" />}
            title="Pictures"
            subtitle="Receipts, job photos and signatures"
            lineCount={2}
          />
        </Card>
        <Section title="Only need your tax records?">
          <Card>
            <Row
              leading={<IconTile icon={Calculator} />}
              title="Export for your accountant"
              subtitle="One month, quarter or year"
              lineCount={2}
              onPress={() => router.push('/reports/export')}
            />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
