import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ExpenseList } from '../expenses/expense-list.tsx';
import { ReportsView } from '../reports/reports-view.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { InvoiceList } from './invoice-list.tsx';

const sectionOptions = [
  { value: 'invoices', label: 'Invoices' },
  { value: 'expenses', label: 'Expenses' },
  { value: 'reports', label: 'Reports' },
] as const;

export function MoneyScreen(): ReactElement {
  // The section is in the route, so that other screens can open one. A `status` filters invoices, and implies them.
  const params = useLocalSearchParams<{ section?: string; status?: string }>();
  const requestedSection = params.status ? 'invoices' : params.section;
  const section = sectionOptions.find(({ value }) => value === requestedSection)?.value ?? 'invoices';

  return (
    <TabScreen
      title="Money"
      toolbar={
        <SegmentedControl
          label="Money"
          options={sectionOptions}
          value={section}
          onChange={(value) => router.setParams({ section: value, status: undefined })}
        />
      }
    >
      {section === 'invoices' && <InvoiceList />}
      {section === 'expenses' && <ExpenseList />}
      {section === 'reports' && <ReportsView />}
    </TabScreen>
  );
}
