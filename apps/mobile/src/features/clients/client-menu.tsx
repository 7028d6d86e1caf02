import { assertClientDeletable, DomainError, errorWording, type Client } from '@trade-service/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';

export function ClientMenu({ client }: { client: Client }): ReactElement {
  const { feedback } = useServices();
  const { mutate, database } = useAccount();
  const offerUndo = useOfferUndo();
  const setArchived = (isArchived: boolean): Promise<void> =>
    mutate('updateClient', { clientId: client.id, changes: { isArchived } });

  const restoreClient = useAction(() => setArchived(false));
  const archiveClient = useAction(async () => {
    await setArchived(true);
    offerUndo({ message: 'Client archived', undo: () => setArchived(false) });
  });

  async function offerArchiveInstead({ code }: DomainError): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: "This client can't be deleted",
      message: errorWording[code],
      confirmLabel: 'Archive',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (isConfirmed) archiveClient.run();
  }

  const deleteClient = useAction(async () => {
    try {
      await assertClientDeletable(createSqliteReader(database.reader), client.id);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      if (client.isArchived) return feedback.showToast("A client with past work can't be deleted.", 'error');
      return offerArchiveInstead(error);
    }
    const isConfirmed = await feedback.confirm({
      title: `Delete ${client.name}?`,
      message: 'Their addresses and notes will be deleted too.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutate('deleteClient', { clientId: client.id });
    goBack();
  });

  return (
    <MoreMenu
      title={client.name}
      actions={[
        client.isArchived
          ? { label: 'Restore client', icon: ArchiveRestore, onPress: restoreClient.run }
          : {
              label: 'Archive client',
              subtitle: 'Hide them, but keep their history',
              icon: Archive,
              onPress: archiveClient.run,
            },
        { label: 'Delete client', icon: Trash, isDestructive: true, onPress: deleteClient.run },
      ]}
    />
  );
}
