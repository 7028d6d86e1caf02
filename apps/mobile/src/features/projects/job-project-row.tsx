import { router } from 'expo-router';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { findProject } from './project-queries.ts';

/** The job screen's link to the job's project. */
export function JobProjectRow({ projectId }: { projectId: string }): ReactElement {
  const query = useLiveQuery(findProject, { projectId });
  const project = query.status === 'success' ? query.data : null;
  return (
    <Row
      leading={<IconTile icon={FolderKanban} />}
      title={project?.name ?? ''}
      subtitle="Project"
      lineCount={2}
      onPress={() => router.navigate(`/projects/${projectId}`)}
    />
  );
}
