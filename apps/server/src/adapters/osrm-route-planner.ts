import { z } from 'zod';
import type { RoutePlanner } from '../services/route-planner.ts';

// A position is stored only after this call, so a slow service must not hold it up.
const REQUEST_TIMEOUT_MS = 3000;

const responseSchema = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([z.object({ duration: z.number() })], z.unknown()),
});

export function createOsrmRoutePlanner(baseUrl: string): RoutePlanner {
  return {
    async getDrivingSeconds(origin, destination) {
      const url = `${baseUrl}/route/v1/driving/${origin.lng},${origin.lat};${destination.lng},${destination.lat}?overview=false`;
      const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      if (!response.ok) throw new Error(`OSRM returned status ${response.status}; expected 200`);
      return responseSchema.parse(await response.json()).routes[0].duration;
    },
  };
}
