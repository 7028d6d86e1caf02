import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import type { Services } from '../services/services.ts';
import { nativeBrowser } from './native-browser.ts';
import { nativeClipboard } from './native-clipboard.ts';
import { nativeContacts } from './native-contacts.ts';
import { NativeDateTimePicker } from './native-date-time-picker.tsx';
import { nativeFeedback } from './native-feedback.ts';
import { nativeFileDownloader } from './native-file-downloader.ts';
import { nativeFilePicker } from './native-file-picker.ts';
import { nativeFileSharer } from './native-file-sharer.ts';
import { nativeFileStorage } from './native-file-storage.ts';
import { nativeImagePicker } from './native-image-picker.ts';
import { nativeLocation } from './native-location.ts';
import { createNativeNetwork } from './native-network.ts';
import { nativePdfViewer } from './native-pdf-viewer.ts';
import { createNativePush } from './native-push.ts';
import { nativeSecureStorage } from './native-secure-storage.ts';
import { nativeTextRecognizer } from './native-text-recognizer.ts';
import { openSqliteDatabase } from './open-sqlite-database.ts';

/** The real adapters for everything on the device. The entry point adds the server's address, sign-in and billing. */
export function createDeviceServices(): Omit<Services, 'serverUrl' | 'authProviders' | 'billing'> {
  return {
    fetch,
    clock: { now: () => new Date().toISOString() },
    createId: randomUUID,
    getDeviceTimezone: () => getCalendars()[0].timeZone,
    openDatabase: openSqliteDatabase,
    secureStorage: nativeSecureStorage,
    fileStorage: nativeFileStorage,
    network: createNativeNetwork(),
    imagePicker: nativeImagePicker,
    textRecognizer: nativeTextRecognizer,
    contacts: nativeContacts,
    filePicker: nativeFilePicker,
    pdfViewer: nativePdfViewer,
    fileSharer: nativeFileSharer,
    fileDownloader: nativeFileDownloader,
    browser: nativeBrowser,
    clipboard: nativeClipboard,
    feedback: nativeFeedback,
    location: nativeLocation,
    push: createNativePush(),
    DateTimePicker: NativeDateTimePicker,
  };
}
