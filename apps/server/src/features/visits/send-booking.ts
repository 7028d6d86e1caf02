import {
  formatDate,
  formatDayAndTime,
  formatTimeRange,
  getLocalDate,
  getOpenBooking,
  type BookingRequest,
  type DeliveryOutcome,
  type MutationContext,
} from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { sendMessage } from '../documents/send-message.ts';
import { deliverVisitMessage, loadVisitView, type VisitKey, type VisitMessage, type VisitView } from './visit-view.ts';

export const BOOKING_PATH = '/b';

type BookingCommand = VisitKey & BookingRequest;

/** Sends the client a link on which to confirm a visit or ask for another time. */
export function sendBooking(dependencies: Dependencies, command: BookingCommand): Promise<DeliveryOutcome> {
  return sendMessage(dependencies, {
    ...command,
    documentTable: 'visits',
    documentId: command.visitId,
    purpose: 'booking',
    async prepare(context) {
      const visit = await getOpenBooking(context, command);
      await context.store.update('visits', visit.id, {
        publicToken: visit.publicToken ?? context.server?.createPublicToken(),
      });
    },
    async deliver() {
      const view = await loadVisitView(dependencies, command);
      await deliverVisitMessage(dependencies, command, view, buildBookingMessage(view, dependencies.publicUrl));
      await writeBusiness(dependencies, command.businessId, (context) => markBookingSent(context, view));
    },
  });
}

function buildBookingMessage({ visit, title, seller, buyer, timezone }: VisitView, publicUrl: string): VisitMessage {
  const isAccepted = visit.bookingStatus === 'accepted';
  const when = formatDayAndTime(visit.startAt, timezone);
  const date = getLocalDate(visit.startAt, timezone);
  // A regular client who read only the new date would take it for an extra visit.
  const usualDate = visit.occurrenceDate === date ? null : visit.occurrenceDate;
  const verbPhrase = usualDate ? `has moved your ${formatDate(usualDate, 'day')} visit to` : 'has booked you in for';
  return {
    heading: isAccepted ? `Confirmed for ${when}` : `Booking for ${when}`,
    summary: `${seller.name} ${verbPhrase} ${when}: ${title}.`,
    details: [
      { label: 'Date', value: formatDate(date, 'longDay') },
      { label: 'Time', value: formatTimeRange(visit, timezone) },
      ...(buyer.address ? [{ label: 'Address', value: buyer.address }] : []),
    ],
    action: {
      label: isAccepted ? 'View booking' : 'Confirm or reschedule',
      link: `${publicUrl}${BOOKING_PATH}/${visit.publicToken}`,
    },
  };
}

/** Keeps `bookingStatus` if the visit moved, or the client answered, during the delivery. */
async function markBookingSent({ store }: MutationContext, { visit: sentVisit }: VisitView): Promise<void> {
  const visit = await store.find('visits', sentVisit.id);
  const isUnchanged = visit?.startAt === sentVisit.startAt && visit.requestedTime === sentVisit.requestedTime;
  if (isUnchanged && visit.bookingStatus !== 'accepted')
    await store.update('visits', visit.id, { bookingStatus: 'sent', requestedTime: null });
}
