import type { FileDownloader } from '../../../apps/mobile/src/services/file-transfer.ts';
import type { FileStorage } from '../../../apps/mobile/src/services/services.ts';

/** Stands in for the native download task. It buffers the response, then writes it to `fileStorage`. */
export function createFetchFileDownloader(fileStorage: FileStorage): FileDownloader {
  return {
    async download({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok || !response.body) throw new Error(`The response has status ${response.status}; expected 200`);

      const reader: ReadableStreamDefaultReader<Uint8Array> = response.body.getReader();
      const chunks: { chunk: Uint8Array; offset: number }[] = [];
      let byteCount = 0;
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        chunks.push({ chunk: result.value, offset: byteCount });
        byteCount += result.value.length;
        onProgress(byteCount);
      }

      const content = new Uint8Array(byteCount);
      for (const { chunk, offset } of chunks) content.set(chunk, offset);
      return fileStorage.write(path, content);
    },
  };
}
