import { openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../services/services.ts';

export const nativeBrowser: Browser = {
  async open(url) {
    await openBrowserAsync(url);
  },
};
