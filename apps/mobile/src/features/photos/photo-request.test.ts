import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit/function';
import { expect, test, vi } from 'vitest';
import { createMemoryFileStorage } from '../../../../../dev/fakes/node/memory-file-storage.ts';
import type { FileStorage } from '../../services/services.ts';
import type { PhotoDestination } from './photo-destination.ts';
import { requestPhotos, takeInterruptedPhotos } from './photo-request.ts';

const destination: PhotoDestination = { kind: 'job', jobId: randomUUID() };
const images = [Uint8Array.of(1)];
const imagePicker = { takePendingImages: () => Promise.resolve(images) };

/** Returns an account whose picker has opened and never returns. */
function interruptRequest(): Promise<{ userId: string; fileStorage: FileStorage }> {
  const account = { userId: 'first', fileStorage: createMemoryFileStorage() };
  return new Promise((resolve) => {
    void requestPhotos(account, destination, () => {
      resolve(account);
      return new Promise(noop);
    });
  });
}

test('takeInterruptedPhotos returns the images with their destination', async () => {
  const account = await interruptRequest();

  expect(await takeInterruptedPhotos(account, imagePicker)).toEqual({ destination, images });
});

test('takeInterruptedPhotos returns a request only once', async () => {
  const account = await interruptRequest();
  await takeInterruptedPhotos(account, imagePicker);

  expect(await takeInterruptedPhotos(account, imagePicker)).toBeNull();
});

test("takeInterruptedPhotos discards another user's images", async () => {
  const account = await interruptRequest();
  const takePendingImages = vi.fn(imagePicker.takePendingImages);

  expect(await takeInterruptedPhotos({ ...account, userId: 'second' }, { takePendingImages })).toBeNull();
  expect(takePendingImages).toHaveBeenCalledOnce();
});

test('takeInterruptedPhotos returns null if the user cancelled the camera', async () => {
  const account = await interruptRequest();

  expect(await takeInterruptedPhotos(account, { takePendingImages: () => Promise.resolve([]) })).toBeNull();
});

test('a request that completes leaves nothing to recover', async () => {
  const account = { userId: 'first', fileStorage: createMemoryFileStorage() };

  await requestPhotos(account, destination, () => Promise.resolve(images));

  expect(await takeInterruptedPhotos(account, imagePicker)).toBeNull();
});
