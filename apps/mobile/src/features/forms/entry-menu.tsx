import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import type { EntryDetail } from './entry-queries.ts';
import { hasAnswers } from './form-wording.ts';
import type { EntryEditor } from './use-entry-editor.ts';

interface EntryMenuProps extends EntryDetail {
  /** Null once the entry is completed. */
  editor: EntryEditor | null;
}

export function EntryMenu({ entry, isStored, isAttached, editor }: EntryMenuProps): ReactElement {
  const { mutate } = useAccount();
  const { feedback } = useServices();
  const { id: entryId, jobFormId } = entry;
  const isForVisit = entry.visitId !== null;
  const isOpen = editor !== null;

  const deleteEntry = useAction(async () => {
    const storedEntry = await editor?.flushEntry();
    const isConfirmed =
      !(storedEntry && hasAnswers(storedEntry)) ||
      (await feedback.confirm({
        title: 'Delete these answers?',
        message: "This can't be undone.",
        confirmLabel: 'Delete',
        cancelLabel: 'Cancel',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    editor?.discardTypedAnswers();
    // Only answers that the user has seen are deleted; another phone may have just started this entry.
    if (storedEntry) await mutate('deleteFormEntry', { entryId });
    if (!isForVisit) await mutate('removeJobForm', { jobFormId });
    goBack();
  });
  const stopUsingForm = useAction(async () => {
    await mutate('removeJobForm', { jobFormId });
    goBack();
  });

  return (
    <MoreMenu
      title={entry.name}
      actions={[
        isForVisit && {
          label: 'All visits',
          icon: CalendarDays,
          onPress: () => router.push(`/forms/${jobFormId}/visits`),
        },
        isForVisit &&
          isAttached && {
            label: 'Stop using on this job',
            subtitle: 'Visits already filled in are kept',
            icon: CalendarX,
            onPress: stopUsingForm.run,
          },
        isOpen &&
          isForVisit &&
          isStored && {
            label: 'Delete this visit’s answers',
            icon: Eraser,
            isDestructive: true,
            onPress: deleteEntry.run,
          },
        isOpen &&
          !isForVisit && { label: 'Remove from job', icon: Trash, isDestructive: true, onPress: deleteEntry.run },
      ]}
    />
  );
}
