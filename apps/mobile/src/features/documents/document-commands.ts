import {
  deriveId,
  DomainError,
  getErrorCode,
  sendResponseSchema,
  type DocumentTable,
  type SendRequest,
  type SendResponse,
} from '@trade-service/domain';
import { retry } from 'es-toolkit/function';
import type { z } from 'zod';
import { findBusiness } from '../../database/find-business.ts';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import type { Account } from '../../sync/account.ts';
import { isTimeoutError, isUnreachableError, type ApiClient } from '../../sync/api-client.ts';
import { uploadFileIfQueued } from '../../sync/files.ts';

export interface DocumentReference {
  table: DocumentTable;
  documentId: string;
}

type PdfReference = DocumentReference | { table: 'adjustmentNotes'; documentId: string };

const pdfNouns = { quotes: 'Quote', invoices: 'Invoice', adjustmentNotes: 'Adjustment-note' };

const RETRY_DELAY_MS = 1000;

export async function sendDocument(
  account: Account,
  { table, documentId }: DocumentReference,
  request: SendRequest,
): Promise<SendResponse> {
  await flushForRendering(account);
  return postDelivery(account.api, `/api/${table}/${documentId}/send`, request, sendResponseSchema);
}

/**
 * Posts a send. If the response is lost or is a server error, repeats it once, which `deliveryId` makes safe.
 * Throws `delivery_unconfirmed` if the repeat fails in the same way, since the message may have been sent.
 * A request that hung throws that at once, because a repeat would double the user's wait.
 */
export async function postDelivery<Request extends { deliveryId: string }, Outcome>(
  api: ApiClient,
  path: string,
  request: Request,
  outcomeSchema: z.ZodType<Outcome>,
): Promise<Outcome> {
  try {
    const shouldRetry = (error: unknown): boolean => isOutcomeUnknown(error) && !isTimeoutError(error);
    const retryOptions = { retries: 1, delay: RETRY_DELAY_MS, shouldRetry };
    return await retry(() => api.post(path, request, outcomeSchema), retryOptions);
  } catch (error) {
    if (!isOutcomeUnknown(error)) throw error;
    throw new DomainError('delivery_unconfirmed', `Delivery ${request.deliveryId} got no outcome`, { cause: error });
  }
}

function isOutcomeUnknown(error: unknown): boolean {
  return ['server_unavailable', 'internal_error'].includes(getErrorCode(error));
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
    const downloadedUri = isUnreachableError(error)
      ? await fileStorage.getUri(await getPdfPath(account, reference))
      : null;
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
