import type { FileStorage, ImagePicker, PdfViewer } from '@trade-service/mobile/src/services/services.ts';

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

export const browserImagePicker: ImagePicker = {
  pickFromLibrary: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.addEventListener('change', () => resolve(input.files?.[0]?.bytes() ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};

export const browserPdfViewer: PdfViewer = {
  preview: (uri) => Promise.resolve(void open(uri)),
  share: (uri) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: 'shared.pdf' }).click()),
};
