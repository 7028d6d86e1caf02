import { DomainError, listTableColumns, tableNames } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { FileStorage } from '../../services/file-storage.ts';
import { loadViewContext } from '../documents/load-document.ts';
import type { ArchiveContents, ArchiveFile } from './archive-contents.ts';
import { listDocumentFiles } from './document-files.ts';
import { loadImageFile } from './image-file.ts';
import { generateCsv, generateRowPages } from './row-pages.ts';

const IMAGE_PATH_PATTERN = /^images\/([\da-f-]{36})$/;

/** Lists a CSV of every synced table, a current PDF of every numbered document, and every stored file. */
export async function listBusinessContents(dependencies: Dependencies, businessId: string): Promise<ArchiveContents> {
  const { database, fileStorage } = dependencies;
  const context = await loadViewContext(dependencies, businessId);
  const storedPaths = await fileStorage.list(businessId);

  return {
    csvs: tableNames.map((table) => ({
      path: `Data/${table}.csv`,
      generateText: () =>
        generateCsv(
          listTableColumns(table),
          generateRowPages(database, { businessId, table, sortField: 'id' }),
          (rows) => rows,
        ),
    })),
    files: [
      ...(await listDocumentFiles(dependencies, context, { table: 'quotes' })),
      ...(await listDocumentFiles(dependencies, context, { table: 'invoices' })),
      ...(await listDocumentFiles(dependencies, context, { table: 'adjustmentNotes' })),
      ...storedPaths.map((path) => () => loadStoredFile(fileStorage, businessId, path)),
    ],
  };
}

async function loadStoredFile(fileStorage: FileStorage, businessId: string, path: string): Promise<ArchiveFile> {
  // An image is stored without an extension, which a computer needs to open it.
  const fileId = IMAGE_PATH_PATTERN.exec(path)?.[1];
  if (fileId !== undefined) return loadImageFile(fileStorage, { businessId, fileId }, `Files/${path}`);

  const content = await fileStorage.read(businessId, path);
  if (!content) throw new DomainError('not_found', `File ${path} was removed during the export`);
  return { path: `Files/${path}`, content };
}
