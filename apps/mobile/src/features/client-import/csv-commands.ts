import {
  CSV_TOO_LARGE_WORDING,
  csvLimits,
  csvPreviewSchema,
  emptyResponseSchema,
  type CsvPreview,
  type ImportedClient,
} from '@trade-service/domain';
import type { PickedFile } from '../../services/file-picker.ts';
import type { Account } from '../../sync/account.ts';

export type CsvCheck = { fileName: string } & ({ preview: CsvPreview } | { refusalWording: string });

/** Asks the server what importing `file` would do. */
export async function checkCsvFile({ sync, api }: Account, file: PickedFile): Promise<CsvCheck> {
  const fileName = file.name;
  if (file.byteCount > csvLimits.byteCount) return { fileName, refusalWording: CSV_TOO_LARGE_WORDING };
  // The server finds duplicates among its own rows, so it needs the pending edits first.
  await sync.flush();
  const preview = await api.postFile('/api/clients/import-preview', await file.readBytes(), csvPreviewSchema);
  const fileProblem = preview.problems.find(({ rowNumber }) => rowNumber === null);
  return fileProblem ? { fileName, refusalWording: fileProblem.message } : { fileName, preview };
}

export async function postImportBatch({ api }: Account, clients: ImportedClient[]): Promise<void> {
  await api.post('/api/clients/import', { clients }, emptyResponseSchema);
}
