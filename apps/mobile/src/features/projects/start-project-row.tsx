import { getDisplayTitle, type Job } from '@trade-service/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';

/** The job screen's offer to make a project of a job that is in none. */
export function StartProjectRow({ job }: { job: Job }): ReactElement {
  const { openNewProject } = useCreateRecord();
  return (
    <Row
      leading={<IconTile icon={Flag} />}
      title="Make it a project"
      subtitle="Track its milestones"
      onPress={() => openNewProject({ clientId: job.clientId, jobId: job.id, name: getDisplayTitle(job) })}
    />
  );
}
