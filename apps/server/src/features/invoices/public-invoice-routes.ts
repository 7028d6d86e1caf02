import { getInvoiceDisplayStatus } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { findDocumentByToken, loadViewContext } from '../documents/load-document.ts';
import { getTransferDetails } from '../documents/seller-details.ts';
import { buildInvoiceView, invoiceKind } from './invoice-kind.ts';
import { renderInvoicePage } from './invoice-page.ts';

export function registerPublicInvoiceRoutes(app: App, dependencies: Dependencies): void {
  app.get(`${invoiceKind.publicPath}/:token`, { schema: { params: tokenParamsSchema } }, async (request, reply) => {
    const { token } = request.params;
    const { businessId, documentId } = await findDocumentByToken(dependencies, invoiceKind, token);
    const context = await loadViewContext(dependencies, businessId);
    const invoice = await context.store.get('invoices', documentId);
    const page = renderInvoicePage({
      view: await buildInvoiceView(context, invoice),
      path: `${invoiceKind.publicPath}/${token}`,
      status: getInvoiceDisplayStatus(invoice, context.today),
      // The current account, not the frozen one, which may have been closed since.
      transferDetails: getTransferDetails(context.business, invoice.number),
    });
    return sendPage(reply, page);
  });
}
