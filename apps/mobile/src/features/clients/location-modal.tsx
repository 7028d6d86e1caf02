import { getChangedFields, locationFieldsSchema, type Location } from '@trade-service/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';

interface LocationModalProps {
  clientId: string;
  /** Null adds a location. */
  location: Location | null;
  onCreated?: (locationId: string) => void;
  onClose: () => void;
}

export function LocationModal({ clientId, location, onCreated, onClose }: LocationModalProps): ReactElement {
  const { mutate, createId } = useAccount();
  const offerUndo = useOfferUndo();
  const form = useBackedUpForm({
    backupKey: `client ${clientId} location ${location?.id ?? 'new'}`,
    schema: locationFieldsSchema,
    defaultValues: location ? locationFieldsSchema.parse(location) : { label: '', address: '', accessNotes: '' },
  });
  const { control } = form;

  async function saveLocation(fields: z.infer<typeof locationFieldsSchema>): Promise<void> {
    if (location) {
      return mutate('updateLocation', { locationId: location.id, changes: getChangedFields(location, fields) });
    }
    const locationId = createId();
    await mutate('createLocation', { ...fields, clientId, locationId });
    onCreated?.(locationId);
  }

  const removeLocation = useAction(async (locationId: string) => {
    await mutate('updateLocation', { locationId, changes: { isArchived: true } });
    onClose();
    offerUndo({
      message: 'Address removed',
      undo: () => mutate('updateLocation', { locationId, changes: { isArchived: false } }),
    });
  });

  return (
    <FormModal
      title={location ? 'Edit address' : 'New address'}
      submitLabel="Save address"
      form={form}
      onSubmit={saveLocation}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="address"
        label="Address"
        kind="address"
        autoComplete="off"
        autoFocus={!location}
      />
      <FormTextField control={control} name="label" label="Label" kind="sentence" placeholder="Home, rental, shop" />
      <FormTextField
        control={control}
        name="accessNotes"
        label="Access notes"
        kind="paragraph"
        placeholder="Gate code, parking, dog"
        hint="Shown on the job. Clients never see these."
      />
      {location && <TextButton label="Remove address" color="danger" onPress={() => removeLocation.run(location.id)} />}
    </FormModal>
  );
}
