import { DomainError } from '@trade-service/domain';
import { z } from 'zod';
import type { Bytes, ImagePicker } from '../../services/services.ts';
import type { SyncDependencies } from '../../sync/sync-dependencies.ts';
import { photoDestinationSchema, type PhotoDestination } from './photo-destination.ts';

// There is one request for the device, as there is one picker result. It is a file because a form's definition can
// exceed the size limit of secure storage.
const REQUEST_DIRECTORY = 'photo-request';
const REQUEST_PATH = `${REQUEST_DIRECTORY}/request.json`;

const photoRequestSchema = z.object({ userId: z.string(), destination: photoDestinationSchema });
type PhotoRequest = z.infer<typeof photoRequestSchema>;

type Dependencies = Pick<SyncDependencies, 'userId' | 'fileStorage'>;

/** Keeps `destination` on disk while `openPicker` runs, because Android can end the app behind the camera or gallery. */
export async function requestPhotos<Result>(
  { userId, fileStorage }: Dependencies,
  destination: PhotoDestination,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  const request: PhotoRequest = { userId, destination };
  await fileStorage.write(REQUEST_PATH, new TextEncoder().encode(JSON.stringify(request))).catch((error: unknown) => {
    throw new DomainError('file_not_saved', `Cannot write ${REQUEST_PATH}`, { cause: error });
  });
  try {
    return await openPicker();
  } finally {
    await fileStorage.deleteDirectory(REQUEST_DIRECTORY);
  }
}

/** Returns, once, the photos of a request that the app did not outlive. Those of another user's request are discarded. */
export async function takeInterruptedPhotos(
  { userId, fileStorage }: Dependencies,
  imagePicker: Pick<ImagePicker, 'takePendingImages'>,
): Promise<{ destination: PhotoDestination; images: Bytes[] } | null> {
  const content = await fileStorage.read(REQUEST_PATH);
  if (!content) return null;
  try {
    const images = await imagePicker.takePendingImages();
    const request = photoRequestSchema.parse(JSON.parse(new TextDecoder().decode(content)));
    return request.userId === userId && images.length > 0 ? { destination: request.destination, images } : null;
  } finally {
    await fileStorage.deleteDirectory(REQUEST_DIRECTORY);
  }
}
