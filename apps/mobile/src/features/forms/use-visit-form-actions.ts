import { uniqBy } from 'es-toolkit/array';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { listOpenEntries } from './entry-queries.ts';
import { openEntry } from './entry-row.tsx';
import { describeProgress } from './form-wording.ts';

/** Returns an action for each form that is still to be completed on a visit. Copies of one form take turns. */
export function useVisitFormActions(visitId: string): Action[] {
  const today = useToday();
  const { timezone } = useBusiness();
  const query = useLiveQuery(listOpenEntries, { visitId });
  return uniqBy(query.status === 'success' ? query.data : [], ({ name }) => name).map((entry) => ({
    label: `Fill in ${entry.name}`,
    subtitle: describeProgress(entry, today, timezone),
    icon: ClipboardList,
    onPress: () => openEntry(entry),
  }));
}
