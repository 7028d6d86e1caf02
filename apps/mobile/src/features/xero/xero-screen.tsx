import { formatDate } from '@trade-service/domain';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { ConnectXeroButton, DisconnectXeroButton } from './xero-buttons.tsx';
import { XeroCard } from './xero-card.tsx';
import { syncXero } from './xero-commands.ts';
import { XeroLogSection } from './xero-log-section.tsx';
import { XeroProblemCard } from './xero-problem-card.tsx';
import { findXeroSummary, listXeroProblems } from './xero-queries.ts';
import { XeroStatusRow } from './xero-status-row.tsx';

const PAGE_PROBLEM_COUNT = 10;

export function XeroScreen(): ReactElement {
  const query = useLiveQuery(findXeroSummary, null);
  const summary = query.status === 'success' ? query.data : null;
  const header = <BackHeader title="Xero" />;

  if (!summary?.connection.settings) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <ConnectionNotice />
          <QueryView query={query}>{() => <XeroCard />}</QueryView>
        </ScrollBody>
      </Screen>
    );
  }

  const { status, settings, log } = summary.connection;
  return (
    <Screen header={header} footer={status === 'expired' ? <ConnectXeroButton label="Reconnect" /> : <SyncNowButton />}>
      <ScrollBody>
        <OfflineBanner />
        <Card>
          <XeroStatusRow summary={summary} />
          <Row
            leading={<IconTile icon={SlidersHorizontal} />}
            title="Accounts and start date"
            subtitle={`From ${formatDate(settings.startDate, 'full')}`}
            lineCount={2}
            onPress={() => router.push('/settings/xero-setup')}
          />
        </Card>
        {summary.problemCount > 0 && <ProblemSection problemCount={summary.problemCount} />}
        <DisconnectXeroButton />
        <XeroLogSection entries={log} />
      </ScrollBody>
    </Screen>
  );
}

function ProblemSection({ problemCount }: { problemCount: number }): ReactElement {
  const [limit, setLimit] = useState(PAGE_PROBLEM_COUNT);
  const query = useLiveQuery(listXeroProblems, { limit });
  return (
    <Section title="To check">
      <QueryView query={query}>
        {(problems) => problems.map((problem) => <XeroProblemCard key={problem.id} problem={problem} />)}
      </QueryView>
      {problemCount > limit && (
        <Card>
          <LinkRow label="Show more" icon={ChevronDown} onPress={() => setLimit(limit + PAGE_PROBLEM_COUNT)} />
        </Card>
      )}
    </Section>
  );
}

function SyncNowButton(): ReactElement {
  const account = useAccount();
  const syncNow = useAction(() => syncXero(account));
  return (
    <Button label="Sync now" icon={RefreshCw} variant="secondary" isBusy={syncNow.isRunning} onPress={syncNow.run} />
  );
}
