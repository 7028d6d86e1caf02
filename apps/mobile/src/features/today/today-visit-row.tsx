import { formatTimeRange, joinDetails } from '@trade-service/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useContactActions } from '../clients/use-contact-actions.ts';
import { useVisitActions } from '../jobs/use-visit-actions.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { VisitRow } from '../jobs/visit-row.tsx';

/** A visit's row. An unfinished visit opens its actions, and a finished one its job. */
export function TodayVisitRow({ summary }: { summary: VisitSummary }): ReactElement {
  const { visit, job, client, location } = summary;
  const { timezone } = useBusiness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startVisit, completeVisit } = useVisitActions();
  const { call, directions } = useContactActions(client, location);
  const openJob = (): void => router.push(`/jobs/${job.id}`);

  return (
    <>
      <VisitRow summary={summary} onPress={visit.state === 'done' ? openJob : () => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={job.title}
          subtitle={joinDetails(client.name, formatTimeRange(visit, timezone))}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            visit.state === 'planned' && { label: 'Start', icon: Play, onPress: () => startVisit(visit.id) },
            { label: 'Complete', icon: Check, onPress: () => completeVisit(visit.id) },
            call,
            directions,
            { label: 'Open job', icon: Wrench, onPress: openJob },
          ]}
        />
      )}
    </>
  );
}
