import { limits } from '@trade-service/domain';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Image } from 'react-native-compressor';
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
async function compressImage(asset: ImagePickerAsset): Promise<Bytes> {
  const uri = await Image.compress(asset.uri, {
    compressionMethod: 'manual',
    maxWidth: limits.imageEdgePixels,
    maxHeight: limits.imageEdgePixels,
    quality: 0.85,
    output: asset.mimeType === 'image/png' ? 'png' : 'jpg',
  });
  const content = await new File(uri).bytes();
  // Both are copies in the app's cache, which signing out and deleting the account do not erase.
  for (const cachedUri of new Set([asset.uri, uri])) new File(cachedUri).delete();
  return content;
}
