import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ContactPicker } from './contact-picker.tsx';
import { canReadContacts, useContactCandidates } from './use-contact-candidates.ts';

export function ContactImportScreen(): ReactElement {
  const { contacts } = useServices();
  const { query, reloadContacts } = useContactCandidates();
  const requestAccess = useAction(async () => {
    await contacts.requestAccess();
    reloadContacts();
  });
  const extendAccess = useAction(async () => {
    await contacts.extendAccess();
    reloadContacts();
  });

  if (query.status === 'success' && canReadContacts(query.data.access)) {
    const onExtendAccess = query.data.access === 'limited' ? extendAccess.run : null;
    return <ContactPicker candidates={query.data.candidates} onExtendAccess={onExtendAccess} />;
  }
  const canRequestAccess = query.status === 'success' && query.data.access !== 'denied';
  return (
    <Screen
      header={<EditorHeader title="Contacts" />}
      footer={canRequestAccess && <Button label="Continue" onPress={requestAccess.run} />}
    >
      <ScrollBody>
        <QueryView query={query}>
          {({ access }) =>
            access === 'denied' ? (
              <DeniedState />
            ) : (
              <EmptyState
                icon={BookUser}
                title="Add clients from your contacts"
                message="You choose who to add. Everyone else stays on your phone, and your contacts are never changed."
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function DeniedState(): ReactElement {
  const openSettings = useAction(() => Linking.openSettings());
  return (
    <>
      <EmptyState
        icon={Lock}
        title="Contacts access is off"
        message="Turn on Contacts for Trade Service in Settings, then come back here."
        action={{ label: 'Open Settings', icon: Settings, onPress: openSettings.run }}
      />
      <TextButton label="Import a CSV file instead" onPress={() => router.replace('/clients/import/csv')} />
    </>
  );
}
