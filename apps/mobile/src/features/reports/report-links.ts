import { dateSchema, getReportPeriod, reportUnits, type ReportPeriod } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useToday } from '../../sync/account-context.ts';
import type { FigureSelection } from './report-queries.ts';

export function openFigure({ period, basis, figure, category }: FigureSelection): void {
  const params = { ...toPeriodParams(period), basis, figure, ...(category && { category }) };
  router.push({ pathname: '/reports/figure', params });
}

export function openJobMargins(period: ReportPeriod): void {
  router.push({ pathname: '/reports/jobs', params: toPeriodParams(period) });
}

export function openAccountantExport(period: ReportPeriod): void {
  router.push({ pathname: '/reports/export', params: toPeriodParams(period) });
}

/** Returns the period in the route, which defaults to this financial year. */
export function useRoutePeriod(): ReportPeriod {
  const { unit, date } = useLocalSearchParams<{ unit?: string; date?: string }>();
  const today = useToday();
  return getReportPeriod(reportUnits.find((option) => option === unit) ?? 'year', dateSchema.catch(today).parse(date));
}

function toPeriodParams({ unit, firstDate }: ReportPeriod): Record<string, string> {
  return { unit, date: firstDate };
}
