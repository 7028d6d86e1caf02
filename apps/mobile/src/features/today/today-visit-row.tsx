import { isVisitMovable } from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SwipeActions } from '../../ui/lists/swipe-actions.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { VisitRow } from '../jobs/visit-row.tsx';
import { useProgressActions } from '../jobs/visit-sheet.tsx';

/** An unfinished visit offers its actions on a tap and on a swipe. A finished one opens its job, unless that is a series. */
export function TodayVisitRow({ summary }: { summary: VisitSummary }): ReactElement {
  const { openVisitSheet } = useVisitActions();
  const progressActions = useProgressActions(summary);
  if (!isVisitMovable(summary.visit) && summary.job.scheduleType !== 'recurring')
    return <VisitRow summary={summary} onPress={() => router.push(`/jobs/${summary.job.id}`)} />;
  return (
    <SwipeActions actions={progressActions}>
      <VisitRow summary={summary} onPress={() => openVisitSheet(summary)} />
    </SwipeActions>
  );
}
