import { randomUUID } from 'node:crypto';
import type { JobRecordMutationName } from '../foreign-inputs/job-records.ts';
import type { PickRow } from '../pick-row.ts';
import type { MutationInput } from '@trade-service/domain';

export function buildRandomJobRecordInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in JobRecordMutationName]: MutationInput<Name> | undefined } {
  const [job, note, photo] = [pickRow('jobs'), pickRow('jobNotes'), pickRow('jobPhotos')];
  const text = `Note ${choice}`;
  return {
    createJobNote: job && { jobNoteId: randomUUID(), jobId: job.id, text },
    updateJobNote: note && { jobNoteId: note.id, text },
    deleteJobNote: note && { jobNoteId: note.id },
    createJobPhoto: job && { jobPhotoId: randomUUID(), jobId: job.id, fileId: randomUUID() },
    deleteJobPhoto: photo && { jobPhotoId: photo.id },
  };
}
