import {
  addMinutes,
  getErrorCode,
  positionResponseSchema,
  TRACKING_DURATION_MINUTES,
  type Coordinates,
} from '@trade-service/domain';
import { z } from 'zod';
import type { Services } from '../../services/services.ts';
import { createApiClient } from '../../sync/api-client.ts';
import { readStoredSession } from '../auth/stored-session.ts';

// The session is kept in storage, because the system can restart the app in the background to deliver a position.
const TRACKING_KEY = 'tracking';

const trackingSchema = z.object({ sessionId: z.string(), expiresAt: z.string() });

type TrackingServices = Pick<Services, 'location' | 'secureStorage' | 'clock' | 'serverUrl' | 'fetch'>;

export async function startTracking(
  { location, secureStorage, clock }: TrackingServices,
  sessionId: string,
): Promise<void> {
  const expiresAt = addMinutes(clock.now(), TRACKING_DURATION_MINUTES);
  await secureStorage.set(TRACKING_KEY, JSON.stringify({ sessionId, expiresAt }));
  await location.startUpdates();
}

export async function stopTracking({ location, secureStorage }: TrackingServices): Promise<void> {
  await secureStorage.delete(TRACKING_KEY);
  await location.stopUpdates();
}

/** Sends one position. Stops the updates once the session has ended or expired, or the owner has signed out. */
export async function reportPosition(services: TrackingServices, position: Coordinates): Promise<void> {
  const { secureStorage, clock, serverUrl, fetch } = services;
  const trackingText = await secureStorage.get(TRACKING_KEY);
  const tracking = trackingText === null ? null : trackingSchema.parse(JSON.parse(trackingText));
  const session = await readStoredSession(secureStorage);
  if (!tracking || !session || tracking.expiresAt <= clock.now()) return stopTracking(services);

  const api = createApiClient({ serverUrl, fetch, token: session.token });
  const isLive = await api.post(`/api/tracking/${tracking.sessionId}/position`, position, positionResponseSchema).then(
    (response) => response.isLive,
    // After any other failure, such as no reception, the next position tries again.
    (error: unknown) => !['not_found', 'unauthenticated', 'account_deleted'].includes(getErrorCode(error)),
  );
  // A newer On My Way may have replaced the session while this request was in flight.
  if (!isLive && (await secureStorage.get(TRACKING_KEY)) === trackingText) await stopTracking(services);
}
