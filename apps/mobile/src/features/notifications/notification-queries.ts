import type { Notification } from '@trade-service/domain';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

export async function listNotifications(reader: LocalReader, { limit }: { limit: number }): Promise<Notification[]> {
  const rows = await reader
    .selectFrom('notifications')
    .select('data')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}

/** Returns at most as many ids as one `markNotificationsRead` takes. */
export async function listUnreadIds(reader: LocalReader): Promise<string[]> {
  const rows = await reader.selectFrom('notifications').select('id').where('isRead', '=', 0).limit(1000).execute();
  return rows.map(({ id }) => id);
}
