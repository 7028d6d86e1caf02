import {
  expenseCategoryLabels,
  expenseCategorySchema,
  figureNames,
  formatReportPeriod,
  getEntryCents,
  joinDetails,
  sumFigure,
  type FigureName,
} from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { EntryRow } from './entry-row.tsx';
import { useRoutePeriod } from './report-links.ts';
import { listFigureEntries } from './report-queries.ts';
import { basisLabels, basLabels, figureLabels } from './report-wording.ts';
import { TotalCard } from './total-card.tsx';

const gstTreatments: Partial<Record<FigureName, string>> = {
  income: 'Ex GST',
  expenses: 'Ex GST',
  profit: 'Ex GST',
  sales: 'Inc GST',
  netGst: '1A less 1B',
};

/** Lists the records behind one figure of a report. */
export function FigureScreen(): ReactElement {
  const business = useBusiness();
  const period = useRoutePeriod();
  const params = useLocalSearchParams<{ figure?: string; basis?: string; category?: string }>();
  const figure = figureNames.find((name) => name === params.figure) ?? 'profit';
  const basis = params.basis === 'cash' || params.basis === 'accrual' ? params.basis : business.gstBasis;
  const category = expenseCategorySchema.safeParse(params.category).data;
  const query = useFocusedQuery(listFigureEntries, { business, period, basis, figure, category });
  const entries = query.status === 'success' ? query.data : null;
  const title = category ? expenseCategoryLabels[category] : figureLabels[figure];

  return (
    <Screen header={<BackHeader title={title} />}>
      <CardList
        query={query}
        getKey={({ key }) => key}
        renderRow={(entry) => <EntryRow entry={entry} amountCents={getEntryCents(entry, figure)} />}
        header={
          <TotalCard
            label={joinDetails(basLabels[figure], formatReportPeriod(period))}
            amountCents={entries && sumFigure(entries, figure)}
            detail={joinDetails(
              entries && formatCount(entries.length, 'record'),
              business.gstRegistered && gstTreatments[figure],
              basisLabels[basis],
            )}
          />
        }
        emptyState={
          <EmptyState icon={ChartColumn} title="Nothing in this period" message="Go back to choose another period." />
        }
      />
    </Screen>
  );
}
