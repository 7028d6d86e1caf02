import { DomainError, getLocalDate } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readLogo } from '../files/images.ts';
import type { DocumentKind, ViewContext } from './document-kind.ts';
import type { DocumentView } from './document-view.ts';
import { renderDocumentInThread } from './render-document-in-thread.ts';

export interface DocumentKey {
  businessId: string;
  documentId: string;
}

export async function findDocumentByToken(
  { database }: Dependencies,
  { table }: DocumentKind,
  publicToken: string,
): Promise<DocumentKey> {
  const key = await database
    .selectFrom(table)
    .select(['businessId', 'id as documentId'])
    .where('publicToken', '=', publicToken)
    .executeTakeFirst();
  if (!key) throw new DomainError('not_found', `Table ${table} has no row with this publicToken`);
  return key;
}

export async function loadViewContext(
  { database, clock, publicUrl }: Dependencies,
  businessId: string,
): Promise<ViewContext> {
  const store = createPostgresReader(database, businessId);
  const business = await store.get('businesses', businessId);
  return { store, business, today: getLocalDate(clock.now(), business.timezone), publicUrl };
}

export async function loadDocumentView(
  dependencies: Dependencies,
  kind: DocumentKind,
  { businessId, documentId }: DocumentKey,
): Promise<DocumentView> {
  return kind.getView(await loadViewContext(dependencies, businessId), documentId);
}

/** Returns the stored PDF of a frozen document, rendering and storing it if it is missing. Others are rendered. */
export async function loadDocumentPdf(
  { fileStorage, workerThread }: Dependencies,
  businessId: string,
  view: DocumentView,
): Promise<Buffer> {
  const storedPdf = view.frozenPdfPath === null ? null : await fileStorage.read(businessId, view.frozenPdfPath);
  if (storedPdf) return storedPdf;

  const logo = await readLogo(fileStorage, businessId, view.seller.logoFileId);
  const pdf = await renderDocumentInThread(workerThread, businessId, view, logo);
  if (view.frozenPdfPath !== null) await fileStorage.write(businessId, view.frozenPdfPath, pdf);
  return pdf;
}
