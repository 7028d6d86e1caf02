import type { XeroConnection } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { Benefit } from '../integrations/benefit.tsx';
import { UnavailableCard } from '../integrations/unavailable-card.tsx';
import { ConnectXeroButton, DisconnectXeroButton } from './xero-buttons.tsx';
import { findXeroSummary, type XeroSummary } from './xero-queries.ts';
import { XeroStatusRow } from './xero-status-row.tsx';

const badges: Record<XeroConnection['status'] | 'disconnected', BadgeProps> = {
  disconnected: { label: 'Not connected', tone: 'neutral' },
  setup: { label: 'Unfinished', tone: 'warning' },
  active: { label: 'Connected', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
};

const BENEFITS = [
  'Invoices, payments and expenses go across by themselves, to the cent.',
  'Reconcile an invoice in Xero, and it shows as paid here.',
];

export function XeroCard(): ReactElement {
  const isAvailable = useServerFeatures().xero;
  const query = useLiveQuery(findXeroSummary, null);
  if (!isAvailable)
    return <UnavailableCard icon={BookOpenCheck} title="Xero" message="Xero isn't available right now." />;
  return <QueryView query={query}>{(summary) => <ConnectionCard summary={summary} />}</QueryView>;
}

function ConnectionCard({ summary }: { summary: XeroSummary | null }): ReactElement {
  const status = summary?.connection.status ?? 'disconnected';
  const organisation = summary?.connection.organisation;
  const openSyncLog = (): void => router.push('/settings/xero');
  return (
    <Card>
      <Row
        leading={<IconTile icon={BookOpenCheck} tone="info" />}
        title="Xero"
        subtitle={organisation?.name ?? 'Accounting'}
        lineCount={2}
        trailing={<Badge {...badges[status]} />}
      />
      {summary && organisation && <XeroStatusRow summary={summary} onPress={openSyncLog} />}
      {status === 'active' && <LinkRow label="Sync log and settings" icon={History} onPress={openSyncLog} />}
      {status === 'disconnected' && (
        <View style={styles.body}>
          <Text>Keep your books up to date without typing anything twice.</Text>
          {BENEFITS.map((benefit) => (
            <Benefit key={benefit} text={benefit} />
          ))}
          <ConnectXeroButton label="Connect Xero" />
        </View>
      )}
      {status === 'setup' && (
        <View style={styles.body}>
          <Text>One step to go: check which accounts to use. Nothing is sent until you do.</Text>
          <Button label="Set up Xero" onPress={() => router.push('/settings/xero-setup')} />
          <DisconnectXeroButton />
        </View>
      )}
      {status === 'expired' && (
        <View style={styles.body}>
          <Text>Xero needs you to sign in again. Nothing is lost, and syncing catches up once you do.</Text>
          <ConnectXeroButton label="Reconnect" />
          <DisconnectXeroButton />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md, padding: spacing.lg } });
