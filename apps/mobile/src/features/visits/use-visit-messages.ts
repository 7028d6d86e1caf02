import { deliveryOutcomeSchema, errorWording, type Location, type MessageDestination } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { describeSendFailure } from '../documents/delivery-wording.ts';
import { postDelivery } from '../documents/document-commands.ts';
import { useDeliveryRequest } from '../documents/use-delivery-request.ts';
import { hasVisitOnWay, type VisitSummary } from '../jobs/visit-queries.ts';
import { offerPush } from '../notifications/push.ts';
import { describeBookingResults, type BookingResult } from './booking-wording.ts';
import { cancelPendingTracking, prepareTracking, startTrackingSession, stopTracking } from './tracking.ts';

const GEOCODE_TIMEOUT_MS = 4000;

/** `failure` says that the message was not sent, and why, in the user's words. */
type MessageResult = { deliveryId: string; failure: null } | { failure: string };

export interface BookingMessage {
  summary: VisitSummary;
  destination: MessageDestination;
}

export interface VisitMessages {
  sendBooking: (summary: VisitSummary, destination: MessageDestination) => void;
  sendBookings: (messages: BookingMessage[]) => void;
  sendCancellations: (messages: BookingMessage[]) => void;
  sendOnMyWay: (summary: VisitSummary, destination: MessageDestination) => void;
}

export function useVisitMessages(): VisitMessages {
  const services = useServices();
  const { feedback, location: locationService } = services;
  const account = useAccount();
  const requestDelivery = useDeliveryRequest();
  useStopTrackingOnArrival();

  async function postMessage(path: string, body: object): Promise<MessageResult> {
    try {
      await account.sync.flush();
      const { deliveryId, outcome } = await requestDelivery([path, body], (id) =>
        postDelivery(account.api, path, { ...body, deliveryId: id }, deliveryOutcomeSchema),
      );
      return outcome.failureCode === null
        ? { deliveryId, failure: null }
        : { failure: `Not sent. ${errorWording[outcome.failureCode]}` };
    } catch (error) {
      return { failure: describeSendFailure(error) };
    }
  }

  async function postBooking({ summary: { visit, client }, destination }: BookingMessage): Promise<BookingResult> {
    const { id, startAt, endAt } = visit;
    const { failure } = await postMessage(`/api/visits/${id}/booking`, { destination, startAt, endAt });
    return { clientName: client.name, failure };
  }

  async function postCancellation({ summary: { visit, client }, destination }: BookingMessage): Promise<BookingResult> {
    const { failure } = await postMessage(`/api/visits/${visit.id}/cancellation`, { destination });
    return { clientName: client.name, failure };
  }

  async function sendBatch(
    messages: BookingMessage[],
    post: (message: BookingMessage) => Promise<BookingResult>,
  ): Promise<void> {
    feedback.showToast('Sending…', 'progress');
    const results: BookingResult[] = [];
    for (const message of messages) results.push(await post(message));
    const isSuccess = results.every(({ failure }) => failure === null);
    feedback.showToast(describeBookingResults(results), isSuccess ? 'success' : 'error');
  }

  function showOutcome(failure: string | null, successMessage: string): void {
    feedback.showToast(failure ?? successMessage, failure === null ? 'success' : 'error');
  }

  /** Returns false if permission is denied or the phone's location services are off. */
  async function tryPrepareTracking(): Promise<boolean> {
    if ((await locationService.requestPermission()) !== 'granted') return false;
    try {
      await prepareTracking(services);
      return true;
    } catch (error) {
      console.error('Location updates did not start', error);
      await cancelPendingTracking(services);
      return false;
    }
  }

  // Without coordinates the page has no arrival time, but the notice must still go.
  async function geocodeIfNeeded(location: Location | null): Promise<void> {
    if (!location || location.coordinates) return;
    const coordinates = await withTimeout(() => locationService.geocode(location.address), GEOCODE_TIMEOUT_MS).catch(
      noop,
    );
    if (coordinates) await account.mutate('updateLocation', { locationId: location.id, changes: { coordinates } });
  }

  const sendBooking = useConcurrentAction(async (summary: VisitSummary, destination: MessageDestination) => {
    feedback.showToast('Sending…', 'progress');
    const { failure } = await postBooking({ summary, destination });
    showOutcome(failure, 'Booking sent');
    if (failure === null) await offerPush(account, services);
  });

  const sendBookings = useConcurrentAction((messages: BookingMessage[]) => sendBatch(messages, postBooking));
  const sendCancellations = useConcurrentAction((messages: BookingMessage[]) => sendBatch(messages, postCancellation));

  const sendOnMyWay = useConcurrentAction(
    async ({ visit, location }: VisitSummary, destination: MessageDestination) => {
      feedback.showToast('Sending…', 'progress');
      const shouldTrack = await tryPrepareTracking();
      if (shouldTrack) await geocodeIfNeeded(location);
      const result = await postMessage(`/api/visits/${visit.id}/on-my-way`, { destination, shouldTrack });
      showOutcome(result.failure, shouldTrack ? 'Sent, sharing your location' : 'Sent without a map link');
      if (!shouldTrack) return;
      if (result.failure === null) await startTrackingSession(services, result.deliveryId);
      else await cancelPendingTracking(services);
    },
  );

  return { sendBooking, sendBookings, sendCancellations, sendOnMyWay };
}

/** Stops the location updates as soon as no visit is on the way, without waiting for the server to say so. */
function useStopTrackingOnArrival(): void {
  const services = useServices();
  const query = useLiveQuery(hasVisitOnWay, null);
  const shouldStop = query.status === 'success' && !query.data;
  useEffect(() => {
    if (shouldStop)
      stopTracking(services).catch((error: unknown) => console.error('Location updates did not stop', error));
  }, [services, shouldStop]);
}
