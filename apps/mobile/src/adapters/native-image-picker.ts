import { limits } from '@trade-service/domain';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Image } from 'react-native-compressor';
import { decodeBase64 } from '../services/decode-base64.ts';
import type { Bytes, ImagePicker } from '../services/services.ts';
import { toPermissionStatus } from './permission-status.ts';

type PickedImage = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'mimeType'>;

export const nativeImagePicker: ImagePicker = {
  requestCameraPermission: async () => toPermissionStatus(await requestCameraPermissionsAsync()),

  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    const [image = null] = await compressImages(assets ?? []);
    return image;
  },

  // The system's photo picker needs no permission.
  async pickFromLibrary(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return compressImages(assets ?? []);
  },

  async takePendingImages() {
    const outputDirectory = new Directory(Paths.cache, 'ImagePicker');
    try {
      const result = await getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      // Expo saves a pending request only in `onDestroy`, which a killed process never runs, and only for 5 minutes.
      // The camera has still written its photo, and `compressImages` has deleted every earlier one.
      return await compressImages(assets ?? listImages(outputDirectory));
    } finally {
      if (outputDirectory.exists) outputDirectory.delete();
    }
  },
};

/** A cancelled camera leaves an empty file. */
function listImages(directory: Directory): PickedImage[] {
  if (!directory.exists) return [];
  return directory.list().flatMap(({ uri, size }) => (size ? [{ uri, width: 0, height: 0 }] : []));
}

async function compressImages(pickedImages: PickedImage[]): Promise<Bytes[]> {
  try {
    const images: Bytes[] = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const pickedImage of pickedImages) images.push(await compressImage(pickedImage));
    return images;
  } finally {
    // Each `uri` is a copy in the app's cache, which signing out and deleting the account do not erase.
    for (const { uri } of pickedImages) new File(uri).delete();
  }
}

/** Compressing also converts HEIC, which the server cannot read. */
async function compressImage({ uri, width, height, mimeType }: PickedImage): Promise<Bytes> {
  // The compressor also enlarges an image to the given edge. The picker reports 0 for an unknown size.
  const edgePixels = Math.min(Math.max(width, height) || Infinity, limits.imageEdgePixels);
  const base64 = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: edgePixels,
    maxHeight: edgePixels,
    quality: 0.85,
    output: mimeType === 'image/png' ? 'png' : 'jpg',
    // With `uri`, Android returns the original whenever that is the smaller file, even if it is HEIC or too large.
    returnableOutputType: 'base64',
  });
  return decodeBase64(base64);
}
