import { beforeEach, expect, test, vi } from 'vitest';
import { nativeImagePicker } from './native-image-picker.ts';

const { launchCameraAsync, compress, deletedUris } = vi.hoisted(() => ({
  launchCameraAsync: vi.fn(),
  compress: vi.fn(),
  deletedUris: [] as string[],
}));
vi.mock('expo-image-picker', () => ({ launchCameraAsync }));
vi.mock('react-native-compressor', () => ({ Image: { compress } }));
vi.mock('expo-file-system', () => ({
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
