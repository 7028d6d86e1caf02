import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';

export const markNotificationsReadInputSchema = z.object({ notificationIds: z.array(idSchema).max(1000) });

export async function markNotificationsRead(
  { store }: MutationContext,
  { notificationIds }: z.infer<typeof markNotificationsReadInputSchema>,
): Promise<void> {
  for (const id of notificationIds) await store.update('notifications', id, { isRead: true });
}
