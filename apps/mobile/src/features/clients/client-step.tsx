import { noop } from 'es-toolkit/function';
import { useState, type ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Skeleton } from '../../ui/states/skeleton.tsx';
import { CLIENT_PICKER_TITLE, ClientPicker } from './client-picker.tsx';
import { hasNoClients } from './client-queries.ts';
import { NewClientFields, useNewClient, type ClientSelection } from './new-client-form.tsx';

interface ClientStepProps {
  /** Must unmount the step, which also removes the form's leave guard. */
  onSelect: (selection: ClientSelection) => void;
}

/** The first screen of a new record: the client picker, or the new-client form if there is no client to pick. */
export function ClientStep({ onSelect }: ClientStepProps): ReactElement {
  const query = useLiveQuery(hasNoClients, null);
  // The first result is kept, so that a client that syncs in the middle of typing does not close the form.
  const [isFirstClient, setIsFirstClient] = useState<boolean | null>(null);
  if (isFirstClient === null && query.status !== 'loading') setIsFirstClient(query.status === 'success' && query.data);

  if (isFirstClient === null) {
    return (
      <Screen header={<EditorHeader title={CLIENT_PICKER_TITLE} />}>
        <ScrollBody>
          <Skeleton />
        </ScrollBody>
      </Screen>
    );
  }
  return isFirstClient ? <FirstClientForm onSelect={onSelect} /> : <ClientPicker onSelect={onSelect} />;
}

function FirstClientForm({ onSelect }: ClientStepProps): ReactElement {
  const { clientId, form, saveClient } = useNewClient();
  return (
    <FormScreen
      title={CLIENT_PICKER_TITLE}
      submitLabel="Save client"
      form={form}
      onSubmit={async (values) => onSelect(await saveClient(values))}
      onSaved={noop}
    >
      <NewClientFields clientId={clientId} form={form} onSelectExisting={onSelect} />
    </FormScreen>
  );
}
