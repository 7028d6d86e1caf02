import type { Coordinates, IdentityProvider } from '@trade-service/domain';
import type { ComponentType } from 'react';
import type { SqlConnection } from '../database/sql-connection.ts';
import type { Billing } from './billing.ts';
import type { Contacts } from './contacts.ts';
import type { FilePicker } from './file-picker.ts';
import type { FileDownloader, FileSharer } from './file-transfer.ts';

/** The device features and outside services that an entry point injects. */
export interface Services {
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
  createId: () => string;
  getDeviceTimezone: () => string | null;
  openDatabase: (name: string) => Promise<SqlConnection>;
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  network: Network;
  authProviders: AuthProvider[];
  billing: Billing;
  imagePicker: ImagePicker;
  textRecognizer: TextRecognizer;
  contacts: Contacts;
  filePicker: FilePicker;
  pdfViewer: PdfViewer;
  fileSharer: FileSharer;
  fileDownloader: FileDownloader;
  browser: Browser;
  clipboard: Clipboard;
  feedback: Feedback;
  location: LocationService;
  push: PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

export type Fetch = (
  url: string,
  options: { method: string; headers: Record<string, string>; body?: string | Bytes; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'json' | 'arrayBuffer'>>;

export interface Clock {
  /** Returns the current instant as ISO 8601 in UTC. */
  now(): string;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/** Permanent storage, addressed by relative path because iOS moves the app's directory on update. */
export interface FileStorage {
  /** Returns the file's URI. */
  write(path: string, content: Bytes): Promise<string>;
  /** Returns null if the file does not exist. */
  read(path: string): Promise<Bytes | null>;
  /** Returns a URI that an image or a viewer can open, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  deleteDirectory(path: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SignInButtonProps {
  onPress: () => void;
}

export interface AuthProvider {
  name: IdentityProvider;
  /** The provider's own button, as its brand rules require. */
  Button: ComponentType<SignInButtonProps>;
  /** Returns an ID token that embeds `nonce`, or null if the user cancelled. */
  signIn(nonce: string): Promise<{ idToken: string; authorizationCode?: string } | null>;
}

export interface ImagePicker {
  /** Shows the system's prompt, unless the user has already answered it. */
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Returns a JPEG no larger than the image limits, or null if the user cancelled. */
  takePhoto(): Promise<Bytes | null>;
  /** Returns up to `selectionLimit` JPEGs or PNGs no larger than the image limits, and none if the user cancelled. */
  pickFromLibrary(selectionLimit: number): Promise<Bytes[]>;
  /** Returns, once, the images of a camera or gallery that was open when the system ended the app. */
  takePendingImages(): Promise<Bytes[]>;
}

export interface TextRecognizer {
  /** Returns the lines of text in the image at `uri`. Runs on the device, without a connection. */
  recognizeText(uri: string): Promise<string[]>;
}

export interface PdfViewer {
  preview(uri: string): Promise<void>;
  share(uri: string): Promise<void>;
}

export interface Browser {
  /** Shows a web page over the app. Resolves when the page closes on iOS, and once it has opened on Android. */
  open(url: string): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Feedback {
  showToast(message: string, kind: 'progress' | 'success' | 'error'): void;
  /** Resolves true if the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  playSuccessHaptic(): void;
  playSelectionHaptic(): void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<PermissionStatus>;
}

export interface LocationService extends Permission {
  /** Returns null if the address is not found. */
  geocode(address: string): Promise<Coordinates | null>;
  /** Call once at start-up, outside React: the system can deliver a position while no screen exists. */
  setPositionHandler(handle: (position: Coordinates) => Promise<void>): void;
  /** Delivers a position every 30 seconds, also behind another app or a locked screen. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface PushService extends Permission {
  getToken(): Promise<string>;
  /** Calls `listener` with the data of each tapped push, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  onChange: (value: string) => void;
}
