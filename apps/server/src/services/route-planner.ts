import type { Coordinates } from '@trade-service/domain';

export interface RoutePlanner {
  /** Throws if there is no route, or no answer in time. */
  getDrivingSeconds(origin: Coordinates, destination: Coordinates): Promise<number>;
}
