import { buildFileName, type DateRange } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { ViewContext } from '../documents/document-kind.ts';
import type { DocumentView } from '../documents/document-view.ts';
import { loadDocumentPdf } from '../documents/load-document.ts';
import { buildAdjustmentNoteView } from '../invoices/adjustment-note-view.ts';
import { invoiceKind } from '../invoices/invoice-kind.ts';
import { quoteKind } from '../quotes/quote-kind.ts';
import type { FileSource } from './archive-contents.ts';
import { createPathAllocator } from './path-allocator.ts';

type PrintedTable = 'invoices' | 'adjustmentNotes' | 'quotes';

const printers: Record<
  PrintedTable,
  { directory: string; getView: (context: ViewContext, id: string) => Promise<DocumentView> }
> = {
  invoices: { directory: 'Invoices', getView: invoiceKind.getView },
  quotes: { directory: 'Quotes', getView: quoteKind.getView },
  adjustmentNotes: {
    directory: 'Adjustment notes',
    getView: async (context, id) => buildAdjustmentNoteView(context, await context.store.get('adjustmentNotes', id)),
  },
};

/** Returns the PDF of each numbered document of `table`, or of those issued in `range`. */
export async function listDocumentFiles(
  dependencies: Dependencies,
  context: ViewContext,
  { table, range }: { table: PrintedTable; range?: DateRange },
): Promise<FileSource[]> {
  const businessId = context.business.id;
  let query = dependencies.database
    .selectFrom(table)
    .select(['id', 'number'])
    .where('businessId', '=', businessId)
    .where('number', 'is not', null)
    .orderBy('number');
  if (range) query = query.where('issueDate', '>=', range.firstDate).where('issueDate', '<=', range.lastDate);

  const { directory, getView } = printers[table];
  const allocatePath = createPathAllocator();
  return (await query.execute()).map(({ id, number }) => {
    const path = `${allocatePath(`${directory}/${buildFileName(String(number))}`)}.pdf`;
    return async () => ({ path, content: await loadDocumentPdf(dependencies, businessId, await getView(context, id)) });
  });
}
