import type { Clock } from '../services/services.ts';

export const systemClock: Clock = { now: () => new Date().toISOString() };
