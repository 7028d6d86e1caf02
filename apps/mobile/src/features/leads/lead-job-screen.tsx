import { buildOneOffSchedule } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { JobEditor } from '../jobs/job-editor.tsx';
import { suggestTimes } from '../jobs/suggest-times.ts';
import { LeadContent } from './lead-content.tsx';

/** A new job at the lead's address, with the lead's message as its notes. Saving it wins the lead. */
export function LeadJobScreen(): ReactElement {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const { createId, clock } = useAccount();
  const { timezone } = useBusiness();
  const [jobId] = useState(createId);
  const [schedule] = useState(() => buildOneOffSchedule(suggestTimes({ now: clock.now(), timezone })));

  return (
    <LeadContent leadId={leadId}>
      {(content, { message }) => (
        <JobEditor
          jobId={jobId}
          job={null}
          initialFields={{ ...content, notes: message, billing: 'per_visit', projectId: null, leadId, schedule }}
          backupKey={`lead ${leadId} job new`}
          onSaved={() => router.replace(`/jobs/${jobId}`)}
        />
      )}
    </LeadContent>
  );
}
