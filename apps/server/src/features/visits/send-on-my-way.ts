import {
  addMinutes,
  DomainError,
  isVisitUpcoming,
  TRACKING_DURATION_MINUTES,
  type DeliveryOutcome,
  type MutationContext,
  type OnMyWayRequest,
} from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPublicToken, writeBusiness } from '../../sync/write-business.ts';
import { sendMessage } from '../documents/send-message.ts';
import { endTrackingSessions } from './tracking-sessions.ts';
import { deliverVisitMessage, loadVisitView, type VisitKey } from './visit-view.ts';

export const TRACKING_PATH = '/t';
const SMS_VALIDITY_MINUTES = 10;

type OnMyWayCommand = VisitKey & OnMyWayRequest;

/** Sends the On My Way message and sets the visit's state to `on_way`, ending any other trip. */
export function sendOnMyWay(dependencies: Dependencies, command: OnMyWayCommand): Promise<DeliveryOutcome> {
  const { businessId, visitId, shouldTrack } = command;
  const token = shouldTrack ? createPublicToken() : null;

  return sendMessage(dependencies, {
    ...command,
    documentTable: 'visits',
    documentId: visitId,
    purpose: 'on_my_way',
    prepare: (context, transaction) => startTrip(context, transaction, { ...command, token }),
    async deliver() {
      const view = await loadVisitView(dependencies, command);
      try {
        await deliverVisitMessage(dependencies, command, view, {
          heading: 'On the way',
          summary: `${view.seller.name} is on the way to you for: ${view.title}.`,
          validityMinutes: SMS_VALIDITY_MINUTES,
          details: [],
          action:
            token === null
              ? null
              : { label: 'Track arrival', link: `${dependencies.publicUrl}${TRACKING_PATH}/${token}` },
        });
      } catch (error) {
        // The client was not told, so the visit offers On My Way again.
        await writeBusiness(dependencies, businessId, endTrips);
        throw error;
      }
    },
  });
}

async function startTrip(
  context: MutationContext,
  transaction: Database,
  { businessId, visitId, deliveryId, token }: OnMyWayCommand & { token: string | null },
): Promise<void> {
  const visit = await context.store.get('visits', visitId);
  if (!isVisitUpcoming(visit)) throw new DomainError('booking_closed', `Visit ${visitId} has state ${visit.state}`);
  await endTrips(context, transaction);
  await context.store.update('visits', visitId, { state: 'on_way' });
  if (token === null) return;

  const expiresAt = addMinutes(context.createdAt, TRACKING_DURATION_MINUTES);
  await transaction
    .insertInto('trackingSessions')
    .values({ businessId, id: deliveryId, visitId, token, expiresAt })
    .execute();
  await context.server?.enqueueTask({ name: 'expireTracking' });
}

async function endTrips(context: MutationContext, transaction: Database): Promise<void> {
  const businessId = context.business.id;
  const visits = await transaction
    .selectFrom('visits')
    .select('id')
    .where('businessId', '=', businessId)
    .where('state', '=', 'on_way')
    .execute();
  for (const { id } of visits) await context.store.update('visits', id, { state: 'planned' });
  await endTrackingSessions(transaction, businessId, context.createdAt);
}
