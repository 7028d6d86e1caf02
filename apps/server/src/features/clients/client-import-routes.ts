import { csvLimits, csvPreviewSchema, emptyResponseSchema, importClientsInputSchema } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { parseCsvInThread } from './parse-csv-in-thread.ts';
import { previewClientImport } from './preview-client-import.ts';
import { saveImportedClients } from './save-imported-clients.ts';

const PREVIEWS_PER_MINUTE = 10;
const PARSE_TIMEOUT_MS = 30_000;

/** The server keeps nothing between the two routes: the app posts the preview's clients back in batches. */
export async function registerClientImportRoutes(app: App, dependencies: Dependencies): Promise<void> {
  await app.register((importScope: App, _options, done) => {
    importScope.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );

    importScope.post(
      '/api/clients/import-preview',
      { bodyLimit: csvLimits.byteCount, schema: { body: z.instanceof(Buffer), response: { 200: csvPreviewSchema } } },
      async (request) => {
        const businessId = getBusinessId(request);
        const key = `import-preview ${businessId}`;
        await consumeRateLimit(dependencies, { key, maxRequestCount: PREVIEWS_PER_MINUTE, windowMinutes: 1 });
        const upload = { bytes: request.body, timeoutMs: PARSE_TIMEOUT_MS };
        const parsedCsv = await parseCsvInThread(dependencies.workerThread, businessId, upload);
        return previewClientImport(dependencies.database, businessId, parsedCsv);
      },
    );

    importScope.post(
      '/api/clients/import',
      { schema: { body: importClientsInputSchema, response: { 200: emptyResponseSchema } } },
      async (request) => {
        await saveImportedClients(dependencies, getBusinessId(request), request.body.clients);
        return {};
      },
    );
    done();
  });
}
