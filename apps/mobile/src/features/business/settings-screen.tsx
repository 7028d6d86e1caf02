import { formatAbn, formatBsb, formatNextNumber, type Business } from '@trade-service/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import Plug from 'lucide-react-native/icons/plug';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { getSyncSummary, type SyncSummary } from '../../sync/sync-summary.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { DeleteAccountCard } from '../account/delete-account-controls.tsx';
import { useSignInEmail } from '../auth/session-context.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { ExportRow } from '../exports/export-row.tsx';
import { FormsRow } from '../forms/forms-row.tsx';
import { NotificationsRow } from '../notifications/notifications-row.tsx';
import { SubscriptionRow } from '../subscription/subscription-rows.tsx';
import { WebsiteRow } from '../website/website-row.tsx';
import { BusinessLogo } from './business-logo.tsx';

export function SettingsScreen(): ReactElement {
  const business = useBusiness();
  const signInEmail = useSignInEmail();
  const syncQuery = useLiveQuery(getSyncSummary, null);
  const signOut = useSignOut();

  return (
    <Screen header={<BackHeader title="Settings" />}>
      <ScrollBody>
        <Card>
          <Row
            leading={<BusinessLogo name={business.name} fileId={business.logoFileId} size={56} />}
            title={business.name}
            subtitle={`ABN ${formatAbn(business.abn)}`}
            lineCount={2}
            onPress={() => router.push('/settings/profile')}
          />
          <WebsiteRow />
        </Card>
        <Card>
          <NotificationsRow />
          <SubscriptionRow />
        </Card>
        <Section title="Getting paid">
          <Card>
            <Row
              leading={<IconTile icon={Landmark} tone="success" />}
              title="Bank details"
              subtitle={describeBankDetails(business)}
              lineCount={2}
              onPress={() => router.push('/settings/bank')}
            />
            <Row
              leading={<IconTile icon={FileText} tone="info" />}
              title="GST and invoicing"
              subtitle={`Next invoice ${formatNextNumber(business, 'invoices')}`}
              onPress={() => router.push('/settings/invoicing')}
            />
            <Row
              leading={<IconTile icon={BookOpen} tone="warning" />}
              title="Price book"
              subtitle="Your saved items"
              onPress={() => router.push('/settings/price-book')}
            />
            <Row
              leading={<IconTile icon={Plug} tone="info" />}
              title="Integrations"
              subtitle="Xero and card payments"
              onPress={() => router.push('/settings/integrations')}
            />
          </Card>
        </Section>
        <Section title="On the job">
          <Card>
            <FormsRow />
          </Card>
        </Section>
        <Section title="Account">
          <Card>
            <ExportRow />
            <Row
              leading={<IconTile icon={RefreshCw} />}
              title="Sync"
              subtitle={syncQuery.status === 'success' ? describeSync(syncQuery.data) : ' '}
              onPress={() => router.push('/settings/sync')}
            />
            <Row
              leading={<IconTile icon={LogOut} tone="danger" />}
              title="Sign out"
              titleColor="danger"
              subtitle={signInEmail ?? undefined}
              trailing={null}
              onPress={signOut.run}
            />
          </Card>
        </Section>
        <DeleteAccountCard />
      </ScrollBody>
    </Screen>
  );
}

function describeBankDetails({ bankAccount, payId }: Business): string {
  if (bankAccount) return `${formatBsb(bankAccount.bsb)} · ${bankAccount.number}`;
  return payId ? `PayID ${payId}` : 'Show clients how to pay you';
}

function describeSync({ pendingCount, issueCount }: SyncSummary): string {
  if (issueCount > 0) return formatCount(issueCount, 'sync issue');
  return pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : 'Everything is backed up';
}
