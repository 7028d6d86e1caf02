import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { NewClientFields, useNewClient } from './new-client-form.tsx';

export function NewClientScreen(): ReactElement {
  const { clientId, form, saveClient } = useNewClient();
  return (
    <FormScreen
      title="New client"
      submitLabel="Save client"
      form={form}
      onSubmit={saveClient}
      onSaved={() => router.replace(`/clients/${clientId}`)}
    >
      <NewClientFields form={form} />
    </FormScreen>
  );
}
