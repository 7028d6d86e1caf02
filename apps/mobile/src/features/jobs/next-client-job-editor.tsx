import { getJobSchedule, moveStart, type DocumentContent } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { copyJobFields } from './copy-job.ts';
import { findCopySource } from './find-copy-source.ts';
import { JobEditor } from './job-editor.tsx';

interface NextClientJobEditorProps {
  jobId: string;
  sourceJobId: string;
  /** Gives the client and the location. */
  content: DocumentContent;
  onSaved: () => void;
}

/** The editor of a copy of a job for another client, which starts when the original ends. */
export function NextClientJobEditor({ jobId, sourceJobId, content, onSaved }: NextClientJobEditorProps): ReactElement {
  const { createId } = useAccount();
  const { timezone } = useBusiness();
  const query = useLiveQuery(findCopySource, { jobId: sourceJobId });

  return (
    <RecordView query={query} noun="job">
      {({ job, formChoices }) => {
        const sourceSchedule = getJobSchedule(job);
        const schedule = sourceSchedule && { ...sourceSchedule, ...moveStart(sourceSchedule, sourceSchedule.endAt) };
        const copiedFields = copyJobFields(job, { schedule: null, timezone, createId });
        const initialFields = { ...content, ...copiedFields, schedule, projectId: null, formChoices };
        return (
          <JobEditor
            jobId={jobId}
            job={null}
            initialFields={initialFields}
            backupKey={`client ${content.clientId} job ${sourceJobId} copy`}
            onSaved={onSaved}
          />
        );
      }}
    </RecordView>
  );
}
