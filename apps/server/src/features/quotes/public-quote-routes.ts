import { answerQuote, DomainError, getQuoteDisplayStatus } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { findDocumentByToken, loadViewContext } from '../documents/load-document.ts';
import { buildQuoteView, quoteKind } from './quote-kind.ts';
import { renderQuotePage } from './quote-page.ts';

const pageQuerySchema = z.object({ result: z.string().optional() });
const answerFormSchema = z.object({ answer: z.enum(['accept', 'decline']), revision: z.coerce.number().int() });

export function registerPublicQuoteRoutes(app: App, dependencies: Dependencies): void {
  const route = `${quoteKind.publicPath}/:token`;

  app.get(route, { schema: { params: tokenParamsSchema, querystring: pageQuerySchema } }, async (request, reply) => {
    const { token } = request.params;
    const { businessId, documentId } = await findDocumentByToken(dependencies, quoteKind, token);
    const context = await loadViewContext(dependencies, businessId);
    const quote = await context.store.get('quotes', documentId);
    const page = renderQuotePage({
      view: await buildQuoteView(context, quote),
      path: `${quoteKind.publicPath}/${token}`,
      status: getQuoteDisplayStatus(quote, context.today),
      revision: quote.revision,
      answerResult: request.query.result,
    });
    return sendPage(reply, page);
  });

  app.post(route, { schema: { params: tokenParamsSchema, body: answerFormSchema } }, async (request, reply) => {
    const { token } = request.params;
    const { businessId, documentId } = await findDocumentByToken(dependencies, quoteKind, token);
    let result = 'recorded';
    try {
      await writeBusiness(dependencies, businessId, (context) =>
        answerQuote(context, { quoteId: documentId, ...request.body }),
      );
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      result = error.code;
    }
    return reply.redirect(`${quoteKind.publicPath}/${token}?result=${result}`, 303);
  });
}
