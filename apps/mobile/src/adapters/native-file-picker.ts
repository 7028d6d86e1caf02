import { File } from 'expo-file-system';
import type { FilePicker } from '../services/file-picker.ts';

export const nativeFilePicker: FilePicker = {
  // Android's providers give a CSV file many different MIME types, so a filter would hide valid files.
  async pickFile() {
    const { result: file } = await File.pickFileAsync();
    return file && { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
