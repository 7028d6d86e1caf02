import type { JobPhoto } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Section } from '../../ui/lists/section.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { PhotoGrid } from '../photos/photo-grid.tsx';
import { formatRecordTime } from './format-record-time.ts';
import { listJobPhotos } from './job-record-queries.ts';

const GALLERY_SELECTION_LIMIT = 20;
/** With the add tile, these fill two rows. */
const MAX_THUMBNAIL_COUNT = 7;

export function JobPhotosSection({ jobId }: { jobId: string }): ReactElement {
  const query = useLiveQuery(listJobPhotos, { jobId });
  return (
    <Section title="Photos">
      <QueryView query={query}>{(photos) => <JobPhotoGrid jobId={jobId} photos={photos} />}</QueryView>
    </Section>
  );
}

function JobPhotoGrid({ jobId, photos }: { jobId: string; photos: JobPhoto[] }): ReactElement {
  const { mutate } = useAccount();
  const { timezone } = useBusiness();
  const today = useToday();
  const offerUndo = useOfferUndo();
  const findPhoto = (fileId: string): JobPhoto | undefined => photos.find((photo) => photo.fileId === fileId);

  const deletePhoto = useConcurrentAction(async (fileId: string) => {
    const photo = findPhoto(fileId);
    if (!photo) return;
    const { id: jobPhotoId, ...fields } = photo;
    await mutate('deleteJobPhoto', { jobPhotoId });
    offerUndo({ message: 'Photo deleted', undo: () => mutate('createJobPhoto', { ...fields, jobPhotoId }) });
  });

  function getCaption(fileId: string): string | undefined {
    const photo = findPhoto(fileId);
    return photo && `Added ${formatRecordTime(photo.createdAt, today, timezone)}`;
  }

  return (
    <PhotoGrid
      fileIds={photos.map(({ fileId }) => fileId)}
      destination={{ kind: 'job', jobId }}
      onDelete={deletePhoto}
      getCaption={getCaption}
      selectionLimit={GALLERY_SELECTION_LIMIT}
      maxThumbnailCount={MAX_THUMBNAIL_COUNT}
    />
  );
}
