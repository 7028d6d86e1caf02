import {
  deliveryOutcomeSchema,
  getFormReportFileName,
  listAnswerFileIds,
  type DeliveryOutcome,
  type EmailFormReportRequest,
  type FormEntry,
} from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { isUnreachableError } from '../../sync/api-client.ts';
import { uploadFileIfQueued } from '../../sync/files.ts';
import { flushForRendering, postDelivery } from '../documents/document-commands.ts';

export async function postReportEmail(
  account: Account,
  entry: FormEntry,
  request: EmailFormReportRequest,
): Promise<DeliveryOutcome> {
  await flushEntry(account, entry);
  return postDelivery(account.api, `/api/formEntries/${entry.id}/email`, request, deliveryOutcomeSchema);
}

/** Returns the local URI of a completed entry's report. Without a connection, an earlier download serves. */
export async function getReportUri(
  account: Account,
  entry: FormEntry,
  shouldAllowMissingFiles: boolean,
): Promise<string> {
  const { api, fileStorage, userId } = account;
  // A report that lacks pictures has its own directory, so that it never stands in for the full one.
  const variant = shouldAllowMissingFiles ? 'partial' : 'full';
  const path = `${userId}/documents/${entry.id}/${variant}/${getFormReportFileName(entry.name)}`;
  try {
    await flushEntry(account, entry);
    const pdf = await api.download(
      `/api/formEntries/${entry.id}/pdf?shouldAllowMissingFiles=${shouldAllowMissingFiles}`,
    );
    return await fileStorage.write(path, pdf);
  } catch (error) {
    const downloadedUri = isUnreachableError(error) ? await fileStorage.getUri(path) : null;
    if (downloadedUri === null) throw error;
    return downloadedUri;
  }
}

async function flushEntry(account: Account, { answers }: FormEntry): Promise<void> {
  await flushForRendering(account);
  for (const fileId of listAnswerFileIds(answers)) await uploadFileIfQueued(account, fileId);
}
