import { randomUUID } from 'node:crypto';
import type { TestOwner } from '../test-owner.ts';
import type { MutationInput } from '@trade-service/domain';

export type JobRecordMutationName =
  'createJobNote' | 'updateJobNote' | 'deleteJobNote' | 'createJobPhoto' | 'deleteJobPhoto';

/** Returns inputs that name rows of `owner`, whose job is `jobId`. */
export async function buildForeignJobRecordInputs(
  owner: TestOwner,
  jobId: string,
): Promise<{ [Name in JobRecordMutationName]: MutationInput<Name> }> {
  const note = { jobNoteId: randomUUID(), jobId, text: 'Isolated the mains' };
  const photo = { jobPhotoId: randomUUID(), jobId, fileId: randomUUID() };
  await owner.push(owner.buildMutation('createJobNote', note), owner.buildMutation('createJobPhoto', photo));
  return {
    createJobNote: { ...note, jobNoteId: randomUUID() },
    updateJobNote: { ...note, text: 'Changed' },
    deleteJobNote: note,
    createJobPhoto: { ...photo, jobPhotoId: randomUUID() },
    deleteJobPhoto: photo,
  };
}
