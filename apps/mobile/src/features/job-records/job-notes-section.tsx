import type { Job } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { JobNoteList, NoteText } from './job-note-list.tsx';
import { JobNoteModal } from './job-note-modal.tsx';

/** The notes from the job's editor, then its dated notes. */
export function JobNotesSection({ job }: { job: Job }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Notes">
      <JobNoteList
        scope={{ jobId: job.id }}
        firstRow={job.notes !== '' && <NoteText caption="About this job" text={job.notes} />}
        lastRow={<LinkRow label="Add note" icon={CirclePlus} onPress={() => setIsAdding(true)} />}
      />
      {isAdding && <JobNoteModal jobId={job.id} note={null} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
