import { limits } from '@trade-service/domain';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native-compressor';
import type { ImagePicker } from '../services/services.ts';

export const nativeImagePicker: ImagePicker = {
  // The system's photo picker needs no permission.
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) return null;

    // Compressing also converts HEIC, which the server cannot read.
    const uri = await Image.compress(asset.uri, {
      compressionMethod: 'manual',
      maxWidth: limits.imageEdgePixels,
      maxHeight: limits.imageEdgePixels,
      quality: 0.85,
      output: asset.mimeType === 'image/png' ? 'png' : 'jpg',
    });
    return new File(uri).bytes();
  },
};
