import { jobNoteSchema, type JobNote } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';

const noteFormSchema = jobNoteSchema.pick({ text: true });

interface JobNoteModalProps {
  jobId: string;
  /** Null adds a note. */
  note: JobNote | null;
  onClose: () => void;
}

export function JobNoteModal({ jobId, note, onClose }: JobNoteModalProps): ReactElement {
  const { mutate, createId } = useAccount();
  const offerUndo = useOfferUndo();
  const [jobNoteId] = useState(() => note?.id ?? createId());
  const form = useBackedUpForm({
    backupKey: `job ${jobId} note ${note?.id ?? 'new'}`,
    schema: noteFormSchema,
    defaultValues: { text: note?.text ?? '' },
  });

  async function saveNote({ text }: { text: string }): Promise<void> {
    if (note === null) await mutate('createJobNote', { jobNoteId, jobId, text });
    else if (text !== note.text) await mutate('updateJobNote', { jobNoteId, text });
  }
  const deleteNote = useAction(async ({ text, createdAt }: JobNote) => {
    await mutate('deleteJobNote', { jobNoteId });
    onClose();
    offerUndo({ message: 'Note deleted', undo: () => mutate('createJobNote', { jobNoteId, jobId, text, createdAt }) });
  });

  return (
    <FormModal
      title={note ? 'Edit note' : 'New note'}
      submitLabel="Save note"
      form={form}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        kind="paragraph"
        placeholder="What you found, did or agreed"
        hint="Only you see this."
        autoFocus={!note}
      />
      {note && <TextButton label="Delete note" color="danger" onPress={() => deleteNote.run(note)} />}
    </FormModal>
  );
}
