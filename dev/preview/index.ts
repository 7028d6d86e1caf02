import { openSqliteDatabase } from '@trade-service/mobile/src/adapters/open-sqlite-database.ts';
import { createServerBilling } from '@trade-service/mobile/src/adapters/server-billing.ts';
import { registerApp } from '@trade-service/mobile/src/register-app.tsx';
import type { PermissionStatus, Services } from '@trade-service/mobile/src/services/services.ts';
import { z } from 'zod';
import { createFakeAuthProviders } from '../fakes/device/fake-auth-providers.tsx';
import { createFetchFileDownloader } from '../fakes/device/fetch-file-downloader.ts';
import { DEMO_ACCOUNT } from '../fakes/fake-id-token.ts';
import { browserFilePicker, createBrowserContacts } from './browser-client-sources.ts';
import { BrowserDateTimePicker } from './browser-date-time-picker.tsx';
import { browserFeedback } from './browser-feedback.ts';
import { browserFileSharer } from './browser-file-sharer.ts';
import { browserFileStorage, browserImagePicker, browserPdfViewer, browserTextRecognizer } from './browser-files.ts';
import { createBrowserLocation } from './browser-location.ts';
import { addDatabaseFaults } from './database-faults.ts';
import { emulateFontScale } from './font-scale.ts';
import { addSignInFaults } from './sign-in-faults.ts';
import { trackQueries, waitUntilIdle } from './track-queries.ts';
import './preview.css';

// The exported preview that tests use has neither variable, and is served by the server itself.
const serverUrl = z.url().default(location.origin).parse(process.env.EXPO_PUBLIC_SERVER_URL);
const defaultAccount = z.string().default(DEMO_ACCOUNT).parse(process.env.EXPO_PUBLIC_DEV_ACCOUNT);

const webServices: Pick<Services, 'serverUrl' | 'fetch' | 'browser'> = {
  serverUrl,
  fetch: (url, options) => fetch(url, options),
  browser: { open: (url) => Promise.resolve(void open(url, '_blank', 'noopener')) },
};

emulateFontScale();
// The end-to-end tests call it before each action.
Object.assign(globalThis, { waitUntilIdle });

const getPushPermission = (): Promise<PermissionStatus> =>
  Promise.resolve(localStorage.getItem('pushPermission') === 'denied' ? 'denied' : 'granted');

registerApp({
  ...webServices,
  billing: createServerBilling(webServices),
  clock: { now: () => new Date().toISOString() },
  createId: () => crypto.randomUUID(),
  getDeviceTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openDatabase: addDatabaseFaults(trackQueries(openSqliteDatabase)),
  secureStorage: {
    get: (key) => Promise.resolve(localStorage.getItem(key)),
    set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    delete: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  network: {
    subscribe(listener) {
      const controller = new AbortController();
      addEventListener('online', () => listener(true), { signal: controller.signal });
      addEventListener('offline', () => listener(false), { signal: controller.signal });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },
  authProviders: createFakeAuthProviders(new URLSearchParams(location.search).get('account') ?? defaultAccount).map(
    addSignInFaults,
  ),
  fileStorage: browserFileStorage,
  imagePicker: browserImagePicker,
  textRecognizer: browserTextRecognizer,
  contacts: createBrowserContacts(),
  filePicker: browserFilePicker,
  pdfViewer: browserPdfViewer,
  fileSharer: browserFileSharer,
  fileDownloader: createFetchFileDownloader(browserFileStorage),

  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  feedback: browserFeedback,
  location: createBrowserLocation(),
  // Pushes show in the dev inbox.
  push: {
    getPermission: getPushPermission,
    requestPermission: getPushPermission,
    getToken: () => Promise.resolve('ExpoPushToken[preview]'),
    subscribeToTaps: () => () => undefined,
  },
  DateTimePicker: BrowserDateTimePicker,
});
