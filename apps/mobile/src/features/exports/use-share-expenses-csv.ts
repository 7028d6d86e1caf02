import { buildFileName } from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { buildExpensesCsv, type ExpenseCsvFilter } from './expenses-csv.ts';

/** Returns the action that shares expenses as a CSV. It works offline. */
export function useShareExpensesCsv(): AsyncAction<[filter: ExpenseCsvFilter]> {
  const { feedback, fileSharer } = useServices();
  const { database, fileStorage, userId } = useAccount();
  const { name } = useBusiness();

  return useAction(async (filter: ExpenseCsvFilter) => {
    const csv = await buildExpensesCsv(database.reader, filter);
    if (csv === null) return feedback.showToast('There are no expenses to export.', 'error');

    const directory = `${userId}/exports/csv`;
    const fileName = buildFileName(
      name,
      'expenses',
      filter.category ?? '',
      filter.firstDate ?? '',
      filter.lastDate ?? '',
    );
    await fileStorage.deleteDirectory(directory);
    const uri = await fileStorage.write(`${directory}/${fileName}.csv`, new TextEncoder().encode(csv));
    await fileSharer.share(uri, 'csv');
  });
}
