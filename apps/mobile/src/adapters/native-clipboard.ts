import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services/services.ts';

export const nativeClipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text);
  },
};
