import type {
  Bytes,
  FileStorage,
  ImagePicker,
  PdfViewer,
  TextRecognizer,
} from '@trade-service/mobile/src/services/services.ts';
import { readEmbeddedText } from '../fakes/embedded-text.ts';

const openCache = (): Promise<Cache> => caches.open('files');
const toCacheUrl = (path: string): string => new URL(`/files/${path}`, location.origin).href;

export const browserFileStorage: FileStorage = {
  async write(path, content) {
    const blob = new Blob([content], { type: path.endsWith('.pdf') ? 'application/pdf' : '' });
    await (await openCache()).put(toCacheUrl(path), new Response(blob));
    return URL.createObjectURL(blob);
  },

  async read(path) {
    const response = await (await openCache()).match(toCacheUrl(path));
    return response ? response.bytes() : null;
  },

  async getUri(path) {
    const response = await (await openCache()).match(toCacheUrl(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (request.url.startsWith(toCacheUrl(`${path}/`))) await cache.delete(request);
    }
  },
};

/** The camera is a file chooser too. To try a denial, set the local storage key `cameraPermission` to `denied`. */
export const browserImagePicker: ImagePicker = {
  requestCameraPermission: () =>
    Promise.resolve(localStorage.getItem('cameraPermission') === 'denied' ? 'denied' : 'granted'),
  takePhoto: async () => (await chooseImages(1))[0] ?? null,
  pickFromLibrary: chooseImages,
  takePendingImages: () => Promise.resolve([]),
};

export const browserTextRecognizer: TextRecognizer = {
  recognizeText: async (uri) => readEmbeddedText(await (await fetch(uri)).bytes()).split('\n'),
};

export const browserPdfViewer: PdfViewer = {
  preview: (uri) => Promise.resolve(void open(uri)),
  share: (uri) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: 'shared.pdf' }).click()),
};

async function chooseImages(selectionLimit: number): Promise<Bytes[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: selectionLimit > 1,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, selectionLimit)
      .map((file) => file.bytes()),
  );
}
