import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Notice } from '../notice.tsx';
import { useAction } from '../use-action.ts';
import { useAnnouncement } from '../use-announcement.ts';
import { useConfirmDiscard } from './use-leave-guard.ts';

const MESSAGE = 'We kept your unsaved changes';

/** The copy of a form's unsaved edits that outlasts the app's process. */
export interface EditBackup {
  /** True until the backup has been read. A default that is applied before then would replace the restored value. */
  isLoading: boolean;
  isRestored: boolean;
  /** Deletes the backup, and resets the form. */
  discardEdits: () => Promise<void>;
  /** Deletes the backup, then calls `save`. */
  runSave: (save: () => unknown) => Promise<void>;
}

/** Says that the form opened with restored edits, and offers to discard them. */
export function RestoredNotice({ backup }: { backup: EditBackup }): ReactElement | null {
  const confirmDiscard = useConfirmDiscard();
  const discardEdits = useAction(async () => {
    if (await confirmDiscard()) await backup.discardEdits();
  });
  useAnnouncement(backup.isRestored ? MESSAGE : null);
  if (!backup.isRestored) return null;

  return <Notice tone="info" icon={History} title={MESSAGE} action={{ label: 'Discard', onPress: discardEdits.run }} />;
}
