import { countMinutesBetween, formatTime, type Coordinates } from '@trade-service/domain';
import type { TrackedPosition } from '../../database/database-schema.ts';

/** Beyond this age a position says little about when the owner will arrive. */
const STALE_POSITION_MINUTES = 5;

/** What the tracking page shows. Its script polls for this, so the wording is decided here once. */
export interface TrackingStatus {
  isLive: boolean;
  heading: string;
  detail: string;
  age: string;
  position: Coordinates | null;
  destination: Coordinates | null;
}

export const ENDED_STATUS: TrackingStatus = {
  isLive: false,
  heading: 'Tracking ended',
  detail: 'The location is no longer being shared.',
  age: '',
  position: null,
  destination: null,
};

interface LiveSession {
  position: TrackedPosition | null;
  destination: Coordinates | null;
  now: string;
  timezone: string;
}

export function buildLiveStatus({ position, destination, now, timezone }: LiveSession): TrackingStatus {
  if (!position)
    return {
      isLive: true,
      heading: 'Heading to you',
      detail: 'Waiting for the first location.',
      age: '',
      position,
      destination,
    };

  const ageSeconds = Math.max(0, Math.round((Date.parse(now) - Date.parse(position.updatedAt)) / 1000));
  return {
    isLive: true,
    ...describeArrival(position, now, timezone),
    age: ageSeconds < 60 ? `Updated ${ageSeconds} s ago` : `Updated ${Math.floor(ageSeconds / 60)} min ago`,
    position: { lat: position.lat, lng: position.lng },
    destination,
  };
}

function describeArrival(
  { arrival, updatedAt }: TrackedPosition,
  now: string,
  timezone: string,
): Pick<TrackingStatus, 'heading' | 'detail'> {
  if (countMinutesBetween(updatedAt, now) > STALE_POSITION_MINUTES) {
    return {
      heading: 'Heading to you',
      detail: `Last seen at ${formatTime(updatedAt, timezone)}. Reception may be poor.`,
    };
  }
  if (!arrival) return { heading: 'Heading to you', detail: 'The map shows their latest location.' };

  const minuteCount = countMinutesBetween(now, arrival.arrivesAt);
  return {
    heading: minuteCount <= 1 ? 'Almost there' : `About ${minuteCount} minutes`,
    detail: `Arriving around ${formatTime(arrival.arrivesAt, timezone)}${arrival.isEstimate ? ', estimated from distance' : ''}`,
  };
}
