import { clientFieldsSchema, formatPhone, getChangedFields, hasInvalidEmail, type Client } from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { findClientDetail } from './client-queries.ts';

export function EditClientScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const query = useLiveQuery(findClientDetail, { clientId });
  return (
    <RecordView query={query} noun="client">
      {({ client }) => <ClientForm client={client} />}
    </RecordView>
  );
}

function ClientForm({ client }: { client: Client }): ReactElement {
  const { mutate } = useAccount();
  const [original] = useState(client);
  const form = useBackedUpForm({
    backupKey: `client ${client.id}`,
    schema: clientFieldsSchema,
    defaultValues: {
      name: client.name,
      phone: formatPhone(client.phone ?? ''),
      email: client.email ?? '',
      notes: client.notes,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title="Edit client"
      submitLabel="Save client"
      form={form}
      onSubmit={(fields) =>
        mutate('updateClient', { clientId: client.id, changes: getChangedFields(original, fields) })
      }
    >
      <FormTextField control={control} name="name" label="Name" kind="name" />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" autoComplete="off" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="off"
        hint={hasInvalidEmail(original) ? `Email to ${original.email} bounced.` : undefined}
      />
      <FormTextField control={control} name="notes" label="Notes" kind="paragraph" placeholder="Only you see these" />
    </FormScreen>
  );
}
