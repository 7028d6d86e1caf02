import { emptyResponseSchema, type PushData } from '@trade-service/domain';
import { router } from 'expo-router';
import { findRow } from '../../database/synced-rows.ts';
import type { PushService, Services } from '../../services/services.ts';
import type { Account } from '../../sync/account.ts';

const PUSH_OFFERED_KEY = 'hasOfferedPush';

/** Tells the server where to push. Does nothing without permission. */
export async function registerPushToken({ api }: Account, push: PushService): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  await api.post('/api/push-token', { token: await push.getToken() }, emptyResponseSchema);
}

/** Offers push once, at the moment that the owner first sends something which a client can answer. */
export async function offerPush(account: Account, { push, feedback, secureStorage }: Services): Promise<void> {
  if ((await push.getPermission()) !== 'undetermined' || (await secureStorage.get(PUSH_OFFERED_KEY)) !== null) return;
  await secureStorage.set(PUSH_OFFERED_KEY, 'true');
  const isConfirmed = await feedback.confirm({
    title: 'Know when they answer?',
    message: 'Get an alert when a client accepts, declines or asks for another time.',
    confirmLabel: 'Turn on alerts',
    cancelLabel: 'Not now',
    isDestructive: false,
  });
  if (!isConfirmed) return;
  await push.requestPermission();
  // The caller's spinner must not wait for this: the system's token request has no timeout.
  registerPushToken(account, push).catch(logRegistrationFailure);
}

/** Registration is tried again on each launch and reconnection, and the list in the app works without it. */
export function logRegistrationFailure(error: unknown): void {
  console.warn('The push token was not registered', error);
}

/** Opens the record that a notification is about, and marks the notification read if it has synced. */
export async function openNotification(
  { database, mutate }: Account,
  { id, targetTable, targetId }: PushData,
): Promise<void> {
  router.push(`/${targetTable}/${targetId}`);
  const notification = await findRow(database.reader, 'notifications', id);
  if (notification?.isRead === false) await mutate('markNotificationsRead', { notificationIds: [id] });
}
