import {
  countPhotos,
  getPhotoIds,
  MAX_FORM_PHOTO_COUNT,
  toFormEntryReference,
  type FormEntry,
  type FormField,
} from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { Text } from '../../ui/text.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { PhotoGrid } from '../photos/photo-grid.tsx';

export function PhotoAnswer({ entry, field }: { entry: FormEntry; field: FormField }): ReactElement {
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();
  const remainingCount = MAX_FORM_PHOTO_COUNT - countPhotos(entry.answers);
  const target = { entry: toFormEntryReference(entry), fieldId: field.id };

  const removePhoto = useConcurrentAction(async (fileId: string) => {
    await mutate('removeFormPhoto', { ...target, fileId });
    offerUndo({ message: 'Photo removed', undo: () => mutate('addFormPhoto', { ...target, fileId }) });
  });

  return (
    <>
      <PhotoGrid
        fileIds={getPhotoIds(entry.answers[field.id])}
        addLabel={`Add to ${field.label}`}
        selectionLimit={remainingCount}
        destination={remainingCount > 0 ? { kind: 'formAnswer', ...target } : undefined}
        onDelete={removePhoto}
      />
      {remainingCount <= 0 && (
        <Text variant="secondary" color="textSecondary">
          A form can have up to {MAX_FORM_PHOTO_COUNT} photos.
        </Text>
      )}
    </>
  );
}
