import { formatDate, formatTime, getLocalDate, joinDetails } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { xor } from 'es-toolkit/array';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { BackHeader, goBack } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { CheckboxRow } from '../../ui/lists/checkbox-row.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { completeVisits, reopenVisits } from './complete-visits.ts';
import { listUnfinishedVisits } from './unfinished-visit-queries.ts';

/** Bounds the work of one tap for an owner who has not completed a visit in months. */
const MAX_VISIT_COUNT = 100;

/** Lists the past visits that were not completed, and completes the ticked ones together. */
export function UnfinishedVisitsScreen(): ReactElement {
  const { timezone } = useBusiness();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const completeChecked = useCompleteVisits();
  // Each completion changes the visits, so the list would be read again once for each of its rows.
  const query = useLiveQuery(
    listUnfinishedVisits,
    { today: useToday(), timezone, limit: MAX_VISIT_COUNT },
    { isSuspended: completeChecked.isRunning },
  );
  const summaries = query.status === 'success' ? query.data : [];
  const checkedSummaries = summaries.filter(({ visit }) => !excludedIds.includes(visit.id));
  const isAtLimit = summaries.length === MAX_VISIT_COUNT;
  const shouldClose = !isAtLimit && checkedSummaries.length === summaries.length;
  const getDate = ({ visit }: VisitSummary): string => getLocalDate(visit.startAt, timezone);

  const instructions = (
    <Text variant="secondary" color="textSecondary" style={styles.label}>
      {isAtLimit && `These are the oldest ${MAX_VISIT_COUNT}. `}
      Untick any you didn't do. Nothing is sent to your clients.
    </Text>
  );
  return (
    <Screen
      header={<BackHeader title="Not completed" />}
      footer={
        checkedSummaries.length > 0 && (
          <Button
            label={`Complete ${formatCount(checkedSummaries.length, 'visit')}`}
            icon={CheckCheck}
            isBusy={completeChecked.isRunning}
            onPress={() => completeChecked.run(checkedSummaries, { shouldClose })}
          />
        )
      }
    >
      <CardList
        query={query}
        getKey={({ visit }) => visit.id}
        header={summaries.length > 0 ? instructions : undefined}
        groups={{
          getKey: getDate,
          renderHeader: (summary) => (
            <Text variant="heading" role="heading" style={styles.label}>
              {formatDate(getDate(summary), 'day')}
            </Text>
          ),
        }}
        renderRow={(summary) => (
          <UnfinishedVisitRow
            summary={summary}
            isChecked={!excludedIds.includes(summary.visit.id)}
            onToggle={() => setExcludedIds(xor(excludedIds, [summary.visit.id]))}
          />
        )}
        emptyState={
          <EmptyState icon={CircleCheck} title="All caught up" message="Every past visit is completed or skipped." />
        }
      />
    </Screen>
  );
}

function useCompleteVisits(): AsyncAction<[VisitSummary[], { shouldClose: boolean }]> {
  const { feedback } = useServices();
  const account = useAccount();
  const offerUndo = useOfferUndo();
  return useAction(async (summaries, { shouldClose }) => {
    await completeVisits(account, summaries);
    feedback.playSuccessHaptic();
    offerUndo({
      message: `${formatCount(summaries.length, 'visit')} completed`,
      isForNextScreen: shouldClose,
      undo: () => reopenVisits(account, summaries),
    });
    if (shouldClose) goBack();
  });
}

interface UnfinishedVisitRowProps {
  summary: VisitSummary;
  isChecked: boolean;
  onToggle: () => void;
}

function UnfinishedVisitRow({ summary, isChecked, onToggle }: UnfinishedVisitRowProps): ReactElement {
  const { timezone } = useBusiness();
  const { openVisitSheet } = useVisitActions();
  const { visit, job, client } = summary;
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckboxRow
          title={client.name}
          subtitle={joinDetails(formatTime(visit.startAt, timezone), job.title)}
          lineCount={2}
          isChecked={isChecked}
          onToggle={onToggle}
        />
      </View>
      <IconButton label={`More actions for ${client.name}`} icon={Ellipsis} onPress={() => openVisitSheet(summary)} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: { flex: 1 },
});
