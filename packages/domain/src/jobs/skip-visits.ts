import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { MAX_MOVE_COUNT } from './move-visits.ts';
import { skipVisit } from './visit-progress.ts';
import { visitReferenceSchema } from './visit.ts';

export const skipVisitsInputSchema = z.object({ visits: z.array(visitReferenceSchema).max(MAX_MOVE_COUNT) });

/** Skips visits as one edit. Unlike `skipVisit`, it sets the reminder to tell their clients. */
export async function skipVisits(
  context: MutationContext,
  { visits }: z.infer<typeof skipVisitsInputSchema>,
): Promise<void> {
  for (const visit of visits) await skipVisit(context, { visit });
  await setSkipReminders(context, { visitIds: visits.map(({ id }) => id), hasSkipReminder: true });
}

export const setSkipRemindersInputSchema = z.object({
  visitIds: z.array(idSchema).max(MAX_MOVE_COUNT),
  hasSkipReminder: z.boolean(),
});

/** Sets or clears the reminder to tell the clients of skipped visits. A visit that is not skipped is not changed. */
export async function setSkipReminders(
  { store }: MutationContext,
  { visitIds, hasSkipReminder }: z.infer<typeof setSkipRemindersInputSchema>,
): Promise<void> {
  for (const visitId of visitIds) {
    const visit = await store.find('visits', visitId);
    if (visit?.state === 'skipped') await store.update('visits', visitId, { hasSkipReminder });
  }
}
