import { joinDetails, type JobNote } from '@trade-service/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { formatRecordTime } from './format-record-time.ts';
import { JobNoteModal } from './job-note-modal.tsx';
import { listJobNotes, type NoteScope } from './job-record-queries.ts';

const INITIAL_NOTE_COUNT = 3;
const PAGE_NOTE_COUNT = 20;

interface JobNoteListProps {
  /** For a project, each note also names its job. */
  scope: NoteScope;
  /** A row before the notes. */
  firstRow?: ReactNode;
  /** A row after the notes. */
  lastRow?: ReactNode;
  /** Shown as the card's row when there are no notes. */
  emptyMessage?: string;
}

/** A card of dated notes, the newest first. A tap edits one. */
export function JobNoteList({ scope, firstRow, lastRow, emptyMessage }: JobNoteListProps): ReactElement {
  const today = useToday();
  const { timezone } = useBusiness();
  const [shownCount, setShownCount] = useState(INITIAL_NOTE_COUNT);
  const [editedNote, setEditedNote] = useState<JobNote | null>(null);
  const query = useLiveQuery(listJobNotes, { scope, limit: shownCount + 1 });

  return (
    <>
      <QueryView query={query}>
        {(summaries) => (
          <Card>
            {firstRow}
            {summaries.slice(0, shownCount).map(({ note, jobTitle }) => (
              <Touchable key={note.id} accessibilityHint="Edits the note" onPress={() => setEditedNote(note)}>
                <NoteText
                  caption={joinDetails(
                    formatRecordTime(note.createdAt, today, timezone),
                    'projectId' in scope && jobTitle,
                  )}
                  text={note.text}
                />
              </Touchable>
            ))}
            {summaries.length === 0 && emptyMessage !== undefined && (
              <CardBody>
                <Text color="textSecondary">{emptyMessage}</Text>
              </CardBody>
            )}
            {summaries.length > shownCount && (
              <LinkRow
                label="Show earlier notes"
                icon={ChevronDown}
                onPress={() => setShownCount(shownCount + PAGE_NOTE_COUNT)}
              />
            )}
            {lastRow}
          </Card>
        )}
      </QueryView>
      {editedNote && <JobNoteModal jobId={editedNote.jobId} note={editedNote} onClose={() => setEditedNote(null)} />}
    </>
  );
}

export function NoteText({ caption, text }: { caption: string; text: string }): ReactElement {
  return (
    <CardBody>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {caption}
      </Text>
      <Text>{text}</Text>
    </CardBody>
  );
}
