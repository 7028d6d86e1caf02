import { DomainError, idSchema } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { sendPdf } from '../documents/document-routes.ts';
import { findDocumentByToken, loadDocumentPdf, loadViewContext } from '../documents/load-document.ts';
import { buildAdjustmentNoteView } from './adjustment-note-view.ts';
import { invoiceKind } from './invoice-kind.ts';

const params = z.object({ noteId: idSchema });

export function registerAdjustmentNoteRoute(app: App, dependencies: Dependencies): void {
  app.get('/api/adjustmentNotes/:noteId/pdf', { schema: { params } }, async (request, reply) => {
    const businessId = getBusinessId(request);
    const context = await loadViewContext(dependencies, businessId);
    const view = await buildAdjustmentNoteView(
      context,
      await context.store.get('adjustmentNotes', request.params.noteId),
    );
    return sendPdf(reply, view, await loadDocumentPdf(dependencies, businessId, view));
  });
}

export function registerPublicAdjustmentNoteRoute(app: App, dependencies: Dependencies): void {
  const schema = { params: params.extend(tokenParamsSchema.shape) };
  app.get(`${invoiceKind.publicPath}/:token/adjustments/:noteId`, { schema }, async (request, reply) => {
    const { businessId, documentId } = await findDocumentByToken(dependencies, invoiceKind, request.params.token);
    const context = await loadViewContext(dependencies, businessId);
    const note = await context.store.get('adjustmentNotes', request.params.noteId);
    if (note.invoiceId !== documentId) throw new DomainError('not_found', `Note ${note.id} belongs to another invoice`);
    const view = await buildAdjustmentNoteView(context, note);
    return sendPdf(reply, view, await loadDocumentPdf(dependencies, businessId, view));
  });
}
