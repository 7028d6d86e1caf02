import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { findClientDetail } from '../clients/client-queries.ts';
import { ClientRow } from '../clients/client-row.tsx';
import { NewContent } from '../documents/new-content.tsx';
import { ProjectNameField, useProjectNameForm } from './project-name-form.tsx';

export function NewProjectScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <NewContent clientId={clientId}>{(content) => <NewProjectForm clientId={content.clientId} />}</NewContent>;
}

function NewProjectForm({ clientId }: { clientId: string }): ReactElement {
  // A project that is started from a job takes that job, and suggests its title.
  const { jobId, name: suggestedName = '' } = useLocalSearchParams<{ jobId?: string; name?: string }>();
  const { mutate, createId } = useAccount();
  const [projectId] = useState(createId);
  const form = useProjectNameForm(suggestedName);
  const clientQuery = useLiveQuery(findClientDetail, { clientId });
  const detail = clientQuery.status === 'success' ? clientQuery.data : null;

  async function saveProject({ name }: { name: string }): Promise<void> {
    await mutate('createProject', { projectId, clientId, name, jobId });
  }

  return (
    <FormScreen
      title="New project"
      submitLabel="Save project"
      form={form}
      onSubmit={saveProject}
      onSaved={() => router.replace(`/projects/${projectId}`)}
    >
      {detail && (
        <Card>
          <ClientRow summary={{ client: detail.client, location: null }} />
        </Card>
      )}
      <ProjectNameField form={form} />
    </FormScreen>
  );
}
