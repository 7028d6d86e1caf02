import { beforeEach, expect, test, vi } from 'vitest';
import { nativeImagePicker } from './native-image-picker.ts';

const { launchCameraAsync, getPendingResultAsync, listDirectory, compress, deletedUris } = vi.hoisted(() => ({
  launchCameraAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
  listDirectory: vi.fn(),
  compress: vi.fn(),
  deletedUris: [] as string[],
}));
vi.mock('expo-image-picker', () => ({ launchCameraAsync, getPendingResultAsync }));
vi.mock('react-native-compressor', () => ({ Image: { compress } }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: vi.fn(function (...segments: string[]) {
    return { exists: true, list: listDirectory, delete: () => deletedUris.push(segments.join('/')) };
  }),
  File: vi.fn(function (uri: string) {
    return { delete: () => deletedUris.push(uri) };
  }),
}));

const PHOTO_URI = 'file:///cache/photo.jpg';

function takePhoto(width: number, height: number) {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: PHOTO_URI, width, height }] });
  return nativeImagePicker.takePhoto();
}

beforeEach(() => {
  compress.mockReset().mockResolvedValue('AQID\n/w==\n');
  deletedUris.length = 0;
});

test.each([
  ['a large photo is reduced', 3024, 4032, 1600],
  ['a small image is not enlarged', 400, 120, 400],
  ['an image of unknown size is limited', 0, 0, 1600],
])('%s: %i × %i gets a longest edge of %i', async (_title, width, height, expectedEdge) => {
  await takePhoto(width, height);

  expect(compress.mock.lastCall?.[1]).toMatchObject({ maxWidth: expectedEdge, maxHeight: expectedEdge });
});

test("takePhoto decodes the compressor's base64, including Android's line breaks", async () => {
  expect(await takePhoto(3024, 4032)).toEqual(Uint8Array.of(1, 2, 3, 255));
});

test("takePhoto deletes the picker's cached copy when compression fails", async () => {
  compress.mockRejectedValue(new Error('Decoding failed'));

  await expect(takePhoto(3024, 4032)).rejects.toThrow('Decoding failed');

  expect(deletedUris).toEqual([PHOTO_URI]);
});

test("takePendingImages returns the picker's pending result, and not also the camera's file", async () => {
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: PHOTO_URI, width: 3024, height: 4032 }] });
  listDirectory.mockReturnValue([{ uri: 'file:///cache/ImagePicker/camera.jpg', size: 4096 }]);

  expect(await nativeImagePicker.takePendingImages()).toEqual([Uint8Array.of(1, 2, 3, 255)]);
  expect(compress).toHaveBeenCalledExactlyOnceWith(PHOTO_URI, expect.anything());
});

test.each([
  ["the camera's file", 4096, 1],
  ['nothing for the empty file of a cancelled camera', 0, 0],
])('without a pending result, takePendingImages returns %s', async (_title, size, expectedCount) => {
  getPendingResultAsync.mockResolvedValue(null);
  listDirectory.mockReturnValue([{ uri: PHOTO_URI, size }]);

  expect(await nativeImagePicker.takePendingImages()).toHaveLength(expectedCount);
});

test("takePendingImages deletes the picker's directory when compression fails", async () => {
  getPendingResultAsync.mockResolvedValue(null);
  listDirectory.mockReturnValue([{ uri: PHOTO_URI, size: 4096 }]);
  compress.mockRejectedValue(new Error('Decoding failed'));

  await expect(nativeImagePicker.takePendingImages()).rejects.toThrow('Decoding failed');

  expect(deletedUris).toContain('file:///cache/ImagePicker');
});
