import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { listClientProjects } from './project-queries.ts';

interface ProjectFieldProps {
  clientId: string;
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** The job editor's choice among the client's projects. It is hidden while the client has none. */
export function ProjectField({ clientId, projectId, onChange }: ProjectFieldProps): ReactElement | null {
  const query = useLiveQuery(listClientProjects, { clientId });
  if (query.status !== 'success' || query.data.length === 0) return null;
  const options = [{ value: null, label: 'None' }, ...query.data.map(({ id, name }) => ({ value: id, label: name }))];
  return (
    <Card>
      <SelectRow label="Project" options={options} value={projectId} onChange={onChange} />
    </Card>
  );
}
