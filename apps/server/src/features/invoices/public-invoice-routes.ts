import { getErrorCode, getInvoiceDisplayStatus, getOverpaidCents } from '@trade-service/domain';
import { compact, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { contentSecurityDirectives, sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { copyScriptSource } from '../../pages/copyable-details.ts';
import { startCheckout } from '../card-payments/start-checkout.ts';
import { findDocumentByToken, loadViewContext } from '../documents/load-document.ts';
import { getTransferDetails } from '../documents/seller-details.ts';
import { buildInvoiceView, invoiceKind } from './invoice-kind.ts';
import { renderInvoicePage } from './invoice-page.ts';

const pageQuerySchema = z.object({ result: z.string().optional() });

export function registerPublicInvoiceRoutes(app: App, dependencies: Dependencies): void {
  const route = `${invoiceKind.publicPath}/:token`;
  // Browsers apply formAction to the redirect that follows a form too.
  const directives = {
    ...contentSecurityDirectives,
    scriptSrc: [copyScriptSource],
    formAction: compact(["'self'", dependencies.paymentGateway?.checkoutOrigin]),
  };
  const pageOptions = {
    schema: { params: tokenParamsSchema, querystring: pageQuerySchema },
    helmet: { contentSecurityPolicy: { useDefaults: false, directives } },
  };

  app.get(route, pageOptions, async (request, reply) => {
    const { token } = request.params;
    const { businessId, documentId } = await findDocumentByToken(dependencies, invoiceKind, token);
    const context = await loadViewContext(dependencies, businessId);
    const invoice = await context.store.get('invoices', documentId);
    const page = renderInvoicePage({
      view: await buildInvoiceView(context, invoice),
      path: `${invoiceKind.publicPath}/${token}`,
      status: getInvoiceDisplayStatus(invoice, context.today),
      overpaidCents: getOverpaidCents(invoice),
      // The current account, not the frozen one, which may have been closed since.
      transferDetails: getTransferDetails(context.business, invoice.number),
      adjustmentNotes: sortBy(await context.store.list('adjustmentNotes', 'invoiceId', documentId), ['createdAt']),
      checkoutResult: request.query.result,
    });
    return sendPage(reply, page);
  });

  app.post(`${route}/pay`, { schema: { params: tokenParamsSchema } }, async (request, reply) => {
    const { token } = request.params;
    const key = await findDocumentByToken(dependencies, invoiceKind, token);
    const checkoutUrl = await startCheckout(dependencies, key).catch((error: unknown) => {
      if (getErrorCode(error) !== 'stripe_unavailable') throw error;
      request.log.warn({ err: error }, 'Checkout not started');
      return null;
    });
    // The page of an invoice that has been settled meanwhile ignores the result.
    return reply.redirect(checkoutUrl ?? `${invoiceKind.publicPath}/${token}?result=unavailable`, 303);
  });
}
