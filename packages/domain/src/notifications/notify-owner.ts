import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Notification } from './notification.ts';

/** Adds to the owner's list of notifications, and pushes to their phones. Only the server notifies. */
export async function notifyOwner(
  { store, server, createdAt }: MutationContext,
  fields: Omit<Notification, 'id' | 'isRead' | 'createdAt'>,
): Promise<void> {
  if (!server) return;
  const id = server.createId();
  await store.insert('notifications', { ...fields, id, isRead: false, createdAt });
  await server.enqueueTask({ name: 'pushNotification', notificationId: id });
}
