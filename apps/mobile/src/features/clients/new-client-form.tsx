import { clientFieldsSchema, getFirstLocationId, type ClientMatch, type MatchReason } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm, type BackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import type { ClientSummary } from './client-queries.ts';
import { DuplicateCard } from './duplicate-card.tsx';
import { listMatchingClients } from './matching-clients.ts';
import { mergeIntoClient } from './merge-into-client.ts';
import { newClientSchema, type NewClientValues } from './new-client-schema.ts';
import { matchesPrefill, PREFILL_FIELDS, type ClientPrefill } from './search-prefill.ts';

type NewClientForm = BackedUpForm<z.input<typeof newClientSchema>, NewClientValues>;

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
  const form = useBackedUpForm({
    backupKey: 'client new',
    contextFields: PREFILL_FIELDS.filter((field) => field in prefill),
    isSameRecord: (values) => matchesPrefill(values, prefill),
    schema: newClientSchema,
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

interface NewClientFieldsProps extends Pick<NewClient, 'clientId' | 'form'> {
  /** Called when the user takes an existing client instead, once that client has gained what was typed. */
  onSelectExisting: (selection: ClientSelection) => void;
}

// Autofill is off, because it would offer the owner's own details.
export function NewClientFields({ clientId, form, onSelectExisting }: NewClientFieldsProps): ReactElement {
  const { control } = form;
  const account = useAccount();
  // Between the save and the close of the form, the new client matches itself.
  const matches = useMatchingClients(form).filter((match) => match.client.client.id !== clientId);

  const selectExisting = useAction(async (summary: ClientSummary) => {
    // A match by phone or email can come before any name is typed.
    if (form.getValues('name').trim() === '') form.setValue('name', summary.client.name);
    const mergeValidValues = form.handleSubmit(async (values) => {
      const locationId = await mergeIntoClient(account, summary, values);
      onSelectExisting({ clientId: summary.client.id, locationId });
    });
    await mergeValidValues();
  });

  function renderMatches(reason: MatchReason): ReactElement | false {
    const fieldMatches = matches.filter((match) => match.reason === reason);
    return fieldMatches.length > 0 && <DuplicateCard matches={fieldMatches} onSelect={selectExisting.run} />;
  }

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
      {renderMatches('name')}
      <FormTextField control={control} name="phone" label="Phone" kind="phone" autoComplete="off" />
      {renderMatches('phone')}
      <FormTextField control={control} name="email" label="Email" kind="email" autoComplete="off" />
      {renderMatches('email')}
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

function useMatchingClients({ control }: NewClientForm): ClientMatch<ClientSummary>[] {
  const [name, phoneText, emailText] = useWatch({ control, name: ['name', 'phone', 'email'] });
  const query = useLiveQuery(listMatchingClients, {
    name,
    phone: clientFieldsSchema.shape.phone.safeParse(phoneText).data ?? null,
    email: clientFieldsSchema.shape.email.safeParse(emailText).data ?? null,
  });
  return query.status === 'success' ? query.data : [];
}
