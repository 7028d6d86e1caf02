import { formatDayAndTime } from '@trade-service/domain';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { getSyncSummary, type SyncSummary } from '../../sync/sync-summary.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { listSyncIssues } from './describe-sync-issue.ts';
import { useConnectionProblem } from './offline-banner.tsx';
import { SyncIssueCard } from './sync-issue-card.tsx';
import { UpdatePrompt, useIsUpdateRequired } from './update-prompt.tsx';
import { useSyncNow } from './use-sync-now.ts';

export function SyncScreen(): ReactElement {
  const summaryQuery = useLiveQuery(getSyncSummary, null);
  const syncNow = useSyncNow();
  const isUpdateRequired = useIsUpdateRequired();

  return (
    <Screen
      header={<BackHeader title="Sync" />}
      footer={
        !isUpdateRequired && (
          <Button
            label="Sync now"
            icon={RefreshCw}
            variant="secondary"
            isBusy={syncNow.isRunning}
            onPress={syncNow.run}
          />
        )
      }
    >
      <ScrollBody>
        {isUpdateRequired && (
          <UpdatePrompt message="This version is too old to sync or send. Your changes are safe on this phone, and will sync once you update." />
        )}
        <QueryView query={summaryQuery}>
          {(summary) => (
            <>
              <StatusCard summary={summary} />
              <IssuesSection />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function IssuesSection(): ReactElement {
  const query = useLiveQuery(listSyncIssues, { timezone: useBusiness().timezone });
  return (
    <Section title="Sync issues">
      <QueryView query={query}>
        {(issues) =>
          issues.length === 0 ? <NoIssuesCard /> : issues.map((issue) => <SyncIssueCard key={issue.id} issue={issue} />)
        }
      </QueryView>
    </Section>
  );
}

function NoIssuesCard(): ReactElement {
  return (
    <Card>
      <CardBody>
        <Text color="textSecondary">None. If a change can't be saved, what you typed is kept here.</Text>
      </CardBody>
    </Card>
  );
}

function StatusCard({ summary: { pendingCount, lastSyncedAt } }: { summary: SyncSummary }): ReactElement {
  const { timezone } = useBusiness();
  const problem = useConnectionProblem();
  const progress = pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : 'No changes waiting';
  const lastSync =
    lastSyncedAt === null ? 'Still downloading' : `Last synced ${formatDayAndTime(lastSyncedAt, timezone)}`;
  return (
    <Card>
      <Row
        leading={
          problem === null ? <IconTile icon={CloudCheck} tone="success" /> : <IconTile icon={CloudOff} tone="warning" />
        }
        title={problem ?? 'Connected'}
        subtitle={`${progress}\n${lastSync}`}
        lineCount={0}
      />
    </Card>
  );
}
