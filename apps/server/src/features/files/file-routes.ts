import { emptyResponseSchema, idSchema, limits } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { hasImage, readImage, readThumbnail, saveImage } from './images.ts';
import { createImageNormalizer } from './normalize-image.ts';
import { consumeUploadBytes, consumeUploadCount } from './upload-limits.ts';

const params = z.object({ fileId: idSchema });
const querystring = z.object({ size: z.enum(['original', 'thumbnail']).default('original') });

export async function registerFileRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const { fileStorage } = dependencies;
  const normalizeImage = createImageNormalizer();

  await app.register((fileScope: App, _options, done) => {
    fileScope.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );

    fileScope.put(
      '/api/files/:fileId',
      {
        bodyLimit: limits.imageBytes,
        schema: { params, body: z.instanceof(Buffer), response: { 200: emptyResponseSchema } },
      },
      async (request) => {
        const key = { businessId: getBusinessId(request), ...request.params };
        // A file never changes, so a repeated upload does nothing.
        if (await hasImage(fileStorage, key)) return {};
        await consumeUploadCount(dependencies, key.businessId);
        const content = await normalizeImage(request.body);
        await consumeUploadBytes(dependencies, key.businessId, content.length);
        await saveImage(fileStorage, key, content);
        return {};
      },
    );

    fileScope.get('/api/files/:fileId', { schema: { params, querystring } }, async (request, reply) => {
      const key = { businessId: getBusinessId(request), ...request.params };
      const image = await (request.query.size === 'thumbnail' ? readThumbnail : readImage)(fileStorage, key);
      return reply.type(image.contentType).header('cache-control', 'no-store').send(image.content);
    });
    done();
  });
}
