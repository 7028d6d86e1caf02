import {
  deliveryOutcomeSchema,
  errorWording,
  listDestinations,
  type DeliveryOutcome,
  type Location,
  type MessageDestination,
} from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { describeFailure, useConcurrentAction } from '../../ui/use-action.ts';
import { describeMissingDestination } from '../documents/describe-missing-destination.ts';
import { useDeliveryRequest } from '../documents/use-delivery-request.ts';
import { hasVisitOnWay, type VisitSummary } from '../jobs/visit-queries.ts';
import { offerPush } from '../notifications/push.ts';
import { startTracking, stopTracking } from './tracking.ts';

const GEOCODE_TIMEOUT_MS = 4000;

/** `failure` is why the message was not sent, in the user's words. */
type MessageResult = { deliveryId: string; failure: null } | { failure: string };

export interface VisitMessages {
  sendBooking: (summary: VisitSummary, destination: MessageDestination) => void;
  /** Sends each client their visit's new time, by SMS where they have a mobile and otherwise by email. */
  sendBookings: (summaries: VisitSummary[]) => void;
  sendOnMyWay: (summary: VisitSummary, destination: MessageDestination) => void;
}

export function useVisitMessages(): VisitMessages {
  const services = useServices();
  const { feedback, location: locationService } = services;
  const account = useAccount();
  const requestDelivery = useDeliveryRequest();
  const features = useServerFeatures();
  useStopTrackingOnArrival();

  async function postMessage(path: string, body: object): Promise<MessageResult> {
    try {
      await account.sync.flush();
      const { deliveryId, outcome } = await requestDelivery([path, body], (id): Promise<DeliveryOutcome> =>
        account.api.post(path, { ...body, deliveryId: id }, deliveryOutcomeSchema),
      );
      return outcome.failureCode === null
        ? { deliveryId, failure: null }
        : { failure: errorWording[outcome.failureCode] };
    } catch (error) {
      return { failure: describeFailure(error) };
    }
  }

  async function postBooking(
    { visit: { id, startAt, endAt } }: VisitSummary,
    destination: MessageDestination,
  ): Promise<string | null> {
    return (await postMessage(`/api/visits/${id}/booking`, { destination, startAt, endAt })).failure;
  }

  function showOutcome(failure: string | null, successMessage: string): void {
    if (failure === null) feedback.showToast(successMessage, 'success');
    else feedback.showToast(`Not sent. ${failure}`, 'error');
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
    const failure = await postBooking(summary, destination);
    showOutcome(failure, 'Booking sent');
    if (failure === null) await offerPush(account, services);
  });

  const sendBookings = useConcurrentAction(async (summaries: VisitSummary[]) => {
    feedback.showToast('Sending…', 'progress');
    const failures: string[] = [];
    for (const summary of summaries) {
      const [destination] = listDestinations(summary.client, features);
      const failure = destination
        ? await postBooking(summary, destination)
        : `${describeMissingDestination(features)}.`;
      if (failure !== null) failures.push(`${summary.client.name}: ${failure}`);
    }
    showOutcome(failures.length > 0 ? failures.join(' ') : null, `${formatCount(summaries.length, 'client')} told`);
  });

  const sendOnMyWay = useConcurrentAction(
    async ({ visit, location }: VisitSummary, destination: MessageDestination) => {
      feedback.showToast('Sending…', 'progress');
      const shouldTrack = (await locationService.requestPermission()) === 'granted';
      if (shouldTrack) await geocodeIfNeeded(location);
      const result = await postMessage(`/api/visits/${visit.id}/on-my-way`, { destination, shouldTrack });
      showOutcome(result.failure, shouldTrack ? 'Sent, sharing your location' : 'Sent without a map link');
      if (shouldTrack && result.failure === null) await startTracking(services, result.deliveryId);
    },
  );

  return { sendBooking, sendBookings, sendOnMyWay };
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
