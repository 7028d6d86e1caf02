import { addMinutes, DomainError, type Coordinates } from '@trade-service/domain';
import { getDistance } from 'geolib';
import type { TrackedPosition } from '../../database/database-schema.ts';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isSessionLive } from './tracking-sessions.ts';
import type { VisitKey } from './visit-view.ts';

// Roads are about 1.4 times the straight line, driven at a suburban average of 35 km/h.
const ESTIMATED_SECONDS_PER_METRE = 1.4 / (35 / 3.6);

/** Stores the owner's position and the arrival time. Returns false, and stores nothing, once the session has ended. */
export async function recordPosition(
  dependencies: Dependencies,
  { businessId, sessionId }: { businessId: string; sessionId: string },
  coordinates: Coordinates,
): Promise<boolean> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const session = await database
    .selectFrom('trackingSessions')
    .select(['visitId', isSessionLive(now).as('isLive')])
    .where('businessId', '=', businessId)
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new DomainError('not_found', `No tracking session has id ${sessionId}`);
  if (!session.isLive) return false;

  const destination = await findDestination(dependencies, { businessId, visitId: session.visitId });
  const arrival = destination && (await predictArrival(dependencies, coordinates, destination));
  const { numUpdatedRows } = await database
    .updateTable('trackingSessions')
    .set({ position: { ...coordinates, updatedAt: now, arrival } })
    .where('businessId', '=', businessId)
    .where('id', '=', sessionId)
    .where(isSessionLive(now))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function findDestination(
  { database }: Dependencies,
  { businessId, visitId }: VisitKey,
): Promise<Coordinates | null> {
  const store = createPostgresReader(database, businessId);
  const { locationId } = await store.get('jobs', (await store.get('visits', visitId)).jobId);
  return locationId === null ? null : (await store.get('locations', locationId)).coordinates;
}

async function predictArrival(
  { routePlanner, clock, logger }: Dependencies,
  origin: Coordinates,
  destination: Coordinates,
): Promise<TrackedPosition['arrival']> {
  const routedSeconds = await routePlanner?.getDrivingSeconds(origin, destination).catch((error: unknown) => {
    logger.warn({ err: error }, 'The route planner failed; estimating the arrival time');
    return undefined;
  });
  const seconds = routedSeconds ?? getDistance(origin, destination) * ESTIMATED_SECONDS_PER_METRE;
  return { arrivesAt: addMinutes(clock.now(), seconds / 60), isEstimate: routedSeconds === undefined };
}
