import type { JobMargin, Project } from '@trade-service/domain';
import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { describeSchedule, jobBadges } from '../jobs/job-row.tsx';
import { formatProfit } from '../margins/margin-card.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { LinkJobModal } from './link-job-modal.tsx';

interface ProjectJobsSectionProps {
  project: Project;
  jobMargins: JobMargin[];
}

export function ProjectJobsSection({ project, jobMargins }: ProjectJobsSectionProps): ReactElement {
  const { openNewJob } = useCreateRecord();
  const [isLinking, setIsLinking] = useState(false);
  const addJob = (): void => openNewJob({ clientId: project.clientId, projectId: project.id });

  return (
    <Section title="Jobs">
      <Card>
        {jobMargins.map((margin) => (
          <ProjectJobRow key={margin.job.id} margin={margin} />
        ))}
        <LinkRow label="New job" icon={CirclePlus} onPress={addJob} />
        <LinkRow label="Link an existing job" icon={Link} onPress={() => setIsLinking(true)} />
      </Card>
      {isLinking && <LinkJobModal project={project} onClose={() => setIsLinking(false)} />}
    </Section>
  );
}

function ProjectJobRow({ margin }: { margin: JobMargin }): ReactElement {
  const { job } = margin;
  const { timezone } = useBusiness();
  return (
    <Row
      title={job.title}
      subtitle={[describeSchedule(job, timezone), describeProfit(margin)].filter(Boolean).join('\n')}
      lineCount={3}
      trailing={<Badge {...jobBadges[job.status]} />}
      onPress={() => router.push(`/jobs/${job.id}`)}
    />
  );
}

function describeProfit(margin: JobMargin): string | null {
  if (margin.marginPercent === null) return null;
  return margin.forecast ? `Expected ${formatProfit(margin.forecast)}` : `Profit ${formatProfit(margin)}`;
}
