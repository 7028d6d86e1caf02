import { joinDetails } from '@trade-service/domain';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Link from 'lucide-react-native/icons/link';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { jobBadges } from '../jobs/job-row.tsx';
import { findLinkedRecords, type ExpenseLink } from './expense-queries.ts';

/** An expense's job or project, or the prompt to choose one. */
export function ExpenseLinkRow({ link, onPress }: { link: ExpenseLink; onPress: () => void }): ReactElement {
  const query = useLiveQuery(findLinkedRecords, link);
  const records = query.status === 'success' ? query.data : null;

  if (query.status === 'loading' && (link.jobId ?? link.projectId) !== null) {
    return <Row leading={<IconTile icon={Link} />} title="" onPress={onPress} />;
  }
  if (records?.job) {
    const subtitle = joinDetails(records.clientName, jobBadges[records.job.status].label);
    return (
      <Row
        leading={<IconTile icon={Wrench} />}
        title={records.job.title}
        subtitle={subtitle}
        lineCount={2}
        onPress={onPress}
      />
    );
  }
  if (records?.project) {
    const subtitle = joinDetails(records.clientName, 'Project');
    const icon = <IconTile icon={FolderKanban} />;
    return <Row leading={icon} title={records.project.name} subtitle={subtitle} lineCount={2} onPress={onPress} />;
  }
  return <Row leading={<IconTile icon={Link} />} title="Job or project" subtitle="Optional" onPress={onPress} />;
}
