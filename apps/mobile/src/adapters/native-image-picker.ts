import { limits } from '@trade-service/domain';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Image } from 'react-native-compressor';
import { decodeBase64 } from '../services/decode-base64.ts';
import type { Bytes, ImagePicker } from '../services/services.ts';
import { toPermissionStatus } from './permission-status.ts';

export const nativeImagePicker: ImagePicker = {
  requestCameraPermission: async () => toPermissionStatus(await requestCameraPermissionsAsync()),

  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets?.[0] ? compressImage(assets[0]) : null;
  },

  // The system's photo picker needs no permission.
  async pickFromLibrary(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    const images: Bytes[] = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const asset of assets ?? []) images.push(await compressImage(asset));
    return images;
  },
};

/** Compressing also converts HEIC, which the server cannot read. */
async function compressImage({ uri, width, height, mimeType }: ImagePickerAsset): Promise<Bytes> {
  // The compressor also enlarges an image to the given edge. The picker reports 0 for an unknown size.
  const edgePixels = Math.min(Math.max(width, height) || Infinity, limits.imageEdgePixels);
  try {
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
  } finally {
    // `uri` is a copy in the app's cache, which signing out and deleting the account do not erase.
    new File(uri).delete();
  }
}
