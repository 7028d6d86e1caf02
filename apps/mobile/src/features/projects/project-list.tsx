import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { listProjects } from './project-queries.ts';
import { ProjectRow } from './project-row.tsx';

export function ProjectList(): ReactElement {
  const { openNewProject } = useCreateRecord();
  const query = usePagedQuery(listProjects, {});
  return (
    <CardList
      query={query}
      getKey={({ project }) => project.id}
      renderRow={(summary) => <ProjectRow {...summary} />}
      emptyState={
        <EmptyState
          icon={FolderKanban}
          title="No projects yet"
          message="Group the jobs of a renovation, tick off milestones and see what it made."
          action={{ label: 'Add a project', icon: Plus, onPress: openNewProject }}
        />
      }
      refreshControl={useSyncRefreshControl()}
    />
  );
}
