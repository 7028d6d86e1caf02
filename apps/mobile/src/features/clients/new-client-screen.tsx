import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { goBack } from '../../ui/layout/headers.tsx';
import { NewClientFields, useNewClient, type ClientSelection } from './new-client-form.tsx';

export function NewClientScreen(): ReactElement {
  const { shouldReturn } = useLocalSearchParams<{ shouldReturn?: string }>();
  const { clientId, form, saveClient } = useNewClient();
  const [existingClient, setExistingClient] = useState<ClientSelection | null>(null);
  // Unmounting the form removes its leave guard, which would ask to discard edits that are already saved.
  if (existingClient) return <Redirect href={`/clients/${existingClient.clientId}`} />;

  return (
    <FormScreen
      title="New client"
      submitLabel="Save client"
      form={form}
      onSubmit={saveClient}
      onSaved={shouldReturn ? goBack : () => router.replace(`/clients/${clientId}`)}
    >
      <NewClientFields clientId={clientId} form={form} onSelectExisting={setExistingClient} />
    </FormScreen>
  );
}
