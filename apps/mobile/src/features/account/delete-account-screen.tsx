import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { useDeleteAccount } from './use-delete-account.ts';

const CONSEQUENCES = [
  {
    icon: FileText,
    title: 'All your records are deleted',
    subtitle: 'Clients, jobs, invoices, receipts and photos, from our server and your phones.',
  },
  {
    icon: Link,
    title: 'Your links and website stop',
    subtitle: "Clients can't open quotes or pay invoices any more.",
  },
  { icon: CreditCard, title: 'Your subscription ends now', subtitle: "You won't be charged again." },
  { icon: Plug, title: 'Xero and Stripe are disconnected', subtitle: 'What is already in them stays there.' },
];

export function DeleteAccountScreen(): ReactElement {
  const { name } = useBusiness();
  const deleteAccount = useDeleteAccount(`This deletes ${name} and all its records. We can't get them back for you.`);

  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isBusy={deleteAccount.isRunning}
          onPress={deleteAccount.run}
        />
      }
    >
      <ScrollBody>
        <ConnectionNotice />
        <Card>
          <View>
            <Row
              leading={<IconTile icon={Archive} tone="warning" />}
              title="Keep your tax records for five years"
              subtitle="The ATO requires it, and we keep no copy for you. Export your invoices and receipts first."
              lineCount={0}
            />
            <View style={styles.exportButton}>
              <Button label="Export everything" icon={Download} onPress={() => router.push('/settings/export')} />
            </View>
          </View>
        </Card>
        <Section title="This can't be undone">
          <Card>
            {CONSEQUENCES.map(({ icon, ...texts }) => (
              <Row key={texts.title} leading={<IconTile icon={icon} />} lineCount={0} {...texts} />
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ exportButton: { padding: spacing.lg, paddingTop: spacing.xs } });
