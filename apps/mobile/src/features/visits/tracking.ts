import {
  addMinutes,
  coordinatesSchema,
  getErrorCode,
  positionResponseSchema,
  TRACKING_DURATION_MINUTES,
  type Coordinates,
} from '@trade-service/domain';
import { z } from 'zod';
import type { Services } from '../../services/services.ts';
import { createApiClient } from '../../sync/api-client.ts';
import { readStoredSession } from '../auth/stored-session.ts';

// Both records are kept in storage, because the system can restart the app in the background to deliver a position.
const SESSION_KEY = 'tracking';
const PENDING_KEY = 'pendingTracking';

/** Longer than the requests of an On My Way message can take. */
const PENDING_TIMEOUT_MINUTES = 5;

const sessionSchema = z.object({ sessionId: z.string(), expiresAt: z.string() });
/** Exists while an On My Way message is being sent, and holds the latest position until there is a session for it. */
const pendingSchema = z.object({ position: coordinatesSchema.nullable(), expiresAt: z.string() });

type TrackingServices = Pick<Services, 'location' | 'secureStorage' | 'clock' | 'serverUrl' | 'fetch'>;

/**
 * Starts the location updates. Call it before any request: the platforms refuse to start them in the background,
 * and the user may leave the app while the message is being sent.
 */
export async function prepareTracking({ location, secureStorage, clock }: TrackingServices): Promise<void> {
  const expiresAt = addMinutes(clock.now(), PENDING_TIMEOUT_MINUTES);
  await secureStorage.set(PENDING_KEY, JSON.stringify({ position: null, expiresAt }));
  await location.startUpdates();
}

/** Follows `prepareTracking` when the message was sent. */
export async function startTrackingSession(services: TrackingServices, sessionId: string): Promise<void> {
  const { secureStorage, clock } = services;
  const expiresAt = addMinutes(clock.now(), TRACKING_DURATION_MINUTES);
  await secureStorage.set(SESSION_KEY, JSON.stringify({ sessionId, expiresAt }));
  const pending = await readUnexpired(services, PENDING_KEY, pendingSchema);
  await secureStorage.delete(PENDING_KEY);
  if (pending?.position) await reportPosition(services, pending.position);
}

/** Follows `prepareTracking` when the message was not sent. An earlier session goes on. */
export async function cancelPendingTracking(services: TrackingServices): Promise<void> {
  await services.secureStorage.delete(PENDING_KEY);
  if (!(await readUnexpired(services, SESSION_KEY, sessionSchema))) await stopTracking(services);
}

/** Forgets the session, and stops the location updates unless another message is being sent. */
export async function stopTracking(services: TrackingServices): Promise<void> {
  await services.secureStorage.delete(SESSION_KEY);
  if (await readUnexpired(services, PENDING_KEY, pendingSchema)) return;
  await services.secureStorage.delete(PENDING_KEY);
  await services.location.stopUpdates();
}

/** Sends one position. Stops the updates once the session has ended or expired, or the owner has signed out. */
export async function reportPosition(services: TrackingServices, position: Coordinates): Promise<void> {
  const { secureStorage, serverUrl, fetch } = services;
  const pending = await readUnexpired(services, PENDING_KEY, pendingSchema);
  if (pending) await secureStorage.set(PENDING_KEY, JSON.stringify({ ...pending, position }));

  const session = await readUnexpired(services, SESSION_KEY, sessionSchema);
  if (pending && !session) return;
  const signIn = await readStoredSession(secureStorage);
  if (!session || !signIn) return stopTracking(services);

  const api = createApiClient({ serverUrl, fetch, token: signIn.token });
  const isLive = await api.post(`/api/tracking/${session.sessionId}/position`, position, positionResponseSchema).then(
    (response) => response.isLive,
    // After any other failure, such as no reception, the next position tries again.
    (error: unknown) => !['not_found', 'unauthenticated', 'account_deleted'].includes(getErrorCode(error)),
  );
  if (isLive) return;
  // A newer On My Way may have replaced the session while this request was in flight.
  const currentSession = await readUnexpired(services, SESSION_KEY, sessionSchema);
  if (currentSession?.sessionId === session.sessionId) await stopTracking(services);
}

async function readUnexpired<Value extends { expiresAt: string }>(
  { secureStorage, clock }: TrackingServices,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await secureStorage.get(key);
  const value = text === null ? null : schema.parse(JSON.parse(text));
  return value && value.expiresAt > clock.now() ? value : null;
}
