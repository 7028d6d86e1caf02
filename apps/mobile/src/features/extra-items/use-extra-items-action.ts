import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { getVisitExtras } from './extra-item-queries.ts';
import { formatExtraItems } from './extra-item-wording.ts';

/**
 * Returns the action that opens a visit's extra items, and lists them as its subtitle. Returns false for a skipped visit
 * or one that is not of a series. With `shouldBillAfter`, closing the extra items opens the billing sheet.
 */
export function useExtraItemsAction(summary: VisitSummary, { shouldBillAfter = false } = {}): Action | false {
  const { visit, job } = summary;
  const { openExtraItems } = useVisitActions();
  const query = useLiveQuery(getVisitExtras, { visitId: visit.id });
  if (job.scheduleType !== 'recurring' || visit.state === 'skipped') return false;

  // The query keeps the previous visit's result until its own arrives.
  const extraItems =
    query.status === 'success' ? query.data.extraItems.filter((item) => item.visitId === visit.id) : [];
  return {
    label: extraItems.length > 0 ? 'Extras' : 'Add extras',
    subtitle: extraItems.length > 0 ? formatExtraItems(extraItems) : undefined,
    icon: PackagePlus,
    onPress: () => openExtraItems(summary, { shouldBillAfter }),
  };
}
