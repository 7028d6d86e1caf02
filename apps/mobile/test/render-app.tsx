import { randomUUID } from 'node:crypto';
import { cleanup, configure, fireEvent, screen } from '@testing-library/react-native';
import { TEST_NOW } from '@trade-service/domain/testing';
import { renderRouter } from 'expo-router/testing-library';
import { createFakeAuthProviders } from '../../../dev/fakes/device/fake-auth-providers.tsx';
import { createFakeBilling } from '../../../dev/fakes/device/fake-billing.ts';
import { createFakeContacts } from '../../../dev/fakes/device/fake-contacts.ts';
import { createMemoryFileStorage } from '../../../dev/fakes/node/memory-file-storage.ts';
import { createSqliteOpener } from '../../../dev/fakes/node/node-sqlite.ts';
import { NativeDateTimePicker } from '../src/adapters/native-date-time-picker.tsx';
import { ServicesContext } from '../src/services/services-context.ts';
import type { Fetch, Permission, Services } from '../src/services/services.ts';

declare const nodeFetch: Fetch;

configure({ asyncUtilTimeout: 30_000 });

const serverUrl = String(process.env.TEST_SERVER_URL);

const grantedPermission: Permission = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
};

export interface TestDevice {
  accountName: string;
  services: Services;
  setOnline: (isOnline: boolean) => void;
}

/** Returns a phone with empty storage, whose sign-in opens a new account on the test server. */
export function createTestDevice(): TestDevice {
  const accountName = randomUUID();
  const secureValues = new Map<string, string>();
  const network = { isOnline: true, listener: (_isOnline: boolean): void => undefined };
  const services: Services = {
    serverUrl,
    fetch: nodeFetch,
    clock: { now: () => TEST_NOW },
    createId: randomUUID,
    getDeviceTimezone: () => 'Australia/Perth',
    openDatabase: createSqliteOpener(),
    fileStorage: createMemoryFileStorage(),
    secureStorage: {
      get: (key) => Promise.resolve(secureValues.get(key) ?? null),
      set: (key, value) => Promise.resolve(void secureValues.set(key, value)),
      delete: (key) => Promise.resolve(void secureValues.delete(key)),
    },
    network: {
      subscribe(listener) {
        network.listener = listener;
        listener(network.isOnline);
        return () => undefined;
      },
    },
    authProviders: createFakeAuthProviders(accountName),
    billing: createFakeBilling(),
    imagePicker: {
      requestCameraPermission: () => Promise.resolve('granted'),
      takePhoto: () => Promise.resolve(null),
      pickFromLibrary: () => Promise.resolve([]),
      takePendingImages: () => Promise.resolve([]),
    },
    textRecognizer: { recognizeText: () => Promise.resolve([]) },
    contacts: createFakeContacts(),
    filePicker: { pickFile: () => Promise.resolve(null) },
    pdfViewer: { preview: jest.fn(), share: jest.fn() },
    fileSharer: { share: jest.fn() },
    fileDownloader: { download: jest.fn() },
    browser: { open: jest.fn(() => Promise.resolve()) },
    clipboard: { copy: jest.fn(() => Promise.resolve()) },
    feedback: {
      showToast: jest.fn(),
      confirm: jest.fn(() => Promise.resolve(true)),
      playSuccessHaptic: jest.fn(),
      playSelectionHaptic: jest.fn(),
    },
    location: {
      ...grantedPermission,
      geocode: () => Promise.resolve(null),
      setPositionHandler: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
    },
    push: {
      ...grantedPermission,
      getToken: () => Promise.resolve(`ExpoPushToken[${accountName}]`),
      subscribeToTaps: jest.fn(() => () => undefined),
    },
    DateTimePicker: NativeDateTimePicker,
  };

  function setOnline(isOnline: boolean): void {
    network.isOnline = isOnline;
    network.listener(isOnline);
  }
  return { accountName, services, setOnline };
}

/** Renders the real routes. */
export async function renderApp({ services }: TestDevice, initialUrl = '/'): ReturnType<typeof renderRouter> {
  // The act check needs the test to start every state update. Here live queries and the long poll start them, on real
  // I/O that lasts as long as the app, so no `act` scope can enclose them. Tests wait with `findBy` instead, and
  // `fireEvent` still turns the check on for its own scope.
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
  const rendering = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter turns on fake timers, which would not wait for the server. They are turned off before the first
  // `await`, because the previous test's aborted requests still have real timeouts to clear.
  jest.useRealTimers();
  return rendering;
}

/** Renders the app, signed in to a new copy of the demo business. */
export async function renderDemoApp(device = createTestDevice()): Promise<TestDevice> {
  await nodeFetch(`${serverUrl}/dev/demo/${device.accountName}`, {
    method: 'POST',
    headers: {},
    signal: new AbortController().signal,
  });
  await renderApp(device);
  await pressByText('Continue with Google');
  await screen.findByText('Needs you');
  return device;
}

/** Returns a phone that has synced the demo business and closed the app. `renderApp` launches it without the cost of a sign-in. */
export async function createSignedInDevice(device = createTestDevice()): Promise<TestDevice> {
  // Otherwise each launch registers a push token, and logs a warning if its test ends first.
  device.services.push.getPermission = () => Promise.resolve('denied');
  await renderDemoApp(device);
  await cleanup();
  return device;
}

/** Presses each control in turn, by its text. The last match is the one on top. */
export async function pressByText(...texts: string[]): Promise<void> {
  for (const text of texts) await pressLast(await screen.findAllByText(text));
}

export async function pressByLabel(label: string | RegExp): Promise<void> {
  await pressLast(await screen.findAllByLabelText(label));
}

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await fireEvent.changeText(await screen.findByLabelText(label), value);
}

async function pressLast(elements: ReturnType<typeof screen.getAllByText>): Promise<void> {
  const element = elements.at(-1);
  if (element) await fireEvent.press(element);
}
