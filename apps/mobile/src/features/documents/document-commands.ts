import {
  deriveId,
  getErrorCode,
  sendResponseSchema,
  type DocumentTable,
  type SendRequest,
  type SendResponse,
} from '@trade-service/domain';
import { findBusiness } from '../../database/find-business.ts';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import type { Account } from '../../sync/account.ts';
import { uploadFileIfQueued } from '../../sync/files.ts';

export interface DocumentReference {
  table: DocumentTable;
  documentId: string;
}

type PdfReference = DocumentReference | { table: 'adjustmentNotes'; documentId: string };

const pdfNouns = { quotes: 'Quote', invoices: 'Invoice', adjustmentNotes: 'Adjustment-note' };

export async function sendDocument(
  account: Account,
  { table, documentId }: DocumentReference,
  request: SendRequest,
): Promise<SendResponse> {
  await flushForRendering(account);
  return account.api.post(`/api/${table}/${documentId}/send`, request, sendResponseSchema);
}

/** Returns the local URI of a document's current PDF. Without a connection, an earlier download of the same state serves. */
export async function getPdfUri(account: Account, reference: PdfReference): Promise<string> {
  const { api, fileStorage } = account;
  try {
    await flushForRendering(account);
    const pdf = await api.download(`/api/${reference.table}/${reference.documentId}/pdf`);
    await fileStorage.deleteDirectory(getPdfDirectory(account, reference));
    return await fileStorage.write(await getPdfPath(account, reference), pdf);
  } catch (error) {
    const isUnreachable = ['offline', 'server_unavailable'].includes(getErrorCode(error));
    const downloadedUri = isUnreachable ? await fileStorage.getUri(await getPdfPath(account, reference)) : null;
    if (downloadedUri === null) throw error;
    return downloadedUri;
  }
}

/** The server renders from its own rows and files, so it needs the pending edits and the logo first. */
export async function flushForRendering(account: Account): Promise<void> {
  await account.sync.flush();
  const logoFileId = (await findBusiness(account.database.reader))?.logoFileId;
  if (logoFileId) await uploadFileIfQueued(account, logoFileId);
}

function getPdfDirectory({ userId }: Account, { documentId }: PdfReference): string {
  return `${userId}/documents/${documentId}`;
}

// The file name is what the client sees when the PDF is shared.
async function getPdfPath(account: Account, reference: PdfReference): Promise<string> {
  const row = await createSqliteReader(account.database.reader).get(reference.table, reference.documentId);
  const rowHash = deriveId(row.id, JSON.stringify(row));
  return `${getPdfDirectory(account, reference)}/${rowHash}/${pdfNouns[reference.table]}-${row.number ?? 'draft'}.pdf`;
}
