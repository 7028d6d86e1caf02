import { getErrorCode, hashItems, type LineItem } from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';

type GuardedUpdate = (baseItems: LineItem[], update: (baseItemsHash: string | null) => Promise<void>) => Promise<void>;

/** Returns a function that runs an update, and asks before it replaces items that another device changed meanwhile. */
export function useGuardedUpdate(): GuardedUpdate {
  const { feedback } = useServices();
  return async (baseItems, update) => {
    try {
      await update(hashItems(baseItems));
    } catch (error) {
      if (getErrorCode(error) !== 'stale_items') throw error;
      const shouldOverwrite = await feedback.confirm({
        title: 'The items changed on another device',
        message: 'Replace them with the items on this screen?',
        confirmLabel: 'Use my items',
        cancelLabel: 'Cancel',
        isDestructive: true,
      });
      if (!shouldOverwrite) throw error;
      await update(null);
    }
  };
}
