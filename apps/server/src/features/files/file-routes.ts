import { emptyResponseSchema, idSchema, limits } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { readImage, saveImage } from './images.ts';

const params = z.object({ fileId: idSchema });

export async function registerFileRoutes(app: App, { fileStorage }: Dependencies): Promise<void> {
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
        await saveImage(fileStorage, { businessId: getBusinessId(request), ...request.params }, request.body);
        return {};
      },
    );

    fileScope.get('/api/files/:fileId', { schema: { params } }, async (request, reply) => {
      const image = await readImage(fileStorage, { businessId: getBusinessId(request), ...request.params });
      return reply.type(image.contentType).header('cache-control', 'no-store').send(image.content);
    });
    done();
  });
}
