import type { Business, DocumentTable, MutationContext, StoreReader } from '@trade-service/domain';
import type { DocumentView } from './document-view.ts';

/** What differs between quotes and invoices when one is sent, printed or opened by a client. */
export interface DocumentKind {
  table: DocumentTable;
  /** The path of the public page, before its token. */
  publicPath: string;
  issue(context: MutationContext, documentId: string, contentHash: string): Promise<void>;
  getView(context: ViewContext, documentId: string): Promise<DocumentView>;
  /** Returns the further documents that an email about this one attaches. */
  listRelatedViews?(context: ViewContext, documentId: string): Promise<DocumentView[]>;
}

export interface ViewContext {
  store: StoreReader;
  business: Business;
  today: string;
  publicUrl: string;
}
