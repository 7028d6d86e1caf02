import { buildOneOffSchedule } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useAction } from '../../ui/use-action.ts';
import { JobEditor } from '../jobs/job-editor.tsx';
import { suggestTimes } from '../jobs/suggest-times.ts';
import { LeadContent } from './lead-content.tsx';

/** A new job at the lead's address, with the lead's message as its notes. Saving it wins the lead. */
export function LeadJobScreen(): ReactElement {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const { mutate, createId, clock } = useAccount();
  const { timezone } = useBusiness();
  const [jobId] = useState(createId);
  const [schedule] = useState(() => buildOneOffSchedule(suggestTimes({ now: clock.now(), timezone })));
  const finishBooking = useAction(async () => {
    router.replace(`/jobs/${jobId}`);
    await mutate('updateLead', { leadId, changes: { status: 'won' } });
  });

  return (
    <LeadContent leadId={leadId}>
      {(content, { message }) => (
        <JobEditor
          jobId={jobId}
          job={null}
          initialFields={{ ...content, notes: message, billing: 'per_visit', projectId: null, schedule }}
          onSaved={finishBooking.run}
        />
      )}
    </LeadContent>
  );
}
