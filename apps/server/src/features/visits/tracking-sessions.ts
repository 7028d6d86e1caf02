import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';

/**
 * The condition that a row of `tracking_sessions` is live. Readers check it themselves,
 * so tracking ends at once and does not wait for the task that erases the position.
 */
export function isSessionLive(now: string): RawBuilder<boolean> {
  return sql<boolean>`(not is_ended and expires_at > ${now} and exists (
    select from visits
    where visits.business_id = tracking_sessions.business_id and visits.id = visit_id and state = 'on_way'
  ))`;
}

/** Erases the position of each of the business's sessions that is no longer live. */
export async function endTrackingSessions(database: Database, businessId: string, now: string): Promise<void> {
  await database
    .updateTable('trackingSessions')
    .set({ isEnded: true, position: null })
    .where('businessId', '=', businessId)
    .where('isEnded', '=', false)
    .where(({ not }) => not(isSessionLive(now)))
    .execute();
}

export function endTracking({ database, clock }: Dependencies, { businessId }: { businessId: string }): Promise<void> {
  return endTrackingSessions(database, businessId, clock.now());
}
