import { formatPhone, hasInvalidEmail, type Client } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { QuickActions } from '../../ui/buttons/quick-actions.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { RecordHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { NotesSection } from '../documents/notes-section.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { ClientHistory } from './client-history.tsx';
import { ClientMenu } from './client-menu.tsx';
import { findClientDetail, type ClientDetail } from './client-queries.ts';
import { LocationSection } from './location-section.tsx';
import { useContactActions } from './use-contact-actions.ts';

export function ClientDetailScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const query = useLiveQuery(findClientDetail, { clientId });
  return (
    <RecordView query={query} noun="client">
      {(detail) => <ClientDetailView {...detail} />}
    </RecordView>
  );
}

function ClientDetailView({ client, locations }: ClientDetail): ReactElement {
  const activeLocations = locations.filter((location) => !location.isArchived);
  const { call, text, email, directions } = useContactActions(client, activeLocations[0] ?? null);
  const headerActions = (
    <>
      <TextButton label="Edit" onPress={() => router.push(`/clients/${client.id}/edit`)} />
      <ClientMenu client={client} />
    </>
  );

  return (
    <Screen header={<RecordHeader title={client.name} trailing={headerActions} />}>
      <ScrollBody>
        <ClientHeading client={client} />
        {client.isArchived && (
          <Notice tone="neutral" icon={Archive} title="Archived" detail="Hidden from your client list" />
        )}
        {hasInvalidEmail(client) && (
          <Notice tone="danger" icon={MailX} title="Email bounced" detail="Check their address" />
        )}
        <UnsyncedNotice recordId={client.id} />
        <QuickActions actions={[call, text, email, directions]} />
        <LocationSection clientId={client.id} locations={activeLocations} />
        <NotesSection title="Notes" notes={client.notes} />
        <ClientHistory clientId={client.id} />
      </ScrollBody>
    </Screen>
  );
}

function ClientHeading({ client: { name, phone, email } }: { client: Client }): ReactElement {
  const contactLines = [phone && formatPhone(phone), email].filter(Boolean);
  return (
    <View style={styles.heading}>
      <Avatar name={name} isLarge />
      <View style={styles.names}>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" selectable>
          {contactLines.join('\n') || 'No phone or email yet'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg, marginBottom: spacing.xs },
  names: { flex: 1, alignSelf: 'center' },
});
