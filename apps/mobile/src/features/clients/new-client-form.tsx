import { zodResolver } from '@hookform/resolvers/zod';
import { clientFieldsSchema, getFirstLocationId, shortTextSchema, textSchema } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '../../sync/account-context.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import type { ClientPrefill } from './search-prefill.ts';

const newClientSchema = clientFieldsSchema
  .extend({ address: shortTextSchema, accessNotes: textSchema })
  .refine(({ address, accessNotes }) => address !== '' || accessNotes === '', {
    path: ['address'],
    message: 'Enter the address that the access notes are for.',
  });

type NewClientValues = z.output<typeof newClientSchema>;
type NewClientForm = UseFormReturn<z.input<typeof newClientSchema>, unknown, NewClientValues>;

export interface ClientSelection {
  clientId: string;
  locationId: string | null;
}

interface NewClient {
  clientId: string;
  form: NewClientForm;
  saveClient: (values: NewClientValues) => Promise<ClientSelection>;
}

export function useNewClient(prefill: ClientPrefill = {}): NewClient {
  const { mutate, createId } = useAccount();
  const [clientId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(newClientSchema),
    defaultValues: { name: '', phone: '', email: '', address: '', accessNotes: '', notes: '', ...prefill },
  });

  async function saveClient({ address, accessNotes, ...fields }: NewClientValues): Promise<ClientSelection> {
    await mutate('createClient', {
      ...fields,
      clientId,
      location: address ? { label: '', address, accessNotes } : null,
    });
    return { clientId, locationId: address ? getFirstLocationId(clientId) : null };
  }
  return { clientId, form, saveClient };
}

// Autofill is off, because it would offer the owner's own details.
export function NewClientFields({ form: { control } }: { form: NewClientForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        placeholder="Person or business"
        autoFocus
      />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" autoComplete="off" />
      <FormTextField control={control} name="email" label="Email" kind="email" autoComplete="off" />
      <FormTextField control={control} name="address" label="Address" kind="address" autoComplete="off" />
      <FormTextField
        control={control}
        name="accessNotes"
        label="Access notes"
        kind="sentence"
        placeholder="Gate code, parking, dog"
      />
      <FormTextField control={control} name="notes" label="Notes" kind="paragraph" placeholder="Only you see these" />
    </>
  );
}
