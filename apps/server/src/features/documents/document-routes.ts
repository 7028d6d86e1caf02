import { DomainError, idSchema, sendRequestSchema, sendResponseSchema } from '@trade-service/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { readLogo } from '../files/images.ts';
import type { DocumentKind } from './document-kind.ts';
import { getDocumentName, type DocumentView } from './document-view.ts';
import { findDocumentByToken, loadDocumentPdf, loadDocumentView } from './load-document.ts';
import { sendDocument } from './send-document.ts';

const params = z.object({ documentId: idSchema });

export function registerDocumentRoutes(app: App, dependencies: Dependencies, kind: DocumentKind): void {
  app.post(
    `/api/${kind.table}/:documentId/send`,
    { schema: { params, body: sendRequestSchema, response: { 200: sendResponseSchema } } },
    (request) =>
      sendDocument(dependencies, kind, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );

  app.get(`/api/${kind.table}/:documentId/pdf`, { schema: { params } }, async (request, reply) => {
    const businessId = getBusinessId(request);
    const view = await loadDocumentView(dependencies, kind, { businessId, ...request.params });
    return sendPdf(reply, view, await loadDocumentPdf(dependencies, businessId, view));
  });
}

export function registerPublicDocumentRoutes(app: App, dependencies: Dependencies, kind: DocumentKind): void {
  const options = { schema: { params: tokenParamsSchema } };

  app.get(`${kind.publicPath}/:token/pdf`, options, async (request, reply) => {
    const key = await findDocumentByToken(dependencies, kind, request.params.token);
    const view = await loadDocumentView(dependencies, kind, key);
    return sendPdf(reply, view, await loadDocumentPdf(dependencies, key.businessId, view));
  });

  app.get(`${kind.publicPath}/:token/logo`, options, async (request, reply) => {
    const key = await findDocumentByToken(dependencies, kind, request.params.token);
    const { seller } = await loadDocumentView(dependencies, kind, key);
    const logo = await readLogo(dependencies.fileStorage, key.businessId, seller.logoFileId);
    if (!logo) throw new DomainError('not_found', `Business ${key.businessId} has no logo`);
    return reply.type('image/png').send(logo);
  });
}

// A document name holds only letters, digits, spaces, dashes and underscores, so it needs no escaping.
export function sendPdf(reply: FastifyReply, view: DocumentView, pdf: Buffer): FastifyReply {
  return reply
    .type('application/pdf')
    .header('cache-control', 'no-store')
    .header('content-disposition', `inline; filename="${getDocumentName(view)}.pdf"`)
    .send(pdf);
}
