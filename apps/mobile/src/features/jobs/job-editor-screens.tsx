import { buildOneOffSchedule, getJobSchedule, type Job } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { NewContent } from '../documents/new-content.tsx';
import { JobEditor } from './job-editor.tsx';
import { findJobDetail } from './job-queries.ts';
import { NextClientJobEditor } from './next-client-job-editor.tsx';
import { suggestTimes } from './suggest-times.ts';

export function NewJobScreen(): ReactElement {
  const { clientId, projectId, sourceJobId, date, time } = useLocalSearchParams<{
    clientId?: string;
    projectId?: string;
    sourceJobId?: string;
    date?: string;
    time?: string;
  }>();
  const { createId, clock } = useAccount();
  const { timezone } = useBusiness();
  const [jobId] = useState(createId);
  const [schedule] = useState(() => buildOneOffSchedule(suggestTimes({ now: clock.now(), date, time, timezone })));
  const openJob = (): void => router.replace(`/jobs/${jobId}`);

  return (
    <NewContent clientId={clientId}>
      {(content) =>
        sourceJobId ? (
          <NextClientJobEditor jobId={jobId} sourceJobId={sourceJobId} content={content} onSaved={openJob} />
        ) : (
          <JobEditor
            jobId={jobId}
            job={null}
            initialFields={{ ...content, billing: 'per_visit', projectId: projectId ?? null, schedule }}
            backupKey={`client ${content.clientId} project ${projectId} start ${date} ${time} job new`}
            onSaved={openJob}
          />
        )
      }
    </NewContent>
  );
}

export function EditJobScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useLiveQuery(findJobDetail, { jobId });
  return (
    <RecordView query={query} noun="job">
      {({ job }) => <StoredJobEditor job={job} />}
    </RecordView>
  );
}

function StoredJobEditor({ job }: { job: Job }): ReactElement {
  const storedFields = useMemo(() => ({ ...job, schedule: getJobSchedule(job) }), [job]);
  return (
    <JobEditor jobId={job.id} job={job} initialFields={storedFields} backupKey={`job ${job.id}`} onSaved={goBack} />
  );
}
