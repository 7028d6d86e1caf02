import { emptyResponseSchema, pushDataSchema, pushTokenRequestSchema } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';

/** The most messages that one request to the push service takes. */
const MAX_TOKEN_COUNT = 100;

export function registerPushTokenRoute(app: App, { database }: Dependencies): void {
  // A phone that changes hands moves its token to the new user's session.
  app.post(
    '/api/push-token',
    { schema: { body: pushTokenRequestSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      const sessionTokenHash = request.session.tokenHash;
      await database
        .insertInto('pushTokens')
        .values({ token: request.body.token, sessionTokenHash })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionTokenHash }))
        .execute();
      return {};
    },
  );
}

export async function pushNotification(
  dependencies: Dependencies,
  { businessId, notificationId }: QueuedTask<'pushNotification'>,
): Promise<void> {
  const { database, pushSender, taskQueue, clock } = dependencies;
  const rows = await database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.tokenHash', 'pushTokens.sessionTokenHash')
    .innerJoin('businesses', 'businesses.ownerUid', 'sessions.userId')
    .select('pushTokens.token')
    .where('businesses.id', '=', businessId)
    .where('sessions.expiresAt', '>', clock.now())
    .orderBy('sessions.expiresAt', 'desc')
    .limit(MAX_TOKEN_COUNT)
    .execute();
  if (rows.length === 0) return;

  const notification = await createPostgresReader(database, businessId).get('notifications', notificationId);
  const { deadTokens, tokensByTicketId } = await pushSender.send(
    rows.map(({ token }) => token),
    { title: notification.title, body: notification.body, data: pushDataSchema.parse(notification) },
  );
  await deleteTokens(dependencies, deadTokens);
  if (Object.keys(tokensByTicketId).length > 0)
    await taskQueue.enqueue(database, businessId, { name: 'checkPushReceipts', tokensByTicketId });
}

export async function checkPushReceipts(
  dependencies: Dependencies,
  { tokensByTicketId }: QueuedTask<'checkPushReceipts'>,
): Promise<void> {
  const deadTicketIds = await dependencies.pushSender.listDeadTickets(Object.keys(tokensByTicketId));
  await deleteTokens(
    dependencies,
    deadTicketIds.flatMap((ticketId) => tokensByTicketId[ticketId] ?? []),
  );
}

async function deleteTokens({ database }: Dependencies, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await database.deleteFrom('pushTokens').where('token', 'in', tokens).execute();
}
